/** Cancels a whole order on the day that it was rung up. */
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { voidSchema } from "@awning/core/sales/commands/giveBack.js";
import { paymentsOf } from "@awning/core/sales/payments.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { voidOrder } from "../../../hooks/sales/voidOrder.js";
import { moneyByMethod } from "../../../src/documents/receiptMoney.js";
import { Button, Notice, Sheet } from "../../ui/index.js";
import GiveBackFields from "./GiveBackFields.jsx";

const REASONS = translated([
	phrase("orders.reason.mistake"),
	phrase("orders.reason.customerLeft"),
	phrase("orders.reason.paymentFailed"),
]);

export default function VoidSheet({ order, onClose }) {
	const format = useFormat();
	const money = (amount) => format.money(amount, order.currency);
	const paid = moneyByMethod(paymentsOf(order), money);
	const form = useSchemaForm(voidSchema, { made: null, reason: "" }, async (answers) => {
		await voidOrder(order, answers);
		onClose();
	});
	return (
		<Sheet
			title={t("orders.void.title")}
			dirty={form.dirty}
			onClose={onClose}
			footer={
				<Button
					variant="danger"
					label={t("orders.void.action", { amount: money(order.total) })}
					busy={form.busy}
					onPress={form.submit}
				/>
			}
		>
			<Notice
				tone="warning"
				message={paid ? t("orders.void.paid", { payments: paid }) : t("orders.void.unpaid")}
			/>
			<GiveBackFields control={form.control} reasons={REASONS} />
		</Sheet>
	);
}
