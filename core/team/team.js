/** Locations and staff, and the room that a plan has for them. */
import { z } from "zod";
import { businessDay, DAY } from "../base/days.js";
import { fault } from "../base/faults.js";
import * as field from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { phrase, say } from "../language/messages.js";
import { PLAN_NAMES, planOf, PLANS } from "./plans.js";
import { isSameName } from "../base/fold.js";
import { Draft } from "../records/draft.js";
import { readSave } from "../records/edits.js";
import { Refusal } from "../base/refusal.js";
import { isOwner, RIGHTS } from "./rights.js";

export const locationSchema = z.object({ name: field.name, active: z.boolean().default(true) });

const assignmentSchema = z
	.object({
		locationId: field.id,
		from: field.blankable(field.day),
		to: field.blankable(field.day),
	})
	.refine(({ from, to }) => !from || !to || from <= to, {
		message: fault("members.lastDayBeforeFirst"),
		path: ["to"],
	});

export const memberSchema = z.object({
	name: field.name,
	rights: z.object(
		Object.fromEntries(Object.keys(RIGHTS).map((right) => [right, z.boolean().default(false)])),
	),
	assignments: field.listOf(assignmentSchema),
});

export const inviteSchema = memberSchema.extend({
	email: field.blankable(field.email),
	requestId: field.id.optional(),
});

export const renewalSchema = inviteSchema.pick({ email: true });

export const emailInviteSchema = memberSchema.extend({ email: field.email });

export const isExpired = (member, now) =>
	member.status === "invited" && member.inviteExpiresAt <= now;

/** What a plan limits. Open invites count as staff, and expired ones don't. */
const SEATS = {
	locations: {
		kind: "location",
		takesSeat: (location) => location.active,
		allowance: (plan, count) => phrase("plans.allowsLocations", { plan, count }),
	},
	staff: {
		kind: "member",
		takesSeat: (member, now) =>
			!isOwner(member) && member.status !== "removed" && !isExpired(member, now),
		allowance: (plan, count) => phrase("plans.allowsStaff", { plan, count }),
	},
};

const allowancePhrase = (plan, seat) => SEATS[seat].allowance(PLAN_NAMES[plan.id], plan[seat]);

export const allowanceOf = (plan, seat) => say(allowancePhrase(plan, seat));

/** What counts against a plan's "locations", or its "staff" as of `now`, oldest first. */
export const seatHolders = (records, seat, now) =>
	records
		.all(SEATS[seat].kind)
		.filter((holder) => SEATS[seat].takesSeat(holder, now))
		.sort((a, b) => a.createdAt - b.createdAt || a.id.localeCompare(b.id));

/** Refuses one more of "locations" or "staff", naming the plan that has room, if any has. */
export function requireSeat(records, seat, now) {
	const plan = planOf(records.business);
	const taken = seatHolders(records, seat, now).length;
	if (taken < plan[seat]) return;
	const roomier = PLANS.find((other) => other[seat] > taken);
	const allowance = allowancePhrase(plan, seat);
	if (roomier)
		throw new Refusal("plan", phrase("plans.noRoom", { allowance }), { plan: roomier.id });
	throw new Refusal("limit", phrase("plans.limitReached", { allowance }));
}

/**
 * Makes whatever is past the plan's limits read-only, and frees the rest. Ids that the owner has
 * `picked` come first, then what is writable already, then the oldest.
 */
export function fitToPlan(draft, now, picked = []) {
	const rank = (holder) => (picked.includes(holder.id) ? 0 : 1 + Number(holder.readOnly));
	for (const [seat, { kind }] of Object.entries(SEATS)) {
		const room = planOf(draft.business)[seat];
		const oldestFirst = seatHolders(draft, seat, now);
		const inTurn = [0, 1, 2].flatMap((turn) =>
			oldestFirst.filter((holder) => rank(holder) === turn),
		);
		inTurn.forEach((holder, index) => {
			const readOnly = index >= room;
			if (holder.readOnly !== readOnly) draft.put(kind, { ...holder, readOnly });
		});
	}
}

export function setPlan(draft, plan, now) {
	draft.put("business", { ...draft.business, plan });
	fitToPlan(draft, now);
}

/** The `features` that a move down to `plan` would lock, and what would be `readOnly` on it. */
export function previewDowngrade(records, plan, now) {
	const givenUp = PLANS.slice(PLANS.indexOf(plan) + 1, PLANS.indexOf(planOf(records.business)) + 1);
	const draft = new Draft(records);
	setPlan(draft, plan.id, now);
	return {
		features: givenUp.flatMap(({ adds }) => Object.keys(adds)),
		readOnly: Object.keys(SEATS)
			.flatMap((seat) => seatHolders(draft, seat, now))
			.filter(({ readOnly }) => readOnly),
	};
}

/** A new location starts with the whole menu, less what isn't on sale anywhere. */
function offerMenuAt(draft, locationId) {
	for (const product of draft.all("product").filter(({ availableAt }) => availableAt?.length > 0)) {
		draft.put("product", { ...product, availableAt: [...product.availableAt, locationId] });
	}
}

