/** What customers owe now, and the deposits that the stall holds. A stall with neither sees nothing. */
import { t } from "@awning/core/language/messages.js";
import { totalsByCurrency } from "@awning/core/sales/debts.js";
import { depositOn, openPreOrders } from "@awning/core/sales/preOrders.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useAll } from "../../../hooks/data/useRecords.js";
import { useDebtors } from "../../../hooks/sales/useDebtors.js";
import { LedgerRow } from "../../ui/index.js";
import Section from "./Section.jsx";

export default function OpenBalances({ locationId }) {
	const format = useFormat();
	const debtors = useDebtors().filter((debtor) => !locationId || debtor.locationId === locationId);
	const preOrders = openPreOrders(useAll("preOrder"), { locationId });
	const rowsOf = (label, hint, records, amountOf) =>
		totalsByCurrency(records, amountOf)
			.filter(({ total }) => total !== "0")
			.map(({ total, currency }) => ({ label, hint, value: format.money(total, currency) }));
	const rows = [
		rowsOf(t("reports.balances.owed"), t("reports.balances.owedHint"), debtors, ({ owed }) => owed),
		rowsOf(
			t("reports.balances.overpaid"),
			t("reports.balances.overpaidHint"),
			debtors,
			({ overpaid }) => overpaid,
		),
		rowsOf(
			t("eventPlan.share.preOrdered"),
			t("reports.balances.preOrderedHint"),
			preOrders,
			({ total }) => total,
		),
		rowsOf(
			t("reports.balances.deposits"),
			t("reports.balances.depositsHint"),
			preOrders,
			depositOn,
		),
	].flat();
	if (rows.length === 0) return null;
	return (
		<Section title={t("reports.balances.title")}>
			{rows.map((row, index) => (
				<LedgerRow key={index} {...row} />
			))}
		</Section>
	);
}
