/** Turns a cart into a stored sale. */
import { saleOfCart } from "@awning/core/sales/cart.js";
import { withHandOver } from "@awning/core/sales/handOver.js";
import { finishPaying, resume, startPaying } from "@awning/core/sales/till.js";
import { SELL_COMMAND } from "@awning/core/sales/commands/sell.js";
import { printAtSale } from "./usePrintStore.js";
import { sellerIdAt } from "./useSellerStore.js";
import { changeTill, tillAt } from "./useTillStore.js";
import useSyncStore, { send } from "./useSyncStore.js";

/** Sells a location's cart. If the sale can't be stored, the cart comes back and this throws. */
export async function sellCart(locationId, details) {
	const { cart } = tillAt(locationId);
	const { id } = cart;
	changeTill(locationId, startPaying);
	try {
		const { records } = useSyncStore.getState();
		const sellerId = sellerIdAt(records, locationId);
		const sale = saleOfCart(cart, { ...details, locationId, sellerId });
		await send(SELL_COMMAND, withHandOver(sale, records), id);
	} catch (error) {
		changeTill(locationId, resume, cart);
		throw error;
	}
	const order = useSyncStore.getState().records.get("order", id);
	changeTill(locationId, finishPaying, order ?? { id });
	if (order) printAtSale(order);
}
