/** Turns a cart into a stored pre-order, which takes the cart's id so that it is made only once. */
import { saleOfCart } from "@awning/core/sales/cart.js";
import { withCart } from "@awning/core/sales/till.js";
import useCustomerStore from "./useCustomerStore.js";
import { sellerIdNow } from "./useSellerStore.js";
import { send } from "./useSyncStore.js";
import { changeTill, tillAt } from "./useTillStore.js";

/** If the pre-order can't be stored, the cart stays and this throws. */
export async function preOrderCart(locationId, details, { currency, asksEatIn }) {
	const { cart } = tillAt(locationId);
	if (!cart) return;
	const eatIn = cart.eatIn ?? (asksEatIn ? false : undefined);
	const sellerId = sellerIdNow(locationId);
	await send(
		"preOrder.take",
		saleOfCart(cart, { ...details, locationId, currency, eatIn, sellerId }),
		cart.id,
	);
	changeTill(locationId, withCart, null);
	useCustomerStore.getState().remember(details.customer);
}
