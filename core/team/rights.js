/** Who may do what, where and when. */
import { HOUR } from "../base/days.js";
import { Refusal } from "../base/refusal.js";

export const RIGHTS = {
	sales: { name: "Sales", opens: "Sell, work the queue, see orders and cash up" },
	inventory: { name: "Inventory", opens: "Items and their costs, stock, production, purchases" },
	expenses: { name: "Expenses", opens: "Record and see expenses" },
	backdate: { name: "Backdate", opens: "Give a sale an earlier date and time" },
};

export const isOwner = (member) => member.role === "owner";

/** `right` is one of `RIGHTS`, or "owner" for what no staff member can be given. */
export const can = (member, right) => isOwner(member) || member.rights[right] === true;

/**
 * A staff member's assignments and event shifts that haven't ended by `day`, soonest first.
 * An open start or end is null.
 */
export function dutiesFrom(records, member, day) {
	const shifts = records
		.all("event")
		.flatMap(({ id, locationId, shifts }) =>
			shifts
				.filter((shift) => shift.memberId === member.id)
				.map(({ date }) => ({ locationId, from: date, to: date, eventId: id })),
		);
	return [...member.assignments, ...shifts]
		.filter(({ to }) => !to || to >= day)
		.sort((a, b) => (a.from ?? "").localeCompare(b.from ?? ""));
}

export const hasBegun = (duty, day) => !duty.from || duty.from <= day;

export const isOnDuty = (records, member, locationId, day) =>
	isOwner(member) ||
	dutiesFrom(records, member, day).some(
		(duty) => duty.locationId === locationId && hasBegun(duty, day),
	);

export function requireRight(member, right) {
	if (member.status !== "active") {
		throw new Refusal("forbidden", `${member.name} is no longer on the team.`);
	}
	if (!can(member, right)) {
		const message = RIGHTS[right]
			? `This needs the ${RIGHTS[right].name} right, which the owner gives.`
			: "Only the owner can do this.";
		throw new Refusal("forbidden", message);
	}
}

/** Why the member can change nothing at all, or null when they can. */
export const whyReadOnly = (member) =>
	member.readOnly ? `${member.name}'s account is read-only on the current plan.` : null;

/** A record dated well before its phone's sign-in or last sync may come from a turned-back clock. */
export const whyTooEarly = (member, backdatingRight, { at, lastSyncAt }) =>
	lastSyncAt && at < lastSyncAt - HOUR && !can(member, backdatingRight)
		? `${member.name}'s phone dated this before its last sign-in or sync.`
		: null;

/** Why the member can't record anything at a location on a day, or null when they can. */
export function whyClosed(records, member, locationId, day) {
	const location = records.get("location", locationId);
	if (!location || !isOnDuty(records, member, locationId, day)) {
		return isOwner(member)
			? "That location doesn't exist."
			: `${member.name} isn't assigned to this location on this day.`;
	}
	if (!location.active) return `${location.name} is deactivated.`;
	if (location.readOnly) return `${location.name} is read-only on the current plan.`;
	return whyReadOnly(member);
}
