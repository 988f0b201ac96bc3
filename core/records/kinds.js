/** Every kind of record, and how much of each a phone keeps. */
import { lastDays } from "../base/days.js";

const RECENT_DAYS = 3;
const MONTH_DAYS = 31;

/** Kinds with `localDays` are history: each record has a `day`, and a phone keeps that many. */
export const KINDS = {
	business: { noun: "business" },
	location: { noun: "location" },
	member: { noun: "team member" },
	item: { noun: "item" },
	product: { noun: "product" },
	productPhoto: { noun: "photo" },
	deal: { noun: "deal" },
	savedDiscount: { noun: "saved discount" },
	recipe: { noun: "recipe" },
	level: { noun: "stock level" },
	event: { noun: "event" },
	eventPlan: { noun: "saved plan" },
	paymentQr: { noun: "QR code" },
	heldSale: { noun: "held sale" },
	restore: { noun: "restore" },
	dayTotal: { noun: "day", localDays: MONTH_DAYS },
	tillTotal: { noun: "day", localDays: MONTH_DAYS },
	stockTotal: { noun: "day", localDays: MONTH_DAYS },
	cashEntry: { noun: "cash entry", localDays: MONTH_DAYS },
	dayStep: { noun: "opening or closing", localDays: MONTH_DAYS },
	costChange: { noun: "cost change", localDays: MONTH_DAYS },
	recipeChange: { noun: "recipe change", localDays: MONTH_DAYS },
	expense: { noun: "expense", localDays: MONTH_DAYS },
	purchase: { noun: "purchase", localDays: MONTH_DAYS },
	production: { noun: "production run", localDays: MONTH_DAYS },
	sellOut: { noun: "sell-out", localDays: MONTH_DAYS },
	preOrder: { noun: "pre-order", localDays: MONTH_DAYS },
	heldVerdict: { noun: "decision", localDays: MONTH_DAYS },
	auditEntry: { noun: "logged change", localDays: RECENT_DAYS },
	stockCount: { noun: "stock count", localDays: RECENT_DAYS },
	stockEntry: { noun: "stock movement", localDays: RECENT_DAYS },
	order: { noun: "order", localDays: RECENT_DAYS },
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
