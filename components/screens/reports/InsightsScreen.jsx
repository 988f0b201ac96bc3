/** Insights: the figures of any period, and what they suggest. */
import { memo, useDeferredValue, useState } from "react";
import { useInsightsFilters, usePreparedAdvice } from "../../../hooks/reports/useInsights.js";
import AdviceTab from "../../reports/insights/AdviceTab.jsx";
import CompareTab from "../../reports/insights/CompareTab.jsx";
import OverviewTab from "../../reports/insights/OverviewTab.jsx";
import ProfitTab from "../../reports/insights/ProfitTab.jsx";
import SalesTab from "../../reports/insights/SalesTab.jsx";
import ScopePicker from "../../reports/insights/ScopePicker.jsx";
import { Screen, Segments, Skeleton, Stack } from "../../ui/index.js";

const TABS = {
	Overview: memo(OverviewTab),
	Sales: memo(SalesTab),
	Profit: memo(ProfitTab),
	Compare: memo(CompareTab),
	Advice: memo(AdviceTab),
};
const OPTIONS = Object.keys(TABS).map((name) => ({ value: name, label: name }));

export default function InsightsScreen() {
	const [tab, setTab] = useState("Overview");
	const filters = useInsightsFilters();
	usePreparedAdvice();
	// A tap shows at once, and the figures follow when they have been added up.
	const Tab = TABS[useDeferredValue(tab, null)];
	const shownScope = useDeferredValue(filters.scope);
	return (
		<Screen spread>
			<Stack gap="sm">
				<Segments label="Insights" options={OPTIONS} value={tab} onChange={setTab} />
				{tab === "Advice" ? null : <ScopePicker filters={filters} />}
			</Stack>
			{Tab ? <Tab scope={shownScope} /> : <Skeleton />}
		</Screen>
	);
}
