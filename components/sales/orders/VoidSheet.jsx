/** Cancels a whole order on the day that it was rung up. */
import { voidSchema } from "@awning/core/sales/commands/giveBack.js";
import { undoOf } from "@awning/core/sales/orders.js";
import { paymentsOf } from "@awning/core/sales/payments.js";
import { showFailure } from "../../../hooks/forms/useAction.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { moneyByMethod } from "../../../src/documents/receiptMoney.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { Button, Notice, Sheet, toast } from "../../ui/index.js";
import GiveBackFields from "./GiveBackFields.jsx";

const REASONS = ["Rung up by mistake", "Customer left", "Payment failed"];

export default function VoidSheet({ order, onClose }) {
	const format = useFormat();
	const money = (amount) => format.money(amount, order.currency);
	const paid = moneyByMethod(paymentsOf(order), money);
	const form = useSchemaForm(voidSchema, { made: null, reason: "" }, async (answers) => {
		const id = await send("order.void", { orderId: order.id, ...answers });
		onClose();
		toast("Order voided", {
			undo: () => send(...undoOf(order, { type: "void", id })).catch(showFailure),
		});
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
