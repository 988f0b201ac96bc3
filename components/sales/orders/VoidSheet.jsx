/** Cancels a whole order on the day that it was rung up. */
import { voidSchema } from "@awning/core/sales/commands/giveBack.js";
import { undoOf } from "@awning/core/sales/orders.js";
import { PAY_METHODS } from "@awning/core/sales/pricing.js";
import { showFailure } from "../../../hooks/forms/useAction.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { Button, Notice, Sheet, toast } from "../../ui/index.js";
import GiveBackFields from "./GiveBackFields.jsx";

const REASONS = ["Rung up by mistake", "Customer left", "Payment failed"];

export default function VoidSheet({ order, onClose }) {
	const amount = useFormat().money(order.total, order.currency);
	const method = PAY_METHODS[order.payMethod].toLowerCase();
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
				<Button variant="danger" label={`Void ${amount}`} busy={form.busy} onPress={form.submit} />
			}
		>
			<Notice
				tone="warning"
				message={`The order leaves the queue, and ${amount} comes off ${method} sales.`}
			/>
			<GiveBackFields control={form.control} reasons={REASONS} />
		</Sheet>
	);
}
