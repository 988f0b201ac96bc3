/** The rules for bringing in menu items, past sales and scanned dishes. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { finish } from "../csv/steps.js";
import { DAY } from "../../base/days.js";
import { LEAVE_OUT, matchSales, previewItems, previewSales } from "../preview.js";
import { importProducts } from "../products.js";
import { importDay, removeImportedDay } from "../sales.js";
import { draftFaults, draftsFrom } from "../scanDrafts.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

let ids = 0;
const newId = () => `n${++ids}`;
const item = (name, price, category = "", sizes = {}) => ({
	name,
	price,
	category,
	variants: Object.entries(sizes).map(([size, full]) => ({ name: size, price: full })),
});

function openStall() {
	const stall = createStall();
	stall.addItem("leaf", { unitCost: "0.1", stock: 100 });
	stall.addProduct("water", 1, { name: "Water" });
	stall.addProduct("tea", 3, {
		name: "Milk tea",
		category: "Drinks",
		recipe: recipeOf({ leaf: 5 }),
		variants: [
			{ id: "small", name: "Small", priceDelta: 0 },
			{ id: "large", name: "Large", priceDelta: 1, recipe: recipeOf({ leaf: 8 }) },
		],
		modifierGroups: [
			{
				id: "extras",
				name: "Extras",
				min: 0,
				max: 1,
				options: [{ id: "ice", name: "Ice", price: 0 }],
			},
		],
	});
	return stall;
}

function importItems(stall, rows) {
	const { matches } = finish(previewItems(stall.records(), rows));
	stall.change((draft) => importProducts(draft, matches, { newId }));
	return matches.map(({ outcome }) => outcome);
}

const sold = (productId, qty, total, product = productId) => ({ product, productId, qty, total });
const importSales = (stall, rows, day = "2027-01-09") =>
	stall.change((draft) => importDay(draft, { locationId: "main", day }, rows, stall.today()));

test("importing an item again updates its prices, and keeps its recipes, options and ids", () => {
	const stall = openStall();
	const before = stall.get("product", "tea");
	const recipes = stall.records().all("recipe");
	const rows = [item("MILK  TEA", "3.5", "drinks", { small: "3.5", Jumbo: "6" })];
	assert.deepEqual(importItems(stall, rows), ["updated"]);
	assert.deepEqual(stall.get("product", "tea"), {
		...before,
		basePrice: "3.5",
		variants: [
			{ id: "small", name: "Small", priceDelta: "0" },
			{ id: "large", name: "Large", priceDelta: "0.5" },
			{ id: `n${ids}`, name: "Jumbo", priceDelta: "2.5" },
		],
	});
	assert.deepEqual(stall.records().all("recipe"), recipes);
	assert.deepEqual(importItems(stall, rows), ["unchanged"]);
});

test("another category is another product, and no category finds the only namesake", () => {
	const stall = openStall();
	assert.deepEqual(importItems(stall, [item("milk tea", "5")]), ["updated"]);
	const { category, basePrice, variants } = stall.get("product", "tea");
	assert.deepEqual([category, basePrice, variants[1].priceDelta], ["Drinks", "5", "1"]);

	const rows = [
		item("Milk tea", "5", "Drinks"),
		item("Milk tea", "2"),
		item("Milk tea", "4", "Ices"),
	];
	assert.deepEqual(importItems(stall, rows), ["unchanged", "added", "added"]);
	assert.deepEqual(importItems(stall, rows), ["unchanged", "unchanged", "unchanged"]);
});

test("a new item joins a category as it is spelled, and an archived one comes back", () => {
	const stall = openStall();
	stall.send("product.archive", { productId: "water", archived: true });
	const outcomes = importItems(stall, [item("Water", "1"), item("Cola", "2", "DRINKS")]);
	assert.deepEqual(outcomes, ["restored", "added"]);
	assert.equal(stall.get("product", "water").archived, false);
	assert.equal(stall.get("product", `n${ids}`).category, "Drinks");
	assert.throws(() => importItems(stall, [item("Pie", "1"), item("pie", "2")]), /listed twice/);
});

test("imported sales are summed by product, and reach neither stock, the queue nor the till", () => {
	const stall = openStall();
	importSales(stall, [sold("tea", "4", "12"), sold("tea", "6", "17.5"), sold("water", "2", "2")]);
	assert.deepEqual(stall.get("dayTotal", "main:2027-01-09").figures, {
		sales: "31.5",
		imported: "31.5",
		cost: "5",
		uncosted: "2",
		products: {
			tea: { qty: "10", sales: "29.5", cost: "5" },
			water: { qty: "2", sales: "2", uncosted: "2" },
		},
	});
	assert.equal(stall.stock("leaf"), "100");
	assert.deepEqual([...stall.records().all("order"), ...stall.records().all("tillTotal")], []);
});

test("a repeat changes nothing, a correction replaces its own product, and removal undoes all", () => {
	const stall = openStall();
	stall.sell([{ productId: "tea", unitPrice: 3 }]);
	const rungUp = stall.records().all("dayTotal");
	const rows = [sold("tea", "10", "30"), sold("water", "2", "2")];
	importSales(stall, rows);
	const once = stall.records().all("dayTotal");
	stall.send("recipe.save", { targetType: "product", targetId: "tea", ...recipeOf({ leaf: 9 }) });
	importSales(stall, rows);
	assert.equal(stall.records().all("dayTotal"), once);

	importSales(stall, [sold("tea", "5", "15")]);
	assert.equal(stall.summary().sales, "20");
	stall.change((draft) => removeImportedDay(draft, { locationId: "main", day: "2027-01-09" }));
	assert.deepEqual(stall.records().all("dayTotal"), rungUp);
});

test("matching a name to another product moves its sales", () => {
	const stall = openStall();
	importSales(stall, [sold("water", "3", "9", "MT")]);
	importSales(stall, [sold("tea", "3", "9", "mt")]);
	const { sales, products } = stall.get("dayTotal", "main:2027-01-09").figures;
	assert.deepEqual([sales, Object.keys(products)], ["9", ["tea"]]);
});

test("a day is costed as things stood then, and a future one is refused", () => {
	const stall = openStall();
	stall.wait(2 * DAY);
	stall.send("purchase.record", {
		locationId: "main",
		lines: [{ itemId: "leaf", qty: 100, total: 30 }],
	});
	for (const day of ["2027-01-09", "2027-01-11"]) importSales(stall, [sold("tea", "2", "6")], day);
	assert.deepEqual(
		[stall.summary("2027-01-09").cogs, stall.summary("2027-01-11").cogs],
		["1", "2"],
	);
	assert.throws(() => importSales(stall, [sold("tea", "1", "3")], "2027-01-12"), /future/);
});

test("a sales preview skips the future, never guesses between namesakes, and follows choices", () => {
	const stall = openStall();
	stall.addProduct("ice", 4, { name: "Milk tea", category: "Ices" });
	const rows = [
		["2027-01-07", "WATER", "2", null],
		["2027-01-08", "Pie", "4", "10"],
		["2027-01-07", "pie", "1", "2"],
		["2027-01-08", "Milk tea", "1", "3"],
		["2027-01-10", "Water", "1", "1"],
		["2027-01-08", "Bun", "1", null],
	].map(([date, product, qty, total], index) => ({ line: index + 2, date, product, qty, total }));
	const sales = finish(matchSales(stall.records(), { rows, skipped: [] }, stall.today()));
	assert.deepEqual(sales.skipped, [{ line: 6, reason: "The date 2027-01-10 is in the future." }]);
	assert.deepEqual(
		sales.unknown.map(({ name, price, isShared }) => [name, price, isShared]),
		[
			["Pie", "2.5", false],
			["Milk tea", "3", true],
			["Bun", "0", false],
		],
	);
	function figures(choices) {
		const preview = previewSales(stall.records(), sales, new Map(Object.entries(choices)), "main");
		const { total, created, leftOut } = finish(preview);
		return [total, created, leftOut];
	}
	assert.deepEqual(figures({}), ["14", 1, 2]);
	assert.deepEqual(figures({ pie: LEAVE_OUT, "milk tea": "tea" }), ["5", 0, 3]);
});

test("a scan's pages may overlap, and what is on the menu starts unticked", () => {
	const records = openStall().records();
	const page = [item("Milk Tea", 3.2, "DRINKS"), item("Water", 1, "Cold"), item("Pie", 2.499)];
	const first = draftsFrom(records, [], page, newId);
	assert.deepEqual(
		first.map(({ price, ticked }) => `${price} ${ticked}`),
		["3.2 false", "1 false", "2.5 true"],
	);
	const second = draftsFrom(records, first, [item("PIE", 2.5), item("Pie", 4)], newId);
	assert.deepEqual(
		second.map(({ price }) => price),
		["4"],
	);
	assert.deepEqual([...draftFaults([...first, ...second]).keys()], [second[0].id]);
});
