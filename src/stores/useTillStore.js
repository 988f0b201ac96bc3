/** Each location's cart, parked carts and last sale. */
import { EMPTY_TILL, recover } from "@awning/core/sales/till.js";
import { createAccountStore } from "./accountStore.js";
import useSessionStore from "./useSessionStore.js";
import useSyncStore from "./useSyncStore.js";

// Phones have stored their tills under the names "counter" and `counters`.
const useTillStore = createAccountStore("counter", () => ({ counters: {} }));

export const tillAt = (locationId, { counters } = useTillStore.getState()) =>
	counters[locationId] ?? EMPTY_TILL;

/** Replaces a location's till with `change(till, ...details)`. */
export const changeTill = (locationId, change, ...details) =>
	useTillStore.setState(({ counters }) => ({
		counters: { ...counters, [locationId]: change(tillAt(locationId), ...details) },
	}));

function isStored(id) {
	const { records, pending, setbacks } = useSyncStore.getState();
	const commands = [...pending, ...setbacks.map(({ command }) => command)];
	const made = records.get("order", id) ?? records.get("preOrder", id);
	return Boolean(made) || commands.some((command) => command.id === id);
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
