/** Each location's cart, parked carts and last sale. */
import { beforePaying, EMPTY_TILL, recover } from "@awning/core/sales/till.js";
import { shared } from "@awning/core/records/derived.js";
import { createAccountStore } from "./accountStore.js";
import useSessionStore from "./useSessionStore.js";
import useSyncStore from "./useSyncStore.js";

const useTillStore = createAccountStore("counter", () => ({ counters: {}, slowCartId: null }), {
	partialize: ({ counters }) => ({ counters }),
});

export const tillAt = (locationId, { counters } = useTillStore.getState()) =>
	counters[locationId] ?? EMPTY_TILL;

/** Replaces a location's counter with `change(counter, ...details)`. */
export const changeTill = (locationId, change, ...details) =>
	useTillStore.setState(({ counters }) => ({
		counters: { ...counters, [locationId]: change(tillAt(locationId), ...details) },
	}));

const unpaid = shared(beforePaying);

/** What the screen shows. A quick save goes from the cart to its sale, with no flash between. */
export function shownTillAt(locationId, state) {
	const counter = tillAt(locationId, state);
	return counter.paying.at(-1)?.id === state.slowCartId ? counter : unpaid(counter);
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
	for (const locationId in useTillStore.getState().counters) {
		changeTill(locationId, recover, isStored);
	}
});

export default useTillStore;
