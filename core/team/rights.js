/** Who may do what, where and when. */
import { HOUR } from "../base/days.js";
import { Refusal } from "../base/refusal.js";
import { phrase, translated } from "../language/messages.js";

const RIGHT_NAMES = {
	sales: phrase("common.sales"),
	inventory: phrase("rights.inventory.name"),
	expenses: phrase("common.expenses"),
	backdate: phrase("rights.backdate.name"),
};

export const RIGHTS = translated({
	sales: { name: RIGHT_NAMES.sales, opens: phrase("rights.sales.opens") },
	inventory: { name: RIGHT_NAMES.inventory, opens: phrase("rights.inventory.opens") },
	expenses: { name: RIGHT_NAMES.expenses, opens: phrase("rights.expenses.opens") },
	backdate: { name: RIGHT_NAMES.backdate, opens: phrase("rights.backdate.opens") },
});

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
		throw new Refusal("forbidden", phrase("rights.notOnTeam", { name: member.name }));
	}
	if (!can(member, right)) {
		const reason = RIGHT_NAMES[right]
			? phrase("rights.needsRight", { right: RIGHT_NAMES[right] })
			: phrase("rights.ownerOnly");
		throw new Refusal("forbidden", reason);
	}
}

/** Why the member can change nothing at all, or null when they can. */
export const whyReadOnly = (member) =>
	member.readOnly ? phrase("rights.memberReadOnly", { name: member.name }) : null;

/** A record dated well before its phone's sign-in or last sync may come from a turned-back clock. */
export const whyTooEarly = (member, backdatingRight, { at, lastSyncAt }) =>
	lastSyncAt && at < lastSyncAt - HOUR && !can(member, backdatingRight)
		? phrase("rights.datedTooEarly", { name: member.name })
		: null;

/** Why the member can't record anything at a location on a day, or null when they can. */
export function whyClosed(records, member, locationId, day) {
	const location = records.get("location", locationId);
	if (!location || !isOnDuty(records, member, locationId, day)) {
		return isOwner(member)
			? phrase("rights.noSuchLocation")
			: phrase("rights.notAssigned", { name: member.name });
	}
	if (!location.active) return phrase("rights.locationDeactivated", { location: location.name });
	if (location.readOnly) return phrase("rights.locationReadOnly", { location: location.name });
	return whyReadOnly(member);
}
