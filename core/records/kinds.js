/** Every kind of record, and how much of each a phone keeps. */
import { lastDays } from "../base/days.js";

const RECENT_DAYS = 3;
const MONTH_DAYS = 31;

/** Kinds with `localDays` are history: each record has a `day`, and a phone keeps that many. */
export const KINDS = {
	business: {},
	location: {},
	member: {},
	item: {},
	product: {},
	productPhoto: {},
	deal: {},
	savedDiscount: {},
	recipe: {},
	level: {},
	event: {},
	eventPlan: {},
	paymentQr: {},
	heldSale: {},
	restore: {},
	dayTotal: { localDays: MONTH_DAYS },
	tillTotal: { localDays: MONTH_DAYS },
	stockTotal: { localDays: MONTH_DAYS },
	cashEntry: { localDays: MONTH_DAYS },
	dayStep: { localDays: MONTH_DAYS },
	costChange: { localDays: MONTH_DAYS },
	recipeChange: { localDays: MONTH_DAYS },
	expense: { localDays: MONTH_DAYS },
	purchase: { localDays: MONTH_DAYS },
	production: { localDays: MONTH_DAYS },
	sellOut: { localDays: MONTH_DAYS },
	preOrder: { localDays: MONTH_DAYS },
	heldVerdict: { localDays: MONTH_DAYS },
	auditEntry: { localDays: RECENT_DAYS },
	stockCount: { localDays: RECENT_DAYS },
	stockEntry: { localDays: RECENT_DAYS },
	order: { localDays: RECENT_DAYS },
};

/** A kind that only a newer server knows is kept whole, as the catalogue is. */
export const isHistory = (kind) => Boolean(KINDS[kind]?.localDays);

/** The first day of a history kind that a phone keeps. */
export const localStart = (kind, today) => lastDays(KINDS[kind].localDays, today).from;

/** The last day on which money moved on an order or a pre-order, or any other record's own. */
export const lastDayOf = (record) => record.lastDay ?? record.day;

const isStillOpen = ({ balance = "0", status }) => balance !== "0" || status === "open";

/** The day by which a record ages out. An open debt or pre-order never does. */
export const keptDayOf = (record) => (isStillOpen(record) ? "9999-12-31" : lastDayOf(record));

export const levelId = (itemId, locationId) => `${itemId}:${locationId}`;
export const totalId = (locationId, day) => `${locationId}:${day}`;

/** When a history record happened. Totals belong to a whole day and have no time. */
export const timeOf = (record) => record.soldAt ?? record.at ?? 0;

export const newestFirst = (a, b) =>
	Number(b.day > a.day) - Number(b.day < a.day) || timeOf(b) - timeOf(a) || (b.id > a.id ? 1 : -1);
