/** Cash-up entries: floats, counts, and cash that enters or leaves the box other than by a sale. */
import { z } from "zod";
import { DAY, requireNotFuture } from "../../base/days.js";
import { negate } from "../../base/decimal.js";
import * as field from "../../base/fields.js";
import { roundMoney } from "../../base/money.js";
import { Refusal } from "../../base/refusal.js";
import { phrase } from "../../language/messages.js";
import { audit } from "../../records/auditLog.js";
import { newestFirst } from "../../records/kinds.js";
import { cashSalesAfter } from "../cashSinceCount.js";
import {
	CASH_ENTRY_KINDS,
	CASH_ENTRY_PHRASES,
	whyCashDayIsClosed,
	whyCashEntryIsLocked,
} from "../cashUp.js";

function forbidIf(reason) {
	if (reason) throw new Refusal("forbidden", reason);
}

/** The amount is checked after rounding, so that 0.001 can't be stored as a pay-out of nothing. */
function inWholeCoins(entry, { currency }) {
	const rounded = { ...entry, amount: roundMoney(entry.amount, currency) };
	field.parse(CASH_ENTRY_KINDS[entry.kind].schema, rounded);
	return rounded;
}

function auditEntry(draft, action, entry, context, was) {
	const { locationId, kind, day, amount, note } = entry;
	const old = was && { was: { amount: was.amount, note: was.note } };
	audit(draft, { action, locationId, kind, day, amount, note, ...old }, context);
}

/** The float or count that stood until this one was made, if any. */
function replacedBy(draft, { kind, locationId, day, at }) {
	if (!CASH_ENTRY_KINDS[kind].replacesEarlier) return undefined;
	return draft
		.since("cashEntry", Date.parse(day) - DAY)
		.filter((other) => other.kind === kind && other.locationId === locationId && other.day === day)
		.sort(newestFirst)
		.find((other) => other.at <= at);
}

function needUnlocked(draft, id, { member, day }) {
	const entry = draft.need("cashEntry", id);
	forbidIf(whyCashEntryIsLocked(entry, member, day));
	return entry;
}

const entryInBrief = ({ kind, amount, note, day }) => ({
	name: CASH_ENTRY_PHRASES[kind].name,
	total: kind === "paidOut" ? negate(amount) : amount,
	note,
	day,
});

const recordCash = {
	label: phrase("sales.command.cashEntry"),
	right: "sales",
	schema: z.object({
		locationId: field.id,
		day: field.day,
		kind: field.oneOf(CASH_ENTRY_KINDS),
		amount: field.amount,
		note: field.note.default(""),
	}),
	held: entryInBrief,
	apply(draft, typed, context) {
		const { id, member, at, day: today, business } = context;
		requireNotFuture(typed.day, today);
		forbidIf(whyCashDayIsClosed(typed.day, member, today));
		const backdated = typed.day < today;
		const entry = inWholeCoins({ id, ...typed, memberId: member.id, at, backdated }, business);
		const replaced = replacedBy(draft, entry);
		// Anyone may count again, but a second float is an edit of the first.
		if (replaced?.kind === "float") forbidIf(whyCashEntryIsLocked(replaced, member, today));
		const salesAfter = entry.kind === "count" ? cashSalesAfter(draft, entry) : null;
		draft.put("cashEntry", { ...entry, salesAfter, log: [] });
		if (replaced) auditEntry(draft, "cashReplaced", entry, context, replaced);
		else if (backdated) auditEntry(draft, "cashBackdated", entry, context);
	},
};

const entryLocation = ({ id }, draft) => [draft.need("cashEntry", id).locationId];

/** The entry keeps its author and time, and its `log` gains what it said before. */
const correctCash = {
	label: phrase("sales.command.cashCorrection"),
	right: "sales",
	schema: z.object({ id: field.id, amount: field.amount, note: field.note.default("") }),
	locations: entryLocation,
	held({ id, ...correction }, draft) {
		const entry = draft.need("cashEntry", id);
		const name = CASH_ENTRY_PHRASES[entry.kind].corrected;
		return { ...entryInBrief({ ...entry, ...correction }), name, was: entryInBrief(entry).total };
	},
	apply(draft, correction, context) {
		const was = needUnlocked(draft, correction.id, context);
		const entry = inWholeCoins({ ...was, ...correction }, context.business);
		if (entry.amount === was.amount && entry.note === was.note) return;
		const change = {
			amount: was.amount,
			note: was.note,
			memberId: context.member.id,
			at: context.at,
		};
		draft.put("cashEntry", { ...entry, log: [...was.log, change] });
		auditEntry(draft, "cashCorrected", entry, context, was);
	},
};

const deleteCash = {
	label: phrase("sales.command.cashEntryDeleted"),
	right: "sales",
	schema: z.object({ id: field.id }),
	locations: entryLocation,
	held({ id }, draft) {
		const entry = draft.need("cashEntry", id);
		return { ...entryInBrief(entry), name: CASH_ENTRY_PHRASES[entry.kind].deleted };
	},
	apply(draft, { id }, context) {
		auditEntry(draft, "cashDeleted", needUnlocked(draft, id, context), context);
		draft.remove("cashEntry", id);
	},
};

export default {
	"cash.record": recordCash,
	"cash.correct": correctCash,
	"cash.delete": deleteCash,
};
