/** Takes back the sale just made. Saying whether the food was made is also the confirmation. */
import { t } from "@awning/core/language/messages.js";
import { paymentsOf } from "@awning/core/sales/payments.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { voidOrder } from "../../../hooks/sales/voidOrder.js";
import { listLines } from "../../../src/documents/receipt.js";
import { moneyByMethod } from "../../../src/documents/receiptMoney.js";
import { Button, Notice, Sheet, Stack, Text } from "../../ui/index.js";

export default function UndoSaleSheet({ order, onClose }) {
	const format = useFormat();
	const paid = moneyByMethod(paymentsOf(order), (amount) => format.money(amount, order.currency));
	const [undo, busy] = useAction(async (made) => {
		await voidOrder(order, { made, reason: t("orders.reason.mistake") });
		onClose();
	});
	const footer = (
		<Stack gap="sm">
			<Button large label={t("till.undo.restock")} disabled={busy} onPress={() => undo(false)} />
			<Button
				large
				variant="secondary"
				label={t("till.undo.waste")}
				disabled={busy}
				onPress={() => undo(true)}
			/>
		</Stack>
	);
	return (
		<Sheet title={t("till.undo.title", { number: order.number })} footer={footer} onClose={onClose}>
			<Text variant="strong">{listLines(order.lines)}</Text>
			<Notice
				tone="warning"
				message={paid ? t("till.undo.giveBack", { payments: paid }) : t("till.undo.nothingOwed")}
			/>
			<Text tone="secondary">{t("till.undo.about")}</Text>
		</Sheet>
	);
}
