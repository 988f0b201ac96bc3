/** The one filter that decides what a member may see, in pulls, history and exports alike. */
import { businessDay } from "../base/days.js";
import { TERMS } from "../events/marketCosts.js";
import { historyStart } from "../team/plans.js";
import { isHistory, keptDayOf } from "../records/kinds.js";
import { can, dutiesFrom, hasBegun, isOwner } from "../team/rights.js";
import { MOVEMENT_TYPES } from "../stock/stock.js";

const without = (record, ...keys) =>
	Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));

/**
 * What staff may see: each kind needs one of its `rights`, if it lists any, and passes through
 * `trim`, which may hide the record. A kind that isn't here is the owner's. A location's records
 * show once a duty there has begun, or `ahead` of it if a first day with no signal needs them.
 */
const STAFF_VIEW = {
	business: { trim: (business) => without(business, "dailyGoal") },
	location: { trim: (location, viewer) => viewer.isAt(location.id) && location },
	member: {
		trim: (member, viewer) =>
			member.id === viewer.member.id
				? member
				: { id: member.id, name: member.name, role: member.role, status: member.status },
	},
	heldVerdict: {},
	event: {
		ahead: true,
		trim: (event, viewer) =>
			viewer.eventIds.includes(event.id) && {
				...without(event, "dailyGoal", "planBy", "editedAt", ...TERMS),
				shifts: event.shifts.filter((shift) => shift.memberId === viewer.member.id),
			},
	},
	product: {
		rights: ["sales", "inventory"],
		trim: (product, { isAt }) => ({
			...without(product, "editedAt"),
			availableAt: product.availableAt?.filter(isAt) ?? null,
			soldOutAt: product.soldOutAt.filter(isAt),
			soldOutMarks: product.soldOutMarks.filter(({ locationId }) => isAt(locationId)),
			locationPrices: product.locationPrices.filter(({ locationId }) => isAt(locationId)),
		}),
	},
	deal: {
		rights: ["sales"],
		trim: (deal, { isAt }) => ({ ...deal, availableAt: deal.availableAt?.filter(isAt) ?? null }),
	},
	savedDiscount: {
		rights: ["sales"],
		trim: (discount, { isAt }) => ({
			...discount,
			onAt: discount.onAt.filter(({ locationId }) => isAt(locationId)),
		}),
	},
	productPhoto: { rights: ["sales"] },
	order: {
		rights: ["sales"],
		trim: (order) => ({
			...without(order, "estCost"),
			lines: order.lines.map((line) => without(line, "cost", "costed", "uses")),
		}),
	},
	preOrder: { rights: ["sales"], ahead: true },
	paymentQr: { rights: ["sales"] },
	tillTotal: { rights: ["sales"] },
	cashEntry: { rights: ["sales"] },
	expense: { rights: ["expenses"] },
	item: { rights: ["inventory"] },
	recipe: { rights: ["inventory"] },
	recipeChange: { rights: ["inventory"] },
	level: { rights: ["inventory"], ahead: true },
	costChange: {
		rights: ["inventory"],
		trim: (change, { isAt }) =>
			!change.bought || isAt(change.bought.locationId)
				? change
				: { ...change, bought: { elsewhere: true } },
	},
	stockEntry: {
		rights: ["inventory"],
		trim: (entry, { isAt }) =>
			MOVEMENT_TYPES[entry.type].source === "location" && !isAt(entry.refId)
				? { ...entry, refId: null }
				: entry,
	},
	stockTotal: { rights: ["inventory"] },
	stockCount: { rights: ["inventory"] },
	purchase: { rights: ["inventory"] },
	production: { rights: ["inventory"] },
};

/**
 * What one member may see at one moment. `locationIds` are where they work today, or null for the
 * owner, who sees them all. `isAt` also takes in where they are due to work.
 * `scope` changes whenever a phone's copy must be replaced instead of updated.
 */
export function createViewer(records, member, now) {
	const { business } = records;
	const { plan, timeZone, dayStart } = business;
	const today = businessDay(now, business);
	const duties = isOwner(member) ? [] : dutiesFrom(records, member, today);
	const begun = duties.filter((duty) => hasBegun(duty, today));
	const idsOf = (key, some = duties) =>
		[...new Set(some.flatMap((duty) => duty[key] ?? []))].sort();
	const locationIds = isOwner(member) ? null : idsOf("locationId", begun);
	const dueAt = idsOf("locationId");
	const eventIds = idsOf("eventId");
	const rights = Object.keys(member.rights).filter((right) => member.rights[right]);
	return {
		member,
		today,
		locationIds,
		eventIds,
		historyFrom: historyStart(business, today),
		isAt: (locationId) => !locationIds || dueAt.includes(locationId),
		scope: JSON.stringify([
			member.id,
			rights.sort(),
			locationIds,
			dueAt,
			eventIds,
			plan,
			timeZone,
			dayStart,
		]),
	};
}

export function maySeeKind({ member }, kind) {
	if (isOwner(member)) return true;
	const view = STAFF_VIEW[kind];
	return Boolean(view) && (view.rights?.some((right) => can(member, right)) ?? true);
}

export function maySeeAt(viewer, kind, locationId) {
	if (!locationId || !viewer.locationIds) return true;
	return STAFF_VIEW[kind].ahead ? viewer.isAt(locationId) : viewer.locationIds.includes(locationId);
}

/** The record as this viewer may see it, or null. */
export function visibleTo(viewer, kind, record) {
	if (!maySeeKind(viewer, kind)) return null;
	if (isHistory(kind) && viewer.historyFrom && keptDayOf(record) < viewer.historyFrom) return null;
	if (isOwner(viewer.member)) return record;
	if (!maySeeAt(viewer, kind, record.locationId)) return null;
	const { trim } = STAFF_VIEW[kind];
	return trim ? trim(record, viewer) || null : record;
}
