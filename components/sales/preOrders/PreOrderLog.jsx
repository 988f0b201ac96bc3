/** Who took a pre-order and its deposits, and who started or cancelled it, oldest first. */
import { absolute, isNegative } from "@awning/core/base/decimal.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { takerOf } from "@awning/core/sales/seller.js";
import { METHOD_ICONS } from "../../../constants/orderLooks.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { moneyByMethod } from "../../../src/documents/receiptMoney.js";
import { dotted } from "../../../utils/format.js";
import { IconButton, ListRow, RowSection } from "../../ui/index.js";

const CLOSED = translated({
	started: { icon: "checkmark-done", tone: "success", title: phrase("preOrders.status.started") },
	cancelled: { icon: "ban-outline", tone: "error", title: phrase("preOrders.status.cancelled") },
});

function depositRow(deposit, { money, mayUndoDeposit, undoDeposit }) {
	const payments = moneyByMethod([deposit], (amount) => money(absolute(amount)));
	const row = isNegative(deposit.amount)
		? {
				icon: "arrow-undo-outline",
				tone: "error",
				title: t("orders.log.returned", { payments }),
			}
		: {
				icon: METHOD_ICONS[deposit.kind],
				tone: "success",
				title: t("preOrders.log.deposit", { payments }),
			};
	const undo = (
		<IconButton
			icon="close"
			label={t("preOrders.log.undo", { entry: row.title })}
			onPress={() => undoDeposit(deposit)}
		/>
	);
	return { ...row, trailing: mayUndoDeposit(deposit) ? undo : null };
}

/** `actions` come from `usePreOrderActions`. */
export default function PreOrderLog({ preOrder, actions }) {
	const { deposits, closed, status } = preOrder;
	const records = useRecords("member");
	const format = useFormat();
	const steps = [
		[preOrder, { icon: "calendar-outline", tone: "neutral", title: t("preOrders.log.taken") }],
		closed && [closed, CLOSED[status]],
		...deposits.map((deposit) => [
			{ ...deposit, memberId: takerOf(deposit) },
			depositRow(deposit, actions),
		]),
	].filter(Boolean);
	return (
		<RowSection title={t("orders.log.title")}>
			{steps
				.sort(([a], [b]) => a.at - b.at)
				.map(([{ id, memberId, at, reason }, row]) => {
					const who = records.get("member", memberId)?.name ?? t("common.formerStaff");
					return <ListRow key={id} {...row} subtitle={dotted([who, format.moment(at), reason])} />;
				})}
		</RowSection>
	);
}
