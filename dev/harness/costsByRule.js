/**
 * Unit costs worked out again from the whole ledger, in the order of time. It shares no arithmetic
 * with the commands, so that the two can check each other.
 */
import createBig from "big.js";

const Exact = createBig();
Exact.DP = 12;

/** In one moment, stock moves, then costs are typed, then purchases come in, then it is counted. */
const RANKS = { movement: 0, typed: 1, purchase: 2, count: 3 };

const inOrder = (a, b) => a.at - b.at || RANKS[a.step] - RANKS[b.step] || (a.id < b.id ? -1 : 1);

function stepsOf(itemId, { costChange, purchase, stockEntry }) {
	const moved = stockEntry
		.filter(({ type, lines }) => type !== "purchase" && itemId in lines)
		.map(({ id, type, at, lines }) => ({
			id,
			at,
			step: ["count", "firstCount"].includes(type) ? "count" : "movement",
			qty: lines[itemId],
		}));
	const typed = costChange
		.filter((change) => change.itemId === itemId && !change.bought)
		.map(({ id, at, unitCost }) => ({ id, at, step: "typed", qty: 0, unitCost }));
	const bought = purchase.flatMap(({ id, at, undone, lines }) => {
		const own = lines.filter((line) => line.itemId === itemId);
		const sumOf = (key) => own.reduce((total, line) => total.plus(line[key]), Exact(0));
		if (undone || own.length === 0) return [];
		return { id, at, step: "purchase", qty: sumOf("qty"), total: sumOf("total") };
	});
	return [...moved, ...typed, ...bought].sort(inOrder);
}

/** From lists of a business's records by kind, a function from an item's id to its bought cost. */
export const costsByRule = (stored) => (itemId) => {
	let onHand = Exact(0);
	let cost = null;
	for (const { step, qty, total, unitCost } of stepsOf(itemId, stored)) {
		if (step === "typed") cost = unitCost;
		if (step === "purchase") {
			const held = cost === null || onHand.lt(0) ? Exact(0) : onHand.round(6);
			cost = held
				.times(cost ?? 0)
				.plus(total)
				.div(held.plus(qty))
				.toFixed();
		}
		onHand = onHand.plus(qty);
	}
	return cost;
};
