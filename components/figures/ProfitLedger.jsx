/** From sales down to estimated profit, with what was spent on stock beside it. */
import { isZero } from "@awning/core/base/decimal.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { Card, Divider, LedgerRow } from "../ui/index.js";

const COGS = "Estimated cost of goods sold (COGS)";
const OCCASIONAL = {
	fees: "Payment fees",
	writtenOff: "Debts written off",
	depositsKept: "Plus deposits kept",
};

/** `summary` comes from `summarize`. */
export default function ProfitLedger({ summary }) {
	const format = useFormat();
	const { sales, discounts, refunds, imported, cogs, waste, expenses, profit, cashOut } = summary;
	const mention = (start, amounts) => {
		const parts = Object.entries(amounts)
			.filter(([, amount]) => !isZero(amount))
			.map(([name, amount]) => `${format.money(amount)} ${name}`);
		return parts.length > 0 ? `${start} ${parts.join(" and ")}` : null;
	};
	const salesHint = [
		mention("After", { "of discounts": discounts, "of refunds": refunds }),
		mention("With", { imported }),
		mention("Without", { "of tax": summary.tax, "of tips": summary.tips }),
	];
	const profitHint =
		summary.uncostedPercent > 0 &&
		`${format.percent(summary.uncostedPercent)} of sales have no cost yet`;
	return (
		<Card role="group" aria-label="Profit summary">
			<LedgerRow
				label="Sales"
				value={format.money(sales)}
				hint={salesHint.filter(Boolean).join(". ")}
			/>
			<LedgerRow
				label="Stock used"
				value={format.money(cogs)}
				hint={mention(`${COGS}, with`, { "of waste": waste }) ?? COGS}
			/>
			<LedgerRow
				label="Expenses"
				value={format.money(expenses)}
				hint={mention("With", { "of market fees and pay not yet recorded": summary.marketCosts })}
			/>
			{Object.entries(OCCASIONAL).map(([key, label]) =>
				isZero(summary[key]) ? null : (
					<LedgerRow key={key} label={label} value={format.money(summary[key])} />
				),
			)}
			<Divider />
			<LedgerRow
				total
				label="Estimated profit"
				value={format.money(profit)}
				tone={profit < 0 ? "error" : "accent"}
				hint={profitHint}
			/>
			{isZero(cashOut) ? null : (
				<>
					<Divider />
					<LedgerRow
						label="Stock bought"
						value={format.money(cashOut)}
						hint="Cash out. It reaches profit as the stock is used"
					/>
				</>
			)}
		</Card>
	);
}
