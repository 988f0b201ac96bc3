/** Who can tap their name on a locked phone, and whose the next sale is. */
import { sellersAt } from "@awning/core/team/phoneLock.js";
import useSellerStore, { sellerIdAt } from "../../src/stores/useSellerStore.js";
import { now } from "../../src/stores/useSyncStore.js";
import { useMember, useToday } from "../account/useBusiness.js";
import { useRecords } from "../data/useRecords.js";

export function useSellers(locationId) {
	const records = useRecords("member", "location", "event");
	const member = useMember();
	const day = useToday();
	const choose = useSellerStore((state) => state.choose);
	const chosenId = useSellerStore(() => sellerIdAt(records, locationId));
	return {
		sellers: sellersAt(records, { locationId, day }, now()),
		sellerId: chosenId ?? member.id,
		choose: (sellerId) => choose(sellerId, day),
	};
}
