/** Finds or makes the finished item for a product, so that its owner never has to. */
import { forgivingText } from "../base/fields.js";
import { nameKey } from "../base/fold.js";
import { LIMITS } from "../base/limits.js";
import { isBought, onlyItemIn } from "../catalogue/finishedItems.js";

const ID_STEM_LENGTH = 56;

/** Returns `itemFor(targetId, name, unit)`: a bought item of that name that nothing uses, or a new one. */
export function createItemSupply(draft, newId) {
	const finished = draft.all("item").filter((item) => item.kind === "finished" && !item.archived);
	const byName = new Map(finished.map((item) => [nameKey(item.name), item]));
	const used = new Set([
		...draft.all("product").map(({ itemId }) => itemId),
		...draft.all("recipe").map(onlyItemIn),
	]);
	return (targetId, wanted, unit) => {
		// Two offline phones then make the same item, and each one's stock of it counts.
		const usualId = `${targetId.slice(-ID_STEM_LENGTH)}.item`;
		const id = draft.get("item", usualId) ? newId() : usualId;
		for (let count = 1; ; count++) {
			const name = numbered(wanted, count);
			const item = byName.get(nameKey(name)) ?? newItem(id, name, unit);
			const isNew = !byName.has(nameKey(name));
			if (!isNew && (used.has(item.id) || !isBought(draft, item, unit))) continue;
			byName.set(nameKey(name), item);
			used.add(item.id);
			return item;
		}
	};
}

/** "Cola", then "Cola 2", cut to the longest that a name may be. */
function numbered(name, count) {
	const mark = count === 1 ? "" : ` ${count}`;
	return forgivingText(LIMITS.nameLength - mark.length).parse(name) + mark;
}

const newItem = (id, name, unit) => ({
	id,
	name,
	kind: "finished",
	unit,
	packs: [],
	lowStockLevel: null,
	archived: false,
});
