/** Who last tapped their name on this phone, and on which day. */
import { businessDay } from "@awning/core/base/days.js";
import { sellersAt } from "@awning/core/team/phoneLock.js";
import { createAccountStore } from "./accountStore.js";
import useLockStore from "./useLockStore.js";
import useSyncStore, { now } from "./useSyncStore.js";

const useSellerStore = createAccountStore("seller", (set) => ({
	chosenId: null,
	chosenOn: null,
	choose: (chosenId, chosenOn) => set({ chosenId, chosenOn }),
}));

/** Whose a sale at a location would be, or null when it is the signed-in member's own. */
export function sellerIdAt(records, locationId) {
	if (!useLockStore.getState().isLocked) return null;
	const { chosenId, chosenOn } = useSellerStore.getState();
	const day = businessDay(now(), records.business);
	const maySell = sellersAt(records, { locationId, day }, now()).some(({ id }) => id === chosenId);
	return maySell && chosenOn === day ? chosenId : null;
}

/** The same, by the records as they stand. */
export const sellerIdNow = (locationId) => sellerIdAt(useSyncStore.getState().records, locationId);

export default useSellerStore;
