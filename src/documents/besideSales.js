/** Tax and tips as ledger rows, for cash-up and Insights. A stall with none gets no rows. */
import { t } from "@awning/core/language/messages.js";
import { sumOf } from "@awning/core/sales/payments.js";

/** `rates` come from `taxByRate`. */
export function taxLedger(rates, { money }) {
	if (rates.length === 0) return [];
	return [
		...rates.map(({ name, sales, tax }) => ({
			label: name,
			value: money(tax),
			hint: t("documents.ledger.taxedSales", { sales: money(sales) }),
		})),
		{ label: t("documents.ledger.allTax"), value: money(sumOf(rates, "tax")), total: true },
	];
}

/** It takes the result of `tipsIn`. */
export function tipLedger({ byMethod, bySeller }, { money }) {
	if (bySeller.length === 0) return [];
	return [
		...bySeller.map(({ name, tips }) => ({ label: name, value: money(tips) })),
		{
			label: t("documents.ledger.allTips"),
			value: money(sumOf(bySeller, "tips")),
			hint: byMethod.map(({ name, tips }) => `${name} ${money(tips)}`).join(" · "),
			total: true,
		},
	];
}
