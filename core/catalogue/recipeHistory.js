/** What recipes used to be, so that a sale or run that arrives late takes the stock of its time. */
import { optionsOf } from "./products.js";

/** All that `stockUsedBy` reads of a product, or null if it takes no stock but by recipe. */
function stockLinksOf(product) {
	const options = optionsOf(product)
		.filter((option) => option.itemId)
		.map(({ id, itemId, qty }) => ({ id, itemId, qty }));
	const { itemId, weightUnit } = product;
	return itemId || options.length > 0
		? { itemId, weightUnit, modifierGroups: [{ options }] }
		: null;
}

/** By kind, the part of a record that says what stock is taken. */
const STOCK_PARTS = {
	recipe: (recipe) => ({ yield: recipe.yield, lines: recipe.lines }),
	product: stockLinksOf,
};

/** The parts that were changed, as `{ kind, targetId, before }`. A new product has no past. */
function changedParts(draft, written) {
	const newIds = new Set(written.ids("product").filter((id) => !written.before("product", id)));
	return Object.keys(STOCK_PARTS).flatMap((kind) =>
		written.ids(kind).flatMap((targetId) => {
			const partOf = (record) => (record ? STOCK_PARTS[kind](record) : null);
			const record = draft.get(kind, targetId);
			const before = partOf(written.before(kind, targetId));
			const isSame = JSON.stringify(before) === JSON.stringify(partOf(record));
			return isSame || newIds.has(record?.productId ?? targetId) ? [] : { kind, targetId, before };
		}),
	);
}

const targetOf = ({ kind, targetId }) => `${kind}:${targetId}`;

/** Keeps what one change overwrote, given `draft.watch`'s result. A late one rewrites nothing. */
export function keepRecipeHistory(draft, written, { at, day }) {
	const parts = changedParts(draft, written);
	if (parts.length === 0) return;
	const changedSince = new Set(draft.since("recipeChange", at).map(targetOf));
	for (const part of parts) {
		if (changedSince.has(targetOf(part))) continue;
		draft.put("recipeChange", { id: `${targetOf(part)}:${at}`, ...part, at, day });
	}
}

/**
 * The records for costing, with recipes as they were at `at`. What is backdated to before it had a
 * recipe takes the one that it had when it was `enteredAt`.
 */
export function withRecipesAt(records, at, enteredAt = at) {
	const later = records.since("recipeChange", at + 1).sort((a, b) => a.at - b.at);
	if (later.length === 0) return records;
	function asOf(moment, kind, id) {
		const next = later.find((one) => one.targetId === id && one.kind === kind && one.at > moment);
		return next ? next.before : records.get(kind, id);
	}
	return {
		get: (kind, id) => asOf(at, kind, id) ?? asOf(enteredAt, kind, id),
		since: (kind, moment) => records.since(kind, moment),
	};
}
