/** Profit analysis: the margins, where the money went, and which products earned it. */
import { useMemo } from "react";
import { costsOf, marginEarned, profitByProduct, ratiosOf } from "@awning/core/reports/profit.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useReport } from "../../../hooks/reports/useInsights.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { plural } from "../../../utils/format.js";
import HistoryStatus from "../../history/HistoryStatus.jsx";
import { Columns, FigureStrip, Text } from "../../ui/index.js";
import Bars from "./Bars.jsx";
import Section from "./Section.jsx";

function Margins({ summary }) {
	const format = useFormat();
	const { grossMargin, netMargin } = ratiosOf(summary, useBusiness().currency);
	const percent = (value) => (value === null ? "–" : format.percent(value));
	return (
		<>
			<FigureStrip
				figures={[
					{
						label: "Est. profit",
						value: format.money(summary.profit),
						tone: summary.profit < 0 ? "error" : "accent",
					},
					{ label: "Gross margin", value: percent(grossMargin), hint: "After stock used" },
					{ label: "Net margin", value: percent(netMargin), hint: "After all costs" },
				]}
			/>
			{summary.uncostedPercent > 0 ? (
				<Text variant="caption" tone="secondary">
					{`${format.percent(summary.uncostedPercent)} of sales have no cost yet, so these read high.`}
				</Text>
			) : null}
		</>
	);
}

function Costs({ summary }) {
	const format = useFormat();
	const rows = costsOf(summary).map(({ id, name, amount, share }) => ({
		id,
		label: name,
		value: amount,
		text: format.money(amount),
		hint: share > 0 && `${format.percent(share)} of sales`,
		tone: "info",
	}));
	return (
		<Bars label="Where the money went" rows={rows} limit={6} empty="No costs in this period." />
	);
}

function Earners({ totals }) {
	const records = useRecords("product");
	const format = useFormat();
	const { rows, uncosted } = useMemo(() => profitByProduct(records, totals), [records, totals]);
	const leftOut =
		uncosted > 0
			? ` ${plural(uncosted, "product is", "products are")} left out, as sold with no cost.`
			: "";
	return (
		<Bars
			label="Profit by product"
			rows={rows}
			figure="profit"
			describe={({ name, sales, profit }) => {
				const margin = marginEarned({ sales, profit });
				return {
					label: name,
					text: format.money(profit),
					hint: margin !== null && `${format.percent(margin)} of ${format.money(sales)} sold`,
					tone: "success",
				};
			}}
			empty="Nothing with a cost was sold in this period."
			note={`Before waste and expenses.${leftOut}`}
		/>
	);
}

export default function ProfitTab({ scope }) {
	const { history, totals, summary } = useReport(scope);
	if (!totals) return <HistoryStatus history={history} />;
	return (
		<Columns>
			<>
				<Section
					bare
					feature="profitAnalysis"
					title="What you keep"
					pitch="See how much of each sale is left after every cost."
				>
					<Margins summary={summary} />
				</Section>
				<Section
					feature="profitAnalysis"
					title="Where the money went"
					pitch="Ingredients, waste, fees and wages, as shares of your sales."
				>
					<Costs summary={summary} />
				</Section>
			</>
			<Section
				feature="profitAnalysis"
				title="Profit by product"
				pitch="The best seller isn't always the best earner."
			>
				<Earners totals={totals} />
			</Section>
		</Columns>
	);
}
