/** Insights: the figures of any period, and what they suggest. */
import { useState } from "react";
import { useInsightsFilters } from "../../../hooks/reports/useInsights.js";
import UnsyncedPastNotice from "../../notices/UnsyncedPastNotice.jsx";
import AdviceTab from "../../reports/insights/AdviceTab.jsx";
import CompareTab from "../../reports/insights/CompareTab.jsx";
import OverviewTab from "../../reports/insights/OverviewTab.jsx";
import ProfitTab from "../../reports/insights/ProfitTab.jsx";
import SalesTab from "../../reports/insights/SalesTab.jsx";
import ScopePicker from "../../reports/insights/ScopePicker.jsx";
import { Screen, Segments, Stack } from "../../ui/index.js";

const TABS = {
	Overview: OverviewTab,
	Sales: SalesTab,
	Profit: ProfitTab,
	Compare: CompareTab,
	Advice: AdviceTab,
};
const OPTIONS = Object.keys(TABS).map((name) => ({ value: name, label: name }));

export default function InsightsScreen() {
	const [tab, setTab] = useState("Overview");
	const filters = useInsightsFilters();
	const Tab = TABS[tab];
	// Comparisons also read earlier periods and events.
	const reachesBackTo = tab === "Compare" ? null : filters.scope.from;
	return (
		<Screen spread>
			<Stack gap="sm">
				<Segments label="Insights" options={OPTIONS} value={tab} onChange={setTab} />
				{tab === "Advice" ? null : <ScopePicker filters={filters} />}
				{tab === "Advice" ? null : <UnsyncedPastNotice from={reachesBackTo} />}
			</Stack>
			<Tab scope={filters.scope} />
		</Screen>
	);
}
