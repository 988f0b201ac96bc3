/** Turns a cart into a stored sale. */
import { finishPaying, resume, startPaying } from "@awning/core/sales/till.js";
import { SALE } from "@awning/core/sync/heldSales.js";
import useTillStore, { changeTill, tillAt } from "./useTillStore.js";
import useSyncStore, { send } from "./useSyncStore.js";

const SLOW_SAVE = 100;

/** Sells a location's cart. If the sale can't be stored, the cart comes back and this throws. */
export async function sellCart(locationId, details) {
	const { cart } = tillAt(locationId);
	const { id, ...sale } = cart;
	const findOrder = () => useSyncStore.getState().records.get("order", id);
	function finish() {
		if (!tillAt(locationId).paying.includes(cart)) return;
		changeTill(locationId, finishPaying, findOrder() ?? { id });
	}

	changeTill(locationId, startPaying);
	const timer = setTimeout(() => useTillStore.setState({ slowCartId: id }), SLOW_SAVE);
	// Finishing as the order appears lets the screen draw both at once.
	const stopWatching = useSyncStore.subscribe(() => findOrder() && finish());
	try {
		await send(SALE, { ...sale, ...details, locationId }, id);
		finish();
	} catch (error) {
		changeTill(locationId, resume, cart);
		throw error;
	} finally {
		clearTimeout(timer);
		stopWatching();
	}
}
