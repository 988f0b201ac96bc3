/** Voids an order, and offers to take that back. */
import { t } from "@awning/core/language/messages.js";
import { undoOf } from "@awning/core/sales/orders.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { showFailure } from "../forms/useAction.js";

export async function voidOrder(order, { made, reason }) {
	const id = await send("order.void", { orderId: order.id, made, reason });
	toast(t("orders.void.done"), {
		undo: () => send(...undoOf(order, { type: "void", id })).catch(showFailure),
	});
}
