/** How much of the plan's room for "locations" or "staff" is taken. */
import { planOf } from "@awning/core/team/plans.js";
import { requireSeat, seatHolders } from "@awning/core/team/team.js";
import { now } from "../../src/stores/useSyncStore.js";
import { useAction } from "../forms/useAction.js";
import { useRecords } from "../data/useRecords.js";

/** `ifRoom(next)` calls `next`, or else offers the plan that has room or names the limit. */
export function useSeats(seat) {
	const records = useRecords("location", "member");
	const plan = planOf(records.business);
	const [ifRoom] = useAction((next) => {
		requireSeat(records, seat, now());
		next();
	});
	return { seat, plan, room: plan[seat], holders: seatHolders(records, seat, now()), ifRoom };
}
