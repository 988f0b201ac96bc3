/** The commands that save what was changed in the product form. */
import { asEdit } from "../records/edits.js";
import { costCommands } from "./costForm.js";
import { hasGroup } from "./sharedGroups.js";

/** Gives a group to the products that were ticked for it, and takes it off those that were unticked. */
function sharingCommands(productId, { sharedWith, ...group }, { records, opened }) {
	const before = opened.modifierGroups.find(({ id }) => id === group.id)?.sharedWith ?? [];
	const lacksIt = (id) => !before.includes(id) && !hasGroup(records.get("product", id), group);
	const toProductIds = sharedWith.filter(lacksIt);
	const offProductIds = before.filter((id) => !sharedWith.includes(id));
	if (toProductIds.length + offProductIds.length === 0) return [];
	return [["product.copyGroup", { productId, groupId: group.id, toProductIds, offProductIds }]];
}

/** The form's values without those that other commands save. */
const productIn = ({
	prices: _prices,
	picture: _picture,
	takesCost: _takesCost,
	cost: _cost,
	batch: _batch,
	modifierGroups,
	...product
}) => ({
	...product,
	modifierGroups: modifierGroups.map(({ sharedWith: _sharedWith, ...group }) => group),
	sharesChanges: true,
});

/**
 * The `[type, payload]` pairs that save the form's parsed values. `stored` is the product that it
 * `opened` with, unless it is a new one.
 */
export function productCommands(values, { records, opened, stored }) {
	const { id: productId, prices, picture, modifierGroups } = values;
	const product = productIn(values);
	const costing = costCommands(values, { records, opened, stored });
	return [
		...costing.before,
		["product.save", stored ? asEdit(stored, productIn(opened), product) : product],
		...costing.after,
		...prices
			.filter(({ price }, index) => price !== (opened.prices[index].price || null))
			.map((local) => ["product.price", { productId, ...local }]),
		...modifierGroups.flatMap((group) => sharingCommands(productId, group, { records, opened })),
		...(picture === opened.picture ? [] : [["product.photo", { productId, picture }]]),
	];
}
