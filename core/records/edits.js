/**
 * An edit changes only what was edited. It carries the whole record as its form had it, and an
 * `edit` that names the changed fields. A save with no `edit` sets every field that it knows.
 * A record's `editedAt` has the time of each field's last change, so that the later one stands.
 */
import { z } from "zod";
import * as field from "../base/fields.js";
import { LIMITS } from "../base/limits.js";
import { MissingRecord } from "../base/refusal.js";
import { phrase } from "../language/messages.js";
import { changedFields, mergeFields } from "./changedFields.js";

/**
 * What 1.0.0 saves of each kind, and of the parts within them. A save that leaves one of these out
 * gives it its default. Any other field that a save leaves out stays as it is. Never add to these.
 */
const FIRST_FIELDS = {
	product: ["name", "category", "basePrice", "itemId", "availableAt", "variants", "modifierGroups"],
	variants: ["name", "priceDelta"],
	modifierGroups: ["name", "min", "max", "options"],
	options: ["name", "price", "itemId", "qty"],
	item: ["name", "kind", "unit", "packs", "unitCost", "lowStockLevel"],
	event: ["name", "locationId", "startDate", "endDate", "dailyGoal", "shifts"],
	eventPlan: ["bufferPercent", "matchWeekdays", "overrides", "products", "items"],
	expense: ["locationId", "amount", "category", "day", "note", "supplier", "receiptPhotoId"],
	location: ["name", "active"],
	member: ["name", "rights", "assignments"],
	rights: ["sales", "inventory", "expenses", "backdate"],
};

/** Only these need `editedAt`. For the rest, the later change is the one that arrives later. */
const KINDS_EDITED_OFFLINE = ["product", "item", "event", "expense"];

const editSchema = z.object({
	fields: field.listOf(field.note.min(1), LIMITS.csvRows),
	// The last change that its author had seen, which it follows whatever their clock says.
	after: field.moment.default(0),
});

const lastEditOf = (record) => Math.max(0, ...Object.values(record.editedAt ?? {}));

/** The payload that changes `record` from what its form `opened` with to what is `saved`. */
export const asEdit = (record, opened, saved) => ({
	...saved,
	edit: { fields: changedFields(opened, saved), after: lastEditOf(record) },
});

export const deletedMeanwhile = (kind, id) =>
	new MissingRecord(kind, id, phrase("records.deleted", { kind }));

function withNewerFields(name, given, stored) {
	if (!stored || !given || typeof given !== "object") return given;
	if (Array.isArray(given) !== Array.isArray(stored)) return given;
	if (Array.isArray(given)) {
		const storedById = new Map(stored.map((part) => [part.id, part]));
		return given.map((part) => withNewerFields(name, part, storedById.get(part?.id)));
	}
	const filled = { ...given };
	for (const [field, value] of Object.entries(stored)) {
		const isNewer = !FIRST_FIELDS[name]?.includes(field);
		if (isNewer && !(field in given) && value !== null) filled[field] = value;
		if (!isNewer && field in given && field in FIRST_FIELDS) {
			filled[field] = withNewerFields(field, given[field], value);
		}
	}
	return filled;
}

/** The times of a record's latest changes, once `fields` have changed `at`. */
function withEditTimes(record, fields, at) {
	const times = { ...record.editedAt, ...Object.fromEntries(fields.map((path) => [path, at])) };
	const latestFirst = Object.entries(times).sort((a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1));
	return Object.fromEntries(latestFirst.slice(0, LIMITS.lines));
}

/**
 * For a command that changes one field, at `path`, of a product or an item. Notes its time and
 * returns the record, or null if a later change stands.
 */
export function claimField(draft, kind, id, path, at) {
	const record = draft.need(kind, id);
	if (at < record.editedAt?.[path]) return null;
	const claimed = { ...record, editedAt: withEditTimes(record, [path], at) };
	draft.put(kind, claimed);
	return claimed;
}

/** A field that is newer than a record is null in it, and takes its schema's default. */
const withoutBlanks = (record) =>
	Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null));

function readWhole({ kind, schema }, { record, stored }, input, at) {
	const details = field.parse(schema, withNewerFields(kind, input, record));
	const known = Object.fromEntries(Object.keys(details).map((key) => [key, stored[key]]));
	return { details, fields: changedFields(known, details), at };
}

function readEdit({ schema, together = [], reconcile }, { record, stored }, input, madeAt) {
	const given = field.parse(schema, input);
	const edit = field.parse(editSchema, input.edit);
	const at = Math.max(madeAt, Math.min(edit.after, lastEditOf(record)) + 1);
	const tied = together.some((path) => edit.fields.includes(path)) ? together : [];
	const changedAt = new Map(Object.entries(record.editedAt ?? {}));
	const fields = [...edit.fields, ...tied].filter((path) => at >= (changedAt.get(path) ?? 0));
	const merged = mergeFields(stored, given, new Set(fields));
	return { details: field.parse(schema, reconcile?.(merged, given) ?? merged), fields, at };
}

/**
 * Parses a save of the record `id` into the whole of what it should now be. `saves` has its `kind`
 * and `schema`, and may have:
 * - `find(records, id)`, for what is kept inside another record;
 * - `asSaved(record, input)`, where a save's shape isn't the record's;
 * - `together`, fields that all change when one does;
 * - `reconcile(merged, given)`, which settles changes that are each sound but clash.
 */
export function readSave(records, saves, { id, input, madeAt = 0 }) {
	const { kind, schema, asSaved, find = () => records.get(kind, id) } = saves;
	const record = field.id.safeParse(id).success && find(records, id);
	if (!record) {
		const details = field.parse(schema, input);
		if (input.edit) throw deletedMeanwhile(kind, id);
		return details;
	}
	const stored = withoutBlanks(asSaved?.(record, input) ?? record);
	const read = input?.edit ? readEdit : readWhole;
	const { details, fields, at } = read(saves, { record, stored }, input, madeAt);
	if (!KINDS_EDITED_OFFLINE.includes(kind) || fields.length === 0) return details;
	return { ...details, editedAt: withEditTimes(record, fields, at) };
}
