/** Each location's cart, parked carts and last sale. */
import { EMPTY_COUNTER, recover } from "@awning/core/counter.js";
import { createAccountStore } from "./accountStore.js";
import useSessionStore from "./useSessionStore.js";
import useSyncStore from "./useSyncStore.js";

const useCounterStore = createAccountStore("counter", () => ({ counters: {} }));

export const counterAt = (locationId, { counters } = useCounterStore.getState()) =>
	counters[locationId] ?? EMPTY_COUNTER;

/** Replaces a location's counter with `change(counter, ...details)`. */
export const changeCounter = (locationId, change, ...details) =>
	useCounterStore.setState(({ counters }) => ({
		counters: { ...counters, [locationId]: change(counterAt(locationId), ...details) },
	}));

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
