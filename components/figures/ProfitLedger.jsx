/** From sales down to estimated profit, with what was spent on stock beside it. */
import { isZero } from "@awning/core/base/decimal.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { Card, Divider, LedgerRow } from "../ui/index.js";

const OCCASIONAL = translated({
	fees: phrase("ui.ledger.fees"),
	writtenOff: phrase("ui.ledger.writtenOff"),
	depositsKept: phrase("ui.ledger.depositsKept"),
});

function deductions(discounts, refunds) {
	if (discounts && refunds) return t("ui.ledger.afterBoth", { discounts, refunds });
	if (discounts) return t("ui.ledger.afterDiscounts", { discounts });
	return refunds && t("ui.ledger.afterRefunds", { refunds });
}

function exclusions(tax, tips) {
	if (tax && tips) return t("ui.ledger.withoutBoth", { tax, tips });
	if (tax) return t("ui.ledger.withoutTax", { tax });
	return tips && t("ui.ledger.withoutTips", { tips });
}

/** `summary` comes from `summarize`. */
export default function ProfitLedger({ summary }) {
	const format = useFormat();
	const { sales, cogs, expenses, profit, cashOut } = summary;
	const moneyIfAny = (amount) => (isZero(amount) ? null : format.money(amount));
	const imported = moneyIfAny(summary.imported);
	const waste = moneyIfAny(summary.waste);
	const marketCosts = moneyIfAny(summary.marketCosts);
	const salesHint = [
		deductions(moneyIfAny(summary.discounts), moneyIfAny(summary.refunds)),
		imported && t("ui.ledger.withImported", { imported }),
		exclusions(moneyIfAny(summary.tax), moneyIfAny(summary.tips)),
	];
	const profitHint =
		summary.uncostedPercent > 0 &&
		t("ui.ledger.uncosted", { percent: format.percent(summary.uncostedPercent) });
	return (
		<Card role="group" aria-label={t("ui.ledger.label")}>
			<LedgerRow
				label={t("common.sales")}
				value={format.money(sales)}
				hint={salesHint.filter(Boolean).join(". ")}
			/>
			<LedgerRow
				label={t("ui.ledger.stockUsed")}
				value={format.money(cogs)}
				hint={waste ? t("ui.ledger.cogsWithWaste", { waste }) : t("ui.ledger.cogs")}
			/>
			<LedgerRow
				label={t("common.expenses")}
				value={format.money(expenses)}
				hint={marketCosts && t("ui.ledger.withMarketCosts", { marketCosts })}
			/>
			{Object.entries(OCCASIONAL).map(([key, label]) =>
				isZero(summary[key]) ? null : (
					<LedgerRow key={key} label={label} value={format.money(summary[key])} />
				),
			)}
			<Divider />
			<LedgerRow
				total
				label={t("common.estimatedProfit")}
				value={format.money(profit)}
				tone={profit < 0 ? "error" : "accent"}
				hint={profitHint}
			/>
			{isZero(cashOut) ? null : (
				<>
					<Divider />
					<LedgerRow
						label={t("ui.ledger.stockBought")}
						value={format.money(cashOut)}
						hint={t("ui.ledger.stockBoughtHint")}
					/>
				</>
			)}
		</Card>
	);
}
