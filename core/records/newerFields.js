/** A save replaces a record, but one from an earlier release knows only some of its fields. */
import { id as idSchema } from "../base/fields.js";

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

/** The commands that save a whole record, and its kind. */
export const SAVED_KINDS = {
	"product.save": "product",
	"item.save": "item",
	"event.save": "event",
	"event.savePlan": "eventPlan",
	"expense.save": "expense",
};

function fillIn(name, given, stored) {
	if (!stored || !given || typeof given !== "object") return given;
	if (Array.isArray(given) !== Array.isArray(stored)) return given;
	if (Array.isArray(given)) {
		const storedById = new Map(stored.map((part) => [part.id, part]));
		return given.map((part) => fillIn(name, part, storedById.get(part?.id)));
	}
	const filled = { ...given };
	for (const [field, value] of Object.entries(stored)) {
		const isNewer = !FIRST_FIELDS[name].includes(field);
		if (isNewer && !(field in given) && value !== null) filled[field] = value;
		if (!isNewer && field in given && field in FIRST_FIELDS) {
			filled[field] = fillIn(field, given[field], value);
		}
	}
	return filled;
}

/** A save's unparsed details, with the stored value of each newer field that they leave out. */
export function withNewerFields(records, kind, id, details) {
	return idSchema.safeParse(id).success ? fillIn(kind, details, records.get(kind, id)) : details;
}
