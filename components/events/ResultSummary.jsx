/** Whether an event paid: its profit, how far its sales are from breaking even, and the sums. */
import { isNegative, isZero } from "@awning/core/base/decimal.js";
import { EXPENSE_CATEGORIES } from "@awning/core/expenses/expenses.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import ProfitLedger from "../figures/ProfitLedger.jsx";
import { Card, Divider, LedgerRow, ProgressBar, Text } from "../ui/index.js";

function BreakEven({ summary, breakEven }) {
	const format = useFormat();
	if (isZero(summary.expenses) || !breakEven) {
		return (
			<Text variant="caption" tone="secondary">
				{isZero(summary.expenses)
					? "No expenses yet. Edit the event and add its fee to see the break-even point."
					: "No break-even point yet: sales have left nothing over the cost of their goods."}
			</Text>
		);
	}
	const { target, progress, isMet, gap } = breakEven;
	return (
		<>
			<LedgerRow label="Sales to break even" value={format.money(target)} />
			<ProgressBar
				label="Sales against break-even"
				value={progress}
				tone={isMet ? "success" : "accent"}
			/>
			<Text variant="caption" tone="secondary">
				{`You sold ${format.money(gap)} ${isMet ? "more" : "less"} than it takes to cover your costs.`}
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
			<Card role="group" aria-label="Result">
				<Text variant="overline" tone="secondary">
					{isRunning ? "Estimated profit so far" : "Estimated profit"}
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
