/** The vocabulary of stock, and what is on hand. */
import { compare, isNegative, negate, round, sum } from "../base/decimal.js";
import { isCostOnly } from "../catalogue/finishedItems.js";
import { phrase, translated } from "../language/messages.js";
import { levelId } from "../records/kinds.js";

export const ITEM_KINDS = translated({
	ingredient: { name: phrase("stock.kind.ingredient"), plural: phrase("stock.kinds.ingredient") },
	packaging: { name: phrase("stock.kind.packaging"), plural: phrase("stock.kinds.packaging") },
	prepared: {
		name: phrase("stock.kind.prepared"),
		plural: phrase("stock.kinds.prepared"),
		isMade: true,
	},
	finished: {
		name: phrase("stock.kind.finished"),
		plural: phrase("stock.kinds.finished"),
		isMade: true,
	},
});

export const REASON_PHRASES = {
	received: phrase("stock.reason.received"),
	opening: phrase("stock.reason.opening"),
	waste: phrase("common.waste"),
	staffMeal: phrase("stock.reason.staffMeal"),
	giveaway: phrase("stock.reason.giveaway"),
	correction: phrase("stock.reason.correction"),
};

/** `column` is where a movement counts in the stock report. What is `wasted` counts in COGS. */
export const ADJUST_REASONS = translated({
	received: { name: REASON_PHRASES.received, column: "in", adds: true },
	opening: { name: REASON_PHRASES.opening, column: "in", adds: true },
	waste: { name: REASON_PHRASES.waste, column: "wasted", removes: true },
	staffMeal: { name: REASON_PHRASES.staffMeal, column: "wasted", removes: true },
	giveaway: { name: REASON_PHRASES.giveaway, column: "wasted", removes: true },
	correction: { name: REASON_PHRASES.correction, column: "variance", adds: true, removes: true },
});

/** `source` is the kind of record that a movement's `refId` names. */
export const MOVEMENT_TYPES = translated({
	purchase: { name: phrase("common.purchase"), column: "in", source: "purchase" },
	production: { name: phrase("common.production"), column: "in", source: "production" },
	consumption: { name: phrase("stock.type.consumption"), column: "used", source: "production" },
	sale: { name: phrase("stock.type.sale"), column: "sold", source: "order" },
	adjust: { name: phrase("stock.type.adjust"), source: "order" },
	transferIn: { name: phrase("stock.type.transferIn"), column: "moved", source: "location" },
	transferOut: { name: phrase("stock.type.transferOut"), column: "moved", source: "location" },
	count: { name: phrase("screens.count"), column: "variance", source: "stockCount" },
	firstCount: { name: phrase("count.first"), column: "in", source: "stockCount" },
});

export const isCountType = (type) => MOVEMENT_TYPES[type].source === "stockCount";

/** A line `isFirst` if its item wasn't counted until then: it finds stock, and not a variance. */
export const countTypeOf = (line) => (line?.isFirst ? "firstCount" : "count");

/** Whether an item's stock was kept at a moment. Until then, its level is only minus what sold. */
export const wasCountedAt = (item, at) => !isCostOnly(item) && at >= (item.countedFrom ?? 0);

export const COUNT_KINDS = translated({
	opening: { name: phrase("count.kind.opening") },
	closing: { name: phrase("count.kind.closing") },
});

/** A saved count's line for an item. A removed line stays on the count, and is skipped here. */
export const countedLineOf = (count, itemId) =>
	count.lines.find((line) => line.itemId === itemId && !line.removed);

/** The id of the entry that undoes another, so that two phones undo it once. */
export const undoIdOf = (entryId) => `${entryId}:undo`;

const isUndoing = (entry) => entry.id.endsWith(undoIdOf(""));

const AMENDMENTS = translated({
	reversal: phrase("stock.amendment.undone"),
	restored: phrase("stock.amendment.restored"),
	corrected: phrase("stock.amendment.corrected"),
});

/** What an entry does to an earlier one, as a key of `AMENDMENTS`, or null if it stands alone. */
export function amendmentKindOf(entry) {
	if (entry.reason in AMENDMENTS) return entry.reason;
	return isUndoing(entry) ? "reversal" : null;
}

export const amendmentOf = (entry) => AMENDMENTS[amendmentKindOf(entry)] ?? null;

/** Only an adjustment made by hand can be undone. A void's or refund's waste is undone with it. */
export const isUndoable = (entry) => entry.type === "adjust" && !entry.refId && !isUndoing(entry);

export const transferEndId = (transferId, type) => `${transferId}:${type}`;

/** The transfer that a movement is one end of, with its `id`, or null. */
export function transferOf({ entry, itemId, qtyDelta }) {
	const { id, type, locationId, refId, note } = entry;
	const suffix = transferEndId("", type);
	if (MOVEMENT_TYPES[type].source !== "location" || !id.endsWith(suffix)) return null;
	const way = isNegative(qtyDelta)
		? { fromLocationId: locationId, toLocationId: refId, qty: negate(qtyDelta) }
		: { fromLocationId: refId, toLocationId: locationId, qty: qtyDelta };
	return { id: id.slice(0, -suffix.length), itemId, note, ...way };
}

export const columnOf = ({ type, reason }) =>
	MOVEMENT_TYPES[type].column ?? ADJUST_REASONS[reason].column;

/**
 * A sixth is 0.166666666667 in the ledger, and six of them are a hair over 1. The ledger keeps every
 * digit, so that its sums don't depend on their order, and whatever reads a sum rounds the hair off.
 */
export const roundQty = (qty) => round(qty, 6);

/** A ledger entry holds the movements of one action. This lists them, one for each item. */
export const movementsOf = ({ lines, ...entry }) =>
	Object.entries(lines)
		.filter(([, qtyDelta]) => entry.type !== "count" || roundQty(qtyDelta) !== "0")
		.map(([itemId, qtyDelta]) => ({
			...entry,
			id: `${entry.id}/${itemId}`,
			itemId,
			qtyDelta,
		}));

export const onHand = (records, itemId, locationId) =>
	roundQty(records.get("level", levelId(itemId, locationId))?.qty ?? "0");

export const onHandEverywhere = (records, itemId) =>
	sum(records.all("location").map((location) => onHand(records, itemId, location.id)));

/** A prepared or finished item that is in use, and that isn't there only for its cost. */
export const isCountedGood = (item) =>
	Boolean(ITEM_KINDS[item.kind].isMade) && !item.archived && !isCostOnly(item);

/** Whether a good is lost if it doesn't sell. Until the owner says, only a finished one with a recipe is. */
export function isPerishable(records, itemId) {
	const { perishable, kind } = records.get("item", itemId);
	if (!ITEM_KINDS[kind].isMade) return false;
	return perishable ?? (kind === "finished" && Boolean(records.get("recipe", itemId)));
}

/** "negative", "low" or null. An item with no low-stock level is never low. */
export function stockFlag(item, qty) {
	if (isCostOnly(item)) return null;
	if (isNegative(qty)) return "negative";
	return item.lowStockLevel !== null && compare(qty, item.lowStockLevel) <= 0 ? "low" : null;
}

/** The flagged items at a location, as `{ item, qty, flag }`. */
export const lowStock = (records, locationId) =>
	records.all("item").flatMap((item) => {
		const qty = onHand(records, item.id, locationId);
		const flag = item.archived ? null : stockFlag(item, qty);
		return flag ? [{ item, qty, flag }] : [];
	});