/** Adds a location, or renames, deactivates or reopens one. */
export function saveLocation(draft, id, input, now) {
	const { name, active } = readSave(
		draft,
		{ kind: "location", schema: locationSchema },
		{ id, input },
	);
	const before = draft.get("location", id);
	if (active && !before?.active) requireSeat(draft, "locations");
	if (draft.all("location").some((other) => other.id !== id && isSameName(other.name, name))) {
		throw new Refusal("conflict", phrase("members.locationNameTaken"), { field: "name" });
	}
	draft.put("location", {
		id,
		readOnly: false,
		skipsQueue: false,
		showsPage: false,
		pageKey: null,
		createdAt: now,
		...before,
		name,
		active,
	});
	if (!before) offerMenuAt(draft, id);
	if (seatHolders(draft, "locations").length === 0) {
		throw new Refusal("conflict", phrase("members.keepOneLocation"));
	}
	fitToPlan(draft, now);
}

function putMember(draft, member) {
	for (const { locationId } of member.assignments) draft.need("location", locationId);
	draft.put("member", member);
}

const inviteExpiry = (now) => now + LIMITS.inviteDays * DAY;

function requireFreeAddress(draft, email) {
	const holder = draft
		.all("member")
		.find((other) => other.email === email && other.status !== "removed");
	if (!holder) return;
	const reason =
		holder.status === "invited"
			? phrase("members.addressInvited", { name: holder.name })
			: phrase("members.addressOnTeam");
	throw new Refusal("conflict", reason, { field: "email" });
}

function requireOpenInvite({ status }) {
	if (status !== "invited") throw new Refusal("conflict", phrase("members.inviteClosed"));
}

/** The same id again, as after a lost reply, replaces that invite. */
export function inviteMember(draft, invite, now) {
	const earlier = draft.get("member", invite.id);
	if (earlier) {
		requireOpenInvite(earlier);
		draft.put("member", { ...earlier, status: "removed" });
	}
	requireSeat(draft, "staff", now);
	if (invite.email) requireFreeAddress(draft, invite.email);
	putMember(draft, {
		...invite,
		userId: null,
		role: "staff",
		status: "invited",
		readOnly: false,
		inviteExpiresAt: inviteExpiry(now),
		createdAt: now,
	});
}

const refuseCode = (reason) => new Refusal("invalid", reason, { field: "code" });

/** One refusal for a code that is unknown, used or expired, so that a guess learns nothing. */
export const inviteNotOpen = () => refuseCode(phrase("members.inviteNotOpen"));

/** `user` is `{ userId, email, memberId }`, with a `memberId` if they are active in any business. */
export function acceptInvite(draft, invitedId, { userId, email, memberId }, now) {
	const member = draft.need("member", invitedId);
	// The same user again, after a lost reply.
	if (memberId === member.id) return;
	if (member.status !== "invited" || isExpired(member, now)) throw inviteNotOpen();
	if (member.email && member.email !== email) {
		throw refuseCode(phrase("members.inviteForOtherAddress"));
	}
	if (memberId) throw refuseCode(phrase("members.alreadyInBusiness"));
	draft.put("member", { ...member, userId, email, status: "active", inviteExpiresAt: null });
	fitToPlan(draft, now);
}

/** Starts an invite's days again, at a new `email` if given. An expired one needs a free place. */
export function reopenInvite(draft, { id, email }, now) {
	const member = draft.need("member", id);
	requireOpenInvite(member);
	if (isExpired(member, now)) requireSeat(draft, "staff", now);
	if (email && email !== member.email) requireFreeAddress(draft, email);
	draft.put("member", {
		...member,
		email: email ?? member.email,
		inviteExpiresAt: inviteExpiry(now),
	});
	fitToPlan(draft, now);
}

/** The owner has every right everywhere, so only their name can change. */
export function updateMember(draft, id, input) {
	const changes = readSave(draft, { kind: "member", schema: memberSchema }, { id, input });
	const member = draft.need("member", id);
	if (member.status === "removed")
		throw new Refusal("conflict", phrase("members.wasRemoved", { name: member.name }));
	putMember(draft, { ...member, ...(isOwner(member) ? { name: changes.name } : changes) });
}

/** Removes a member or cancels their invite, and frees the shifts that they had from today on. */
export function removeMember(draft, id, now) {
	const today = businessDay(now, draft.business);
	const member = draft.need("member", id);
	if (isOwner(member)) throw new Refusal("conflict", phrase("members.ownerStays"));
	draft.put("member", { ...member, status: "removed", inviteExpiresAt: null });
	for (const event of draft.all("event")) {
		const shifts = event.shifts.filter((shift) => shift.memberId !== id || shift.date < today);
		if (shifts.length < event.shifts.length) draft.put("event", { ...event, shifts });
	}
	fitToPlan(draft, now);
}
