/** Turns a cart into a stored sale. */
import { finishPaying, resume, startPaying } from "@awning/core/sales/till.js";
import { SALE } from "@awning/core/sync/heldSales.js";
import { changeTill, tillAt } from "./useTillStore.js";
import useSyncStore, { send } from "./useSyncStore.js";

/** Sells a location's cart. If the sale can't be stored, the cart comes back and this throws. */
export async function sellCart(locationId, details) {
	const { cart } = tillAt(locationId);
	const { id, ...sale } = cart;
	changeTill(locationId, startPaying);
	try {
		await send(SALE, { ...sale, ...details, locationId }, id);
	} catch (error) {
		changeTill(locationId, resume, cart);
		throw error;
	}
	const order = useSyncStore.getState().records.get("order", id);
	changeTill(locationId, finishPaying, order ?? { id });
}
