/** Insights: the figures of any period, and what they suggest. */
import { useState } from "react";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { useInsightsFilters } from "../../../hooks/reports/useInsights.js";
import UnsyncedPastNotice from "../../notices/UnsyncedPastNotice.jsx";
import AdviceTab from "../../reports/insights/AdviceTab.jsx";
import CompareTab from "../../reports/insights/CompareTab.jsx";
import OverviewTab from "../../reports/insights/OverviewTab.jsx";
import ProfitTab from "../../reports/insights/ProfitTab.jsx";
import SalesTab from "../../reports/insights/SalesTab.jsx";
import ScopePicker from "../../reports/insights/ScopePicker.jsx";
import { Screen, Segments, Stack } from "../../ui/index.js";

const TABS = translated([
	{ value: "overview", label: phrase("reports.tab.overview"), Tab: OverviewTab },
	{ value: "sales", label: phrase("common.sales"), Tab: SalesTab },
	{ value: "profit", label: phrase("reports.figure.profit"), Tab: ProfitTab },
	{ value: "compare", label: phrase("reports.tab.compare"), Tab: CompareTab },
	{ value: "advice", label: phrase("advice.tab"), Tab: AdviceTab },
]);

export default function InsightsScreen() {
	const [tab, setTab] = useState("overview");
	const filters = useInsightsFilters();
	const { Tab } = TABS.find(({ value }) => value === tab);
	// Comparisons also read earlier periods and events.
	const reachesBackTo = tab === "compare" ? null : filters.scope.from;
	return (
		<Screen spread>
			<Stack gap="sm">
				<Segments label={t("common.insights")} options={TABS} value={tab} onChange={setTab} />
				{tab === "advice" ? null : <ScopePicker filters={filters} />}
				{tab === "advice" ? null : <UnsyncedPastNotice from={reachesBackTo} />}
			</Stack>
			<Tab scope={filters.scope} />
		</Screen>
	);
}
