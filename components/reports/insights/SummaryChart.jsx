/** Sales, stock used, expenses or profit over a period. A single day has the four side by side. */
import { useMemo, useState } from "react";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { summarySteps } from "@awning/core/reports/periods.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import StepsChart from "../../figures/StepsChart.jsx";
import { Card, RankedBars, Segments, Stack, Text } from "../../ui/index.js";

const FIGURES = translated([
	{ value: "sales", label: phrase("common.sales"), tone: "accent" },
	{ value: "cogs", label: phrase("ui.ledger.stockUsed"), tone: "info" },
	{ value: "expenses", label: phrase("common.expenses"), tone: "neutral" },
	{ value: "profit", label: phrase("reports.figure.profit"), tone: "success" },
]);

export default function SummaryChart({ scope, totals, summary }) {
	const format = useFormat();
	const { currency } = useBusiness();
	const [figure, setFigure] = useState("sales");
	const steps = useMemo(() => summarySteps(totals, scope, currency), [totals, scope, currency]);
	if (steps.length === 1) {
		const rows = FIGURES.map(({ value: id, ...row }) => ({
			...row,
			id,
			value: summary[id],
			text: format.money(summary[id]),
		}));
		return (
			<Card>
				<RankedBars label={t("reports.chart.day")} rows={rows} />
			</Card>
		);
	}
	const { label } = FIGURES.find(({ value }) => value === figure);
	return (
		<Card gap="md">
			<Stack gap="none">
				<Text variant="overline" tone="secondary">
					{label}
				</Text>
				<Text variant="amount" fit>
					{format.money(summary[figure])}
				</Text>
			</Stack>
			<StepsChart label={t("reports.chart.overPeriod", { figure })} steps={steps} figure={figure} />
			<Segments
				label={t("reports.chart.figure")}
				options={FIGURES}
				value={figure}
				onChange={setFigure}
			/>
		</Card>
	);
}
