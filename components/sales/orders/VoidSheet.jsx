/** Cancels a whole order on the day that it was rung up. */
import { voidSchema } from "@awning/core/sales/commands/giveBack.js";
import { paymentsOf } from "@awning/core/sales/payments.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { RUNG_BY_MISTAKE, voidOrder } from "../../../hooks/sales/voidOrder.js";
import { moneyByMethod } from "../../../src/documents/receiptMoney.js";
import { Button, Notice, Sheet } from "../../ui/index.js";
import GiveBackFields from "./GiveBackFields.jsx";

const REASONS = [RUNG_BY_MISTAKE, "Customer left", "Payment failed"];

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
			title="Void order"
			dirty={form.dirty}
			onClose={onClose}
			footer={
				<Button
					variant="danger"
					label={`Void ${money(order.total)}`}
					busy={form.busy}
					onPress={form.submit}
				/>
			}
		>
			<Notice
				tone="warning"
				message={
					paid
						? `The order leaves the queue, and ${paid} comes off the takings.`
						: "The order leaves the queue, and nothing is owed for it."
				}
			/>
			<GiveBackFields control={form.control} reasons={REASONS} />
		</Sheet>
	);
}
