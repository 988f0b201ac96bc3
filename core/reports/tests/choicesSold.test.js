/** Sales by variant, and add-ons. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { saleLine } from "../../catalogue/products.js";
import { importDay } from "../../importing/sales.js";
import { addOnsSold, salesBySize } from "../breakdowns.js";
import { createStall } from "../../../dev/harness/stall.js";

const choicesOf = (id) => ({
	variants: [
		{ id: `${id}-s`, name: "Small", priceDelta: 0 },
		{ id: `${id}-l`, name: "Large", priceDelta: 2 },
	],
	modifierGroups: [
		{
			id: `${id}-extras`,
			name: "Extras",
			min: 0,
			max: 1,
			options: [{ id: `${id}-pearls`, name: "Pearls", price: 1 }],
		},
		{
			id: `${id}-sugar`,
			name: "Sugar",
			min: 1,
			max: 1,
			options: [{ id: `${id}-half`, name: "50%", price: 0 }],
		},
	],
});

/** Three large teas with pearls for 21, a small one for 4, a small taro with pearls for 5, and a bun for 10. */
function teaStall() {
	const stall = createStall();
	for (const id of ["tea", "taro"]) stall.addProduct(id, 4, choicesOf(id));
	stall.addProduct("bun", 10);
	function drink(id, size, options, qty) {
		const choice = {
			variantId: `${id}-${size}`,
			optionIds: options.map((name) => `${id}-${name}`),
			qty,
		};
		return saleLine(stall.get("product", id), choice, "main", stall.records().business);
	}
	stall.sell([
		drink("tea", "l", ["pearls", "half"], 3),
		drink("tea", "s", ["half"], 1),
		drink("taro", "s", ["pearls", "half"], 1),
		{ productId: "bun", unitPrice: 10 },
	]);
	return stall;
}

const breakDown = (breakdown, stall) => breakdown(stall.records(), stall.records().all("dayTotal"));

test("sizes and what has no size add up to the period's sales", () => {
	const { rows, uncovered } = breakDown(salesBySize, teaStall());
	assert.deepEqual(
		rows.map(({ name, size, qty, sales }) => [name, size, qty, sales]),
		[
			["tea", "Large", "3", "21"],
			["taro", "Small", "1", "5"],
			["tea", "Small", "1", "4"],
		],
	);
	assert.deepEqual(uncovered, { sales: "10", share: "25" });
});

test("an add-on is counted across products, and imported sales are said to be left out", () => {
	const stall = teaStall();
	const pearls = { id: "Extras · Pearls", name: "Extras · Pearls", qty: "4" };
	assert.deepEqual(breakDown(addOnsSold, stall), {
		rows: [pearls],
		uncovered: null,
		removedQty: "0",
	});
	const place = { locationId: "main", day: "2027-01-08" };
	const row = { date: place.day, product: "tea", productId: "tea", qty: "2", total: "10" };
	stall.change((draft) => importDay(draft, place, [row], stall.today()));
	assert.deepEqual(breakDown(addOnsSold, stall), {
		rows: [pearls],
		uncovered: { sales: "10", share: "20" },
		removedQty: "0",
	});
	assert.deepEqual(breakDown(salesBySize, stall).uncovered, { sales: "20", share: "40" });
});

test("a size or add-on that has left the menu keeps its figures", () => {
	const stall = teaStall();
	stall.addProduct("taro", 4, { variants: [], modifierGroups: [] });
	const { size, sales } = breakDown(salesBySize, stall).rows[1];
	assert.deepEqual([size, sales], ["Removed variant", "5"]);
	const { rows, removedQty } = breakDown(addOnsSold, stall);
	assert.deepEqual([rows.map(({ qty }) => qty), removedQty], [["3"], "2"]);
});
