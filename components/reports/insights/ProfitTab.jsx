/** Profit analysis: the margins, where the money went, and which products earned it. */
import { useMemo } from "react";
import { t } from "@awning/core/language/messages.js";
import { costsOf, marginEarned, profitByProduct, ratiosOf } from "@awning/core/reports/profit.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useReport } from "../../../hooks/reports/useInsights.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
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
						label: t("reports.figure.estimatedProfit"),
						value: format.money(summary.profit),
						tone: summary.profit < 0 ? "error" : "accent",
					},
					{
						label: t("reports.figure.grossMargin"),
						value: percent(grossMargin),
						hint: t("reports.kept.grossHint"),
					},
					{
						label: t("reports.figure.netMargin"),
						value: percent(netMargin),
						hint: t("reports.kept.netHint"),
					},
				]}
			/>
			{summary.uncostedPercent > 0 ? (
				<Text variant="caption" tone="secondary">
					{t("reports.kept.uncosted", { percent: format.percent(summary.uncostedPercent) })}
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
		hint: share > 0 && t("reports.shareOfSales", { percent: format.percent(share) }),
		tone: "info",
	}));
	return (
		<Bars label={t("reports.costs.title")} rows={rows} limit={6} empty={t("reports.costs.empty")} />
	);
}

function Earners({ totals }) {
	const records = useRecords("product");
	const format = useFormat();
	const { rows, uncosted } = useMemo(() => profitByProduct(records, totals), [records, totals]);
	const notes = [
		t("reports.earners.note"),
		uncosted > 0 && t("reports.earners.leftOut", { count: uncosted }),
	];
	return (
		<Bars
			label={t("reports.earners.title")}
			rows={rows}
			figure="profit"
			describe={({ name, sales, profit }) => {
				const margin = marginEarned({ sales, profit });
				return {
					label: name,
					text: format.money(profit),
					hint:
						margin !== null &&
						t("reports.earners.margin", {
							percent: format.percent(margin),
							amount: format.money(sales),
						}),
					tone: "success",
				};
			}}
			empty={t("reports.earners.empty")}
			note={notes.filter(Boolean).join(" ")}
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
					title={t("reports.kept.title")}
					pitch={t("reports.kept.pitch")}
				>
					<Margins summary={summary} />
				</Section>
				<Section
					feature="profitAnalysis"
					title={t("reports.costs.title")}
					pitch={t("reports.costs.pitch")}
				>
					<Costs summary={summary} />
				</Section>
			</>
			<Section
				feature="profitAnalysis"
				title={t("reports.earners.title")}
				pitch={t("reports.earners.pitch")}
			>
				<Earners totals={totals} />
			</Section>
		</Columns>
	);
}
