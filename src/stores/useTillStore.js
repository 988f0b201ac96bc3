/** Each location's cart, parked carts and last sale. */
import { beforePaying, EMPTY_COUNTER, recover } from "@awning/core/sales/till.js";
import { shared } from "@awning/core/records/derived.js";
import { createAccountStore } from "./accountStore.js";
import useSessionStore from "./useSessionStore.js";
import useSyncStore from "./useSyncStore.js";

const useCounterStore = createAccountStore("counter", () => ({ counters: {}, slowCartId: null }), {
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
	for (const locationId in useCounterStore.getState().counters) {
		changeCounter(locationId, recover, isStored);
	}
});

export default useCounterStore;
