/**
 * Comparing and merging records field by field. A field is named by its path, such as `name`,
 * `rights/sales` or `variants/<id>/priceDelta`. A list's row is a field too, and so is its order.
 */

/** Parts that only make sense whole: a recipe's quantities are for its yield. */
const INDIVISIBLE = ["recipe"];

const pathTo = (path, key) => (path ? `${path}/${key}` : key);
const orderOf = (path) => `${path}/`;

const isObject = (value) => typeof value === "object" && value !== null;
const areAlike = (a, b) => isObject(a) && isObject(b) && Array.isArray(a) === Array.isArray(b);

/** A row is known by its id, or else its name, or else all that it holds. */
const keyOf = (row) =>
	isObject(row) ? (row.id ?? row.name ?? Object.entries(row).sort().join()) : String(row);

const partsOf = (value) =>
	new Map(Array.isArray(value) ? value.map((row) => [keyOf(row), row]) : Object.entries(value));

const keysOf = (first, second) => [...new Set([...first.keys(), ...second.keys()])];

/** Whether the rows were put in an order other than the old ones first and the new ones last. */
function isReordered(before, after) {
	const expected = keysOf(before, after).filter((key) => after.has(key));
	return [...after.keys()].some((key, index) => key !== expected[index]);
}

/** The paths at which two values differ. */
export function changedFields(before, after, path = "") {
	if (!areAlike(before, after)) return (before ?? null) === (after ?? null) ? [] : [path];
	const oldParts = partsOf(before);
	const newParts = partsOf(after);
	const changed = keysOf(oldParts, newParts).flatMap((key) => {
		const within = changedFields(oldParts.get(key), newParts.get(key), pathTo(path, key));
		return within.length > 0 && INDIVISIBLE.includes(key) ? pathTo(path, key) : within;
	});
	if (Array.isArray(after) && isReordered(oldParts, newParts)) changed.push(orderOf(path));
	return changed;
}

/** `stored`, with the Set of `fields` taken from `given`. A change inside a removed row is dropped. */
export function mergeFields(stored, given, fields, path = "") {
	if (fields.has(path)) return given;
	if (!areAlike(stored, given)) return stored;
	const storedParts = partsOf(stored);
	const givenParts = partsOf(given);
	const keys = fields.has(orderOf(path))
		? keysOf(givenParts, storedParts)
		: keysOf(storedParts, givenParts);
	const mergePart = (key) =>
		mergeFields(storedParts.get(key), givenParts.get(key), fields, pathTo(path, key));
	const parts = keys.map((key) => [key, mergePart(key)]).filter(([, part]) => part !== undefined);
	return Array.isArray(stored) ? parts.map(([, part]) => part) : Object.fromEntries(parts);
}
