/** Tells the owner what markets' terms take off profit beyond the expenses in the list. */
import { isPositive, sum } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useCostedTotals } from "../../hooks/events/useCostedTotals.js";
import { Notice } from "../ui/index.js";

export default function MarketCostsNote({ period: { from, to }, locationId }) {
	const format = useFormat();
	const totals = useCostedTotals({ from, to, locationId }).records ?? [];
	const costs = sum(totals.map(({ figures }) => figures.marketCosts ?? 0));
	if (!isPositive(costs)) return null;
	return (
		<Notice
			icon="calendar-outline"
			message={t("expenses.marketCosts", { amount: format.money(costs) })}
		/>
	);
}
