/**
 * One location's carts on one phone: the `cart` being rung up, or null, those that are `parked`,
 * and those that are `paying`, whose sales are being stored.
 */
import { Refusal } from "../base/refusal.js";

const MOST_PARKED = 30;

export const EMPTY_TILL = { cart: null, parked: [], paying: [], lastSale: null };

const without = (carts, id) => carts.filter((cart) => cart.id !== id);

/** A cart goes with its last line, so that its discount can't pass to the next customer. */
export const withCart = (counter, cart) => ({ ...counter, cart: cart?.lines.length ? cart : null });

export const withParked = (counter, cart) => ({ ...counter, parked: [...counter.parked, cart] });

export const withoutParked = (counter, { id }) => ({
	...counter,
	parked: without(counter.parked, id),
});

export function park(counter) {
	if (!counter.cart) return counter;
	if (counter.parked.length >= MOST_PARKED) {
		throw new Refusal("limit", `The limit is ${MOST_PARKED} parked carts. Remove one first.`);
	}
	return withCart(withParked(counter, counter.cart), null);
}

/** Makes `cart` the one being rung up. Another that was under way is parked, not lost. */
export function resume(counter, cart) {
	const waiting = counter.cart ? [...counter.parked, counter.cart] : counter.parked;
	return {
		...counter,
		cart,
		parked: without(waiting, cart.id),
		paying: without(counter.paying, cart.id),
	};
}

/** Sets the cart aside, so that a second tap finds nothing to pay and a new product starts afresh. */
export const startPaying = (counter) => ({
	...counter,
	cart: null,
	paying: [...counter.paying, counter.cart],
});

/** The counter as it looked before its latest payment began, unless the next cart is under way. */
export const beforePaying = (counter) =>
	counter.cart || counter.paying.length === 0
		? counter
		: { ...counter, cart: counter.paying.at(-1), paying: counter.paying.slice(0, -1) };

/** Keeps the sale's figures, as a backdated order may be too old for the phone to hold. */
export function finishPaying(counter, order) {
	const { id, number, total, change, payMethod, currency, rungDay } = order;
	return {
		...counter,
		paying: without(counter.paying, id),
		lastSale: { id, number, total, change, payMethod, currency, rungDay },
	};
}

/** After a restart: drops each cart whose sale was stored, and brings back one whose sale wasn't. */
export function recover(counter, isStored) {
	const isUnpaid = (cart) => cart && !isStored(cart.id);
	return counter.paying.filter(isUnpaid).reduce(resume, {
		...counter,
		cart: isUnpaid(counter.cart) ? counter.cart : null,
		parked: counter.parked.filter(isUnpaid),
		paying: [],
	});
}
