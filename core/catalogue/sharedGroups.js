/**
 * Each product holds its own copy of an option group, so that a sale reads one record. Copies with
 * one id and the same contents are one shared group, and a change to any of them changes them all.
 */
import { changedFields } from "../records/changedFields.js";

const isSameGroup = (a, b) => a.id === b.id && changedFields(a, b).length === 0;

export const hasGroup = (product, group) =>
	product.modifierGroups.some((other) => isSameGroup(other, group));

/** The ids of the products on the menu, apart from `productId`, that have this group. */
export const sharersOf = (records, group, productId) =>
	records
		.all("product")
		.filter((other) => other.id !== productId && !other.archived && hasGroup(other, group))
		.map(({ id }) => id);

/** Every group of the products on the `menu` once, as `{ group, products }`. */
export function groupsOnMenu(menu) {
	const byId = new Map();
	for (const product of menu.filter(({ archived }) => !archived)) {
		for (const group of product.modifierGroups) {
			const alike = byId.get(group.id) ?? [];
			const shared = alike.find((other) => isSameGroup(other.group, group));
			if (shared) shared.products.push(product);
			else byId.set(group.id, [...alike, { group, products: [product] }]);
		}
	}
	return [...byId.values()].flat();
}

/** The other products, changed as the groups that they shared with `before` were in `after`. */
export function withSharedChanges(records, before, after) {
	const changes = before.modifierGroups.flatMap((was) => {
		const now = after.modifierGroups.find(({ id }) => id === was.id);
		return now && !isSameGroup(was, now) ? { was, now } : [];
	});
	if (changes.length === 0) return [];
	const changeOf = (group) => changes.find(({ was }) => isSameGroup(was, group));
	return records
		.all("product")
		.filter((other) => other.id !== after.id && other.modifierGroups.some(changeOf))
		.map((other) => ({
			...other,
			modifierGroups: other.modifierGroups.map((group) => changeOf(group)?.now ?? group),
		}));
}
