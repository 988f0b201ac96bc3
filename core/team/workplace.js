/** Where a member's phone works. */
import { dutiesFrom, hasBegun, isOnDuty } from "./rights.js";
import { seatHolders } from "./team.js";

/**
 * The active `locations`, those where the member has an event's shift today (`shiftsAt`), and the
 * `location` in use: the chosen one for as long as it is there, or else the likeliest.
 */
export function workplaceOf(records, member, { chosenId, today }) {
	const locations = seatHolders(records, "locations");
	const shifts = dutiesFrom(records, member, today).filter(
		(duty) => duty.eventId && hasBegun(duty, today),
	);
	const open = locations.filter(
		({ id, readOnly }) => !readOnly && isOnDuty(records, member, id, today),
	);
	const shiftsAt = open.filter(({ id }) => shifts.some(({ locationId }) => locationId === id));
	const chosen = locations.find(({ id }) => id === chosenId);
	return { locations, shiftsAt, location: chosen ?? shiftsAt[0] ?? open[0] ?? locations[0] };
}
