/** A size whose recipe is a multiple of its product's. Its `scale` is `{ times, swaps }`. */
import { z } from "zod";
import { add, FINE_PLACES, multiply, round } from "../base/decimal.js";
import { id, listOf, positiveQuantity } from "../base/fields.js";

export const scaleSchema = z.object({
	times: positiveQuantity,
	swaps: listOf(z.object({ from: id, to: id })).default([]),
});

/** The lines with each swap's `from` item changed for its `to`. Two lines of one item become one. */
export function withSwaps(lines, swaps) {
	const quantities = new Map();
	for (const line of lines) {
		const itemId = swaps.find(({ from }) => from === line.itemId)?.to ?? line.itemId;
		quantities.set(itemId, add(quantities.get(itemId) ?? 0, line.qty));
	}
	return [...quantities].map(([itemId, qty]) => ({ itemId, qty }));
}

/** A large drink still takes one cup, so packaging and whatever is swapped keep their quantity. */
export function scaledRecipe(records, base, { times, swaps }) {
	const keepsQuantity = ({ itemId }) =>
		records.get("item", itemId)?.kind === "packaging" || swaps.some(({ from }) => from === itemId);
	const lines = base.lines.map((line) =>
		keepsQuantity(line) ? line : { ...line, qty: round(multiply(line.qty, times), FINE_PLACES) },
	);
	return { yield: base.yield, lines: withSwaps(lines, swaps) };
}
