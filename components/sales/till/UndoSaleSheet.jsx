/** Takes back the sale just made. Saying whether the food was made is also the confirmation. */
import { paymentsOf } from "@awning/core/sales/payments.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { RUNG_BY_MISTAKE, voidOrder } from "../../../hooks/sales/voidOrder.js";
import { listLines } from "../../../src/documents/receipt.js";
import { moneyByMethod } from "../../../src/documents/receiptMoney.js";
import { Button, Notice, Sheet, Stack, Text } from "../../ui/index.js";

export default function UndoSaleSheet({ order, onClose }) {
	const format = useFormat();
	const paid = moneyByMethod(paymentsOf(order), (amount) => format.money(amount, order.currency));
	const [undo, busy] = useAction(async (made) => {
		await voidOrder(order, { made, reason: RUNG_BY_MISTAKE });
		onClose();
	});
	const footer = (
		<Stack gap="sm">
			<Button large label="Undo and restock" disabled={busy} onPress={() => undo(false)} />
			<Button
				large
				variant="secondary"
				label="Undo as waste"
				disabled={busy}
				onPress={() => undo(true)}
			/>
		</Stack>
	);
	return (
		<Sheet title={`Undo sale ${order.number}`} footer={footer} onClose={onClose}>
			<Text variant="strong">{listLines(order.lines)}</Text>
			<Notice
				tone="warning"
				message={paid ? `Give back ${paid}.` : "Nothing will be owed for it."}
			/>
			<Text tone="secondary">
				The order is voided and leaves the queue. Choose waste if the food was already made.
			</Text>
		</Sheet>
	);
}
