/** The cart's choice of deals, held against trying every way. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createRandom } from "../../../dev/demo/random.js";
import { bestDeals } from "../bestDeals.js";

const total = (rows, figureOf) => rows.reduce((count, row) => count + figureOf(row), 0);
const many = (length, make) => Array.from({ length }, (_, index) => make(index));

/** Fills one deal at a time, unit by unit, in every way that there is. */
function mostSavedByBruteForce(lines, deals) {
	const known = new Map();
	function afterFilling([slot, ...slots], left) {
		if (!slot) return bestWith(left);
		return Math.max(
			...lines.map(({ productId, price }, index) =>
				left[index] > 0 && slot.includes(productId)
					? price + afterFilling(slots, left.with(index, left[index] - 1))
					: -Infinity,
			),
		);
	}
	function bestWith(left) {
		const key = left.join();
		if (!known.has(key)) {
			const savings = deals.map(({ parts, price }) => {
				const slots = parts.flatMap(({ qty, productIds }) => many(qty, () => productIds));
				return afterFilling(slots, left) - price;
			});
			known.set(key, Math.max(0, ...savings));
		}
		return known.get(key);
	}
	return bestWith(lines.map(({ qty }) => qty));
}

/** By Hall's theorem, units fill the parts if every set of parts has enough that fit one of them. */
function assertFilled({ deal: { parts }, times, takes }) {
	const units = (rows) => total(rows, ({ qty }) => qty);
	assert.equal(units(takes), units(parts) * times);
	for (let set = 1; set < 2 ** parts.length; set++) {
		const some = parts.filter((_, index) => set & (1 << index));
		const fits = ({ line }) => some.some(({ productIds }) => productIds.includes(line.productId));
		assert.ok(units(takes.filter(fits)) >= units(some) * times);
	}
}

/** What the chosen deals save, once they are checked to be whole and to use no unit twice. */
function savedOn(lines, deals) {
	const chosen = bestDeals(lines, deals);
	chosen.forEach(assertFilled);
	const takes = chosen.flatMap((applied) => applied.takes);
	for (const line of lines) {
		assert.ok(total(takes, (take) => (take.line === line ? take.qty : 0)) <= line.qty);
	}
	const paid = total(chosen, ({ deal, times }) => deal.price * times);
	return total(takes, ({ line, qty }) => line.price * qty) - paid;
}

function randomCase({ between, chance }, { products, lines, mostQty, deals, coin = 1 }) {
	const ids = many(products, String);
	const part = () => ({ qty: between(1, 2), productIds: ids.filter(() => chance(0.5)) });
	return [
		many(lines, () => ({
			productId: ids[between(0, products - 1)],
			price: between(100, 900) * coin,
			qty: between(1, mostQty),
		})),
		many(deals, () => {
			const parts = many(between(1, 3), part);
			return { parts, price: total(parts, ({ qty }) => qty) * between(250, 550) * coin };
		}),
	];
}

test("no other choice of deals saves more, in cents or in rupiah", () => {
	const random = createRandom(22);
	let withSavings = 0;
	for (let round = 0; round < 1500; round++) {
		const [lines, deals] = randomCase(random, {
			products: 4,
			lines: random.between(2, 5),
			mostQty: 3,
			deals: random.between(1, 5),
			coin: round % 3 === 0 ? 1237 : 1,
		});
		const saved = savedOn(lines, deals);
		assert.equal(saved, mostSavedByBruteForce(lines, deals), JSON.stringify({ lines, deals }));
		if (saved > 0) withSavings += 1;
	}
	assert.ok(withSavings > 900);
});

test("two small deals are taken over the one that saves the most", () => {
	const lines = [..."abcd"].map((productId) => ({ productId, price: 10, qty: 1 }));
	const pair = (ids, price) => ({ price, parts: [{ qty: 2, productIds: [...ids] }] });
	assert.equal(savedOn(lines, [pair("bc", 15), pair("ab", 17), pair("cd", 17)]), 6);
});

test("the largest quantity is solved exactly", () => {
	const pack = (qty, price) => ({ price, parts: [{ qty, productIds: ["bun"] }] });
	// 333,333,332 threes and two pairs beat one more three and a single.
	const lines = [{ productId: "bun", price: 100, qty: 1e9 }];
	assert.equal(savedOn(lines, [pack(3, 250), pack(2, 170)]), 333_333_332 * 50 + 60);
});

test("the longest cart under the most deals gets whole deals, and no less than any one saves", () => {
	const sizes = { products: 60, lines: 200, mostQty: 50, deals: 50 };
	const [lines, deals] = randomCase(createRandom(7), sizes);
	const saved = savedOn(lines, deals);
	assert.ok(saved > 0);
	for (const deal of deals) assert.ok(saved >= savedOn(lines, [deal]));
});
