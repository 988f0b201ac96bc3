/** Voids an order, and offers to take that back. */
import { undoOf } from "@awning/core/sales/orders.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { showFailure } from "../forms/useAction.js";

export const RUNG_BY_MISTAKE = "Rung up by mistake";

export async function voidOrder(order, { made, reason }) {
	const id = await send("order.void", { orderId: order.id, made, reason });
	toast("Order voided", {
		undo: () => send(...undoOf(order, { type: "void", id })).catch(showFailure),
	});
}
