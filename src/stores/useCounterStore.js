/** Each location's cart, parked carts and last sale. */
import {
	beforePaying,
	EMPTY_COUNTER,
	finishPaying,
	recover,
	resume,
	startPaying,
} from "@awning/core/counter.js";
import { SALE } from "@awning/core/heldSales.js";
import { shared } from "@awning/core/records/derived.js";
import { createAccountStore } from "./accountStore.js";
import useSessionStore from "./useSessionStore.js";
import useSyncStore, { send } from "./useSyncStore.js";

const SLOW_SAVE = 100;

const useCounterStore = createAccountStore("counter", () => ({ counters: {}, isSaveSlow: false }), {
	partialize: ({ counters }) => ({ counters }),
});

export const counterAt = (locationId, { counters } = useCounterStore.getState()) =>
	counters[locationId] ?? EMPTY_COUNTER;

/** Replaces a location's counter with `change(counter, ...details)`. */
export const changeCounter = (locationId, change, ...details) =>
	useCounterStore.setState(({ counters }) => ({
		counters: { ...counters, [locationId]: change(counterAt(locationId), ...details) },
	}));

const unpaid = shared(beforePaying);

/** What the screen shows. A quick save goes from the cart to its sale, with no flash between. */
export function shownCounterAt(locationId, state) {
	const counter = counterAt(locationId, state);
	return state.isSaveSlow ? counter : unpaid(counter);
}

/** Sells a location's cart. If the sale can't be stored, the cart comes back and this throws. */
export async function sellCart(locationId, details) {
	const { cart } = counterAt(locationId);
	const { id, ...sale } = cart;
	const orderOf = () => useSyncStore.getState().records.get("order", id);
	const finish = (order) =>
		counterAt(locationId).paying.includes(cart) && changeCounter(locationId, finishPaying, order);

	changeCounter(locationId, startPaying);
	const timer = setTimeout(() => useCounterStore.setState({ isSaveSlow: true }), SLOW_SAVE);
	// Finishing as the order appears lets the screen draw both at once.
	const stopWatching = useSyncStore.subscribe(() => orderOf() && finish(orderOf()));
	try {
		await send(SALE, { ...sale, ...details, locationId }, id);
		finish(orderOf() ?? { id });
	} catch (error) {
		changeCounter(locationId, resume, cart);
		throw error;
	} finally {
		clearTimeout(timer);
		stopWatching();
		if (useCounterStore.getState().isSaveSlow && counterAt(locationId).paying.length === 0) {
			useCounterStore.setState({ isSaveSlow: false });
		}
	}
}

function isStored(id) {
	const { records, pending, setbacks } = useSyncStore.getState();
	const commands = [...pending, ...setbacks.map(({ command }) => command)];
	return Boolean(records.get("order", id)) || commands.some((command) => command.id === id);
}

// This can't wait for the Sell tab to open: by then a sync may have dropped a days-old order.
useSessionStore.subscribe(({ account, isLoaded }, before) => {
	const hasEntered = isLoaded && (!before.isLoaded || account !== before.account);
	if (!hasEntered || !account?.businessId) return;
	for (const locationId in useCounterStore.getState().counters) {
		changeCounter(locationId, recover, isStored);
	}
});

export default useCounterStore;
