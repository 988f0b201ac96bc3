/** Locations and staff, and the room that a plan has for them. */
import { z } from "zod";
import * as field from "./fields.js";
import { planOf, PLANS } from "./plans.js";
import { Refusal } from "./refusal.js";
import { isOwner, RIGHTS } from "./rights.js";

export const locationSchema = z.object({ name: field.name, active: z.boolean().default(true) });

const assignmentSchema = z
	.object({
		locationId: field.id,
		from: field.blankable(field.day),
		to: field.blankable(field.day),
	})
	.refine(({ from, to }) => !from || !to || from <= to, {
		message: "The last day can't be before the first.",
		path: ["to"],
	});

export const memberSchema = z.object({
	name: field.name,
	rights: z.object(
		Object.fromEntries(Object.keys(RIGHTS).map((right) => [right, z.boolean().default(false)])),
	),
	assignments: field.listOf(assignmentSchema),
});

export const inviteSchema = memberSchema.extend({ email: field.blankable(field.email) });

/** What a plan limits. Open invites count as staff. */
const SEATS = {
	locations: {
		kind: "location",
		takesSeat: (location) => location.active,
		phrase: (count) => `${count} location${count === 1 ? "" : "s"}`,
	},
	staff: {
		kind: "member",
		takesSeat: (member) => !isOwner(member) && member.status !== "removed",
		phrase: (count) => (count ? `${count} staff account${count === 1 ? "" : "s"}` : "no staff"),
	},
};

/** The records that count against a plan's "locations" or "staff", oldest first. */
export const seatHolders = (records, seat) =>
	records
		.all(SEATS[seat].kind)
		.filter(SEATS[seat].takesSeat)
		.sort((a, b) => a.createdAt - b.createdAt || a.id.localeCompare(b.id));

/** Refuses one more of "locations" or "staff", naming the plan that has room, if any has. */
export function requireSeat(records, seat) {
	const plan = planOf(records.business);
	const taken = seatHolders(records, seat).length;
	if (taken < plan[seat]) return;
	const roomier = PLANS.find((other) => other[seat] > taken);
	const allowance = `${plan.name} allows ${SEATS[seat].phrase(plan[seat])}`;
	if (roomier) throw new Refusal("plan", `${allowance}.`, { plan: roomier.id });
	throw new Refusal("limit", `${allowance}, and you have reached that limit.`);
}

/**
 * Makes whatever is past the plan's limits read-only, and frees the rest. Ids that the owner has
 * `picked` come first, then what is writable already, then the oldest.
 */
export function fitToPlan(draft, picked = []) {
	const rank = (holder) => (picked.includes(holder.id) ? 0 : 1 + Number(holder.readOnly));
	for (const [seat, { kind }] of Object.entries(SEATS)) {
		const room = planOf(draft.business)[seat];
		const oldestFirst = seatHolders(draft, seat);
		const inTurn = [0, 1, 2].flatMap((turn) =>
			oldestFirst.filter((holder) => rank(holder) === turn),
		);
		inTurn.forEach((holder, index) => {
			const readOnly = index >= room;
			if (holder.readOnly !== readOnly) draft.put(kind, { ...holder, readOnly });
		});
	}
}

export function setPlan(draft, plan) {
	draft.put("business", { ...draft.business, plan });
	fitToPlan(draft);
}

/** Adds a location, or renames, deactivates or reopens one. */
export function saveLocation(draft, { id, name, active }, now) {
	const before = draft.get("location", id);
	if (active && !before?.active) requireSeat(draft, "locations");
	draft.put("location", { id, readOnly: false, createdAt: now, ...before, name, active });
	if (seatHolders(draft, "locations").length === 0) {
		throw new Refusal("conflict", "Keep at least one location active.");
	}
	fitToPlan(draft);
}

function putMember(draft, member) {
	for (const { locationId } of member.assignments) draft.need("location", locationId);
	draft.put("member", member);
}

export function inviteMember(draft, invite, now) {
	requireSeat(draft, "staff");
	const isTaken = (other) => other.email === invite.email && other.status !== "removed";
	if (invite.email && draft.all("member").some(isTaken)) {
		throw new Refusal("conflict", "That address is already on the team.", { field: "email" });
	}
	const standing = { userId: null, role: "staff", status: "invited", readOnly: false };
	putMember(draft, { ...invite, ...standing, createdAt: now });
}

/** The owner has every right everywhere, so only their name can change. */
export function updateMember(draft, id, changes) {
	const member = draft.need("member", id);
	if (member.status === "removed") throw new Refusal("conflict", `${member.name} was removed.`);
	putMember(draft, { ...member, ...(isOwner(member) ? { name: changes.name } : changes) });
}

/** Removes a member or cancels their invite, and frees the shifts that they had from `today`. */
export function removeMember(draft, id, today) {
	const member = draft.need("member", id);
	if (isOwner(member)) throw new Refusal("conflict", "The owner can't be removed.");
	draft.put("member", { ...member, status: "removed", inviteExpiresAt: null });
	for (const event of draft.all("event")) {
		const shifts = event.shifts.filter((shift) => shift.memberId !== id || shift.date < today);
		if (shifts.length < event.shifts.length) draft.put("event", { ...event, shifts });
	}
	fitToPlan(draft);
}
