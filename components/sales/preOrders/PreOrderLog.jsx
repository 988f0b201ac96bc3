/** Who took a pre-order and its deposits, and who started or cancelled it, oldest first. */
import { absolute, isNegative } from "@awning/core/base/decimal.js";
import { moneyOf } from "@awning/core/sales/payments.js";
import { takerOf } from "@awning/core/sales/seller.js";
import { METHOD_ICONS } from "../../../constants/orderLooks.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { methodsInWords } from "../../../src/documents/receiptMoney.js";
import { dotted } from "../../../utils/format.js";
import { IconButton, ListRow, RowSection } from "../../ui/index.js";

const CLOSED = {
	started: { icon: "checkmark-done", tone: "success", title: "Started" },
	cancelled: { icon: "ban-outline", tone: "error", title: "Cancelled" },
};

function depositRow(deposit, { money, mayUndoDeposit, undoDeposit }) {
	const paid = `${money(absolute(moneyOf(deposit)))} by ${methodsInWords([deposit])}`;
	const row = isNegative(deposit.amount)
		? { icon: "arrow-undo-outline", tone: "error", title: `Returned ${paid}` }
		: { icon: METHOD_ICONS[deposit.kind], tone: "success", title: `Deposit of ${paid}` };
	const undo = (
		<IconButton icon="close" label={`Undo: ${row.title}`} onPress={() => undoDeposit(deposit)} />
	);
	return { ...row, trailing: mayUndoDeposit(deposit) ? undo : null };
}

/** `actions` come from `usePreOrderActions`. */
export default function PreOrderLog({ preOrder, actions }) {
	const { deposits, closed, status } = preOrder;
	const records = useRecords("member");
	const format = useFormat();
	const steps = [
		[preOrder, { icon: "calendar-outline", tone: "neutral", title: "Pre-ordered" }],
		closed && [closed, CLOSED[status]],
		...deposits.map((deposit) => [
			{ ...deposit, memberId: takerOf(deposit) },
			depositRow(deposit, actions),
		]),
	].filter(Boolean);
	return (
		<RowSection title="What happened">
			{steps
				.sort(([a], [b]) => a.at - b.at)
				.map(([{ id, memberId, at, reason }, row]) => {
					const who = records.get("member", memberId)?.name ?? "Former staff";
					return <ListRow key={id} {...row} subtitle={dotted([who, format.moment(at), reason])} />;
				})}
		</RowSection>
	);
}
