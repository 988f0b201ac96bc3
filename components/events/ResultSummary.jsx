/** Whether an event paid: its profit, how far its sales are from breaking even, and the sums. */
import { isNegative, isZero } from "@awning/core/base/decimal.js";
import { EXPENSE_CATEGORIES } from "@awning/core/expenses/expenses.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import ProfitLedger from "../figures/ProfitLedger.jsx";
import { Card, Divider, LedgerRow, ProgressBar, Text } from "../ui/index.js";

function BreakEven({ summary, breakEven }) {
	const format = useFormat();
	if (isZero(summary.expenses) || !breakEven) {
		return (
			<Text variant="caption" tone="secondary">
				{isZero(summary.expenses)
					? t("events.breakEven.noExpenses")
					: t("events.breakEven.noMargin")}
			</Text>
		);
	}
	const { target, progress, isMet, gap } = breakEven;
	return (
		<>
			<LedgerRow label={t("events.breakEven.sales")} value={format.money(target)} />
			<ProgressBar
				label={t("events.breakEven.progress")}
				value={progress}
				tone={isMet ? "success" : "accent"}
			/>
			<Text variant="caption" tone="secondary">
				{t(isMet ? "events.breakEven.over" : "events.breakEven.under", {
					amount: format.money(gap),
				})}
			</Text>
			<Divider />
			{Object.entries(summary.expensesByCategory).map(([category, amount]) => (
				<LedgerRow
					key={category}
					label={EXPENSE_CATEGORIES[category]}
					value={format.money(amount)}
				/>
			))}
		</>
	);
}

export default function ResultSummary({ result, isRunning }) {
	const format = useFormat();
	const { profit } = result.summary;
	return (
		<>
			<Card role="group" aria-label={t("events.result.title")}>
				<Text variant="overline" tone="secondary">
					{isRunning ? t("events.result.profitSoFar") : t("common.estimatedProfit")}
				</Text>
				<Text variant="hero" tone={isNegative(profit) ? "error" : "text"} fit>
					{format.money(profit)}
				</Text>
				<Divider />
				<BreakEven {...result} />
			</Card>
			<ProfitLedger summary={result.summary} />
		</>
	);
}
