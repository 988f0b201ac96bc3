/**
 * One location's carts on one phone: the `cart` being rung up, or null, those that are `parked`,
 * and those that are `paying`, whose sales are being stored.
 */
import { Refusal } from "../base/refusal.js";
import { phrase } from "../language/messages.js";

const MOST_PARKED = 30;

export const EMPTY_TILL = { cart: null, parked: [], paying: [], lastSale: null };

const without = (carts, id) => carts.filter((cart) => cart.id !== id);

/** A cart goes with its last line, so that its discount can't pass to the next customer. */
export const withCart = (till, cart) => ({ ...till, cart: cart?.lines.length ? cart : null });

export const withParked = (till, cart) => ({ ...till, parked: [...till.parked, cart] });

export const withoutParked = (till, { id }) => ({
	...till,
	parked: without(till.parked, id),
});

export function park(till) {
	if (!till.cart) return till;
	if (till.parked.length >= MOST_PARKED) {
		throw new Refusal("limit", phrase("till.limit.parked", { most: MOST_PARKED }));
	}
	return withCart(withParked(till, till.cart), null);
}

/** Makes `cart` the one being rung up. Another that was under way is parked, not lost. */
export function resume(till, cart) {
	const waiting = till.cart ? [...till.parked, till.cart] : till.parked;
	return {
		...till,
		cart,
		parked: without(waiting, cart.id),
		paying: without(till.paying, cart.id),
	};
}

/** Sets the cart aside, so that a second tap finds nothing to pay and a new product starts afresh. */
export const startPaying = (till) => ({
	...till,
	cart: null,
	paying: [...till.paying, till.cart],
});

/** Keeps the sale's figures, as a backdated order may be too old for the phone to hold. */
export function finishPaying(till, order) {
	const { id, number, total, balance, change, payMethod, payments, currency, rungDay } = order;
	return {
		...till,
		paying: without(till.paying, id),
		lastSale: { id, number, total, balance, change, payMethod, payments, currency, rungDay },
	};
}

/** After a restart: drops each cart whose sale was stored, and brings back one whose sale wasn't. */
export function recover(till, isStored) {
	const isUnpaid = (cart) => cart && !isStored(cart.id);
	return till.paying.filter(isUnpaid).reduce(resume, {
		...till,
		cart: isUnpaid(till.cart) ? till.cart : null,
		parked: till.parked.filter(isUnpaid),
		paying: [],
	});
}
