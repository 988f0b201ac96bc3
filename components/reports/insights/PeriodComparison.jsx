/** The chosen period against the one before it. */
import { t } from "@awning/core/language/messages.js";
import { changePercent, periodBefore, summarySteps } from "@awning/core/reports/periods.js";
import { useBusiness, useToday } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useReport } from "../../../hooks/reports/useInsights.js";
import { formatDays } from "../../../utils/format.js";
import HistoryStatus from "../../history/HistoryStatus.jsx";
import StepsChart from "../../figures/StepsChart.jsx";
import TrendPill from "../../figures/TrendPill.jsx";
import { RankedBars, Stack, Text } from "../../ui/index.js";
import SideBySide from "./SideBySide.jsx";

export default function PeriodComparison({ scope }) {
	const { currency } = useBusiness();
	const today = useToday();
	const format = useFormat();
	const earlier = { ...scope, ...periodBefore(scope) };
	const current = useReport(scope);
	const before = useReport(earlier);
	const waiting = [current, before].find(({ totals }) => !totals);
	if (waiting) return <HistoryStatus history={waiting.history} />;
	const percent = changePercent(current.summary.sales, before.summary.sales);
	const columns = [
		{ id: "current", title: t("reports.periods.current"), summary: current.summary },
		{ id: "before", title: t("reports.periods.before"), summary: before.summary, tone: "neutral" },
	];
	const dates = formatDays(earlier, today);
	return (
		<>
			<Stack gap="xs">
				{percent === null ? null : <TrendPill percent={percent} />}
				<Text variant="caption" tone="secondary">
					{percent === null
						? t("reports.periods.noneBefore", { dates })
						: t("reports.periods.against", { dates })}
				</Text>
			</Stack>
			{scope.from === scope.to ? (
				<RankedBars
					label={t("reports.periods.bothDays")}
					rows={columns.map(({ id, title, tone, summary: { sales } }) => ({
						id,
						tone,
						label: title,
						value: sales,
						text: format.money(sales),
					}))}
				/>
			) : (
				<StepsChart
					label={t("reports.periods.chart")}
					figure="sales"
					steps={summarySteps(current.totals, scope, currency)}
					stepsBefore={summarySteps(before.totals, earlier, currency)}
				/>
			)}
			<SideBySide label={t("reports.periods.table")} columns={columns} />
		</>
	);
}
