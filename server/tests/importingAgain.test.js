/** Importing again never surprises: sales, menus, and a menu that is scanned twice. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { LEAVE_OUT } from "@awning/core/importing/preview.js";
import { readStored } from "../../dev/harness/readStored.js";
import { recipeOf } from "../../dev/harness/stall.js";
import { startScratchServer } from "../../dev/server.js";
import { importFile } from "./support/importFile.js";
import { openTeaStall } from "./support/teaStall.js";

const server = await startScratchServer();
after(server.stop);

const DAY = "2026-06-24";
const salesFile = (columns, ...rows) => [`date,${columns}`, ...rows.map((row) => `${DAY},${row}`)];
const plain = (...rows) => salesFile("product,qty,total", ...rows);

async function openCafe() {
	const owner = await openTeaStall(server);
	await owner.send("item.save", {
		id: "milk",
		name: "Milk",
		kind: "ingredient",
		unit: "ml",
		unitCost: "0.002",
	});
	await owner.send("product.save", {
		id: "latte",
		name: "Latte",
		category: "Coffee",
		basePrice: 3,
		recipe: recipeOf({ milk: 200 }),
		variants: [
			{ id: "small", name: "Small", priceDelta: 0 },
			{ id: "large", name: "Large", priceDelta: 1, recipe: recipeOf({ milk: 300 }) },
		],
	});
	owner.figures = async (day = DAY) =>
		(await readStored(server, owner.account.businessId)).dayTotal.find((total) => total.day === day)
			.figures;
	return owner;
}

test("only the same name replaces a figure, and matching it again or leaving it out moves only it", async () => {
	const owner = await openCafe();
	const changes = async (file, choices) => (await importFile(owner, file, { choices })).changes;
	assert.deepEqual(await changes(plain("Flat S,10,30"), { "flat s": "latte" }), ["0 to 30"]);
	assert.deepEqual(await changes(plain("Flat L,2,8"), { "flat l": "latte" }), ["30 to 38"]);
	assert.equal((await owner.figures()).sales, "38");

	const both = plain("Flat S,10,30", "Flat L,2,8");
	await changes(both, { "flat s": "latte", "flat l": "latte" });
	assert.deepEqual(await changes(plain("Flat L,2,8"), { "flat l": "tea" }), ["38 to 38"]);
	const { products } = await owner.figures();
	assert.deepEqual([products.latte.sales, products.tea.sales], ["30", "8"]);

	assert.deepEqual(await changes(both, { "flat s": "latte", "flat l": LEAVE_OUT }), ["38 to 30"]);
	assert.deepEqual(Object.keys((await owner.figures()).products), ["latte"]);
	assert.equal((await owner.records()).all("product").length, 2);
});

test("a size is costed by its own recipe, whether it has a column or ends the name", async () => {
	const owner = await openCafe();
	const sized = (...rows) => salesFile("item,price point name,qty,net sales", ...rows);
	const first = await importFile(owner, sized("Latte,Large,10,40", "Latte (Voided),Large,1,0"));
	assert.deepEqual([first.unknown, (await owner.figures()).cost], [[], "6"]);
	assert.deepEqual((await importFile(owner, sized("Latte,Small,1,3"))).changes, ["40 to 43"]);
	assert.deepEqual((await importFile(owner, plain("Latte,11,43"))).changes, ["43 to 43"]);
	assert.deepEqual((await importFile(owner, plain("Latte (L),1,4"))).unknown, []);
	assert.equal((await owner.figures()).cost, "5");
	const odd = await importFile(owner, sized("Latte,Bucket,1,9"));
	assert.deepEqual(
		odd.unknown.map(({ name }) => name),
		["Latte · Bucket"],
	);
});

test("refunds are netted on their own day, which may end below zero", async () => {
	const owner = await openCafe();
	await importFile(owner, [...plain("Latte,3,9", "Latte,-1,-3"), "2026-06-25,Latte,-1,-3"]);
	assert.deepEqual((await owner.figures()).products.latte, { qty: "2", sales: "6", cost: "0.8" });
	assert.deepEqual((await owner.figures("2026-06-25")).products.latte, {
		qty: "-1",
		sales: "-3",
		cost: "-0.4",
	});
});

test("a category tells apart two products of one name, and a renamed one doubles nothing", async () => {
	const owner = await openCafe();
	const file = (...rows) => salesFile("item,category,qty,total", ...rows);
	await importFile(owner, file("Latte,Coffee,2,6", "Latte,Ices,1,5", "Tea,Hot,1,3"));
	const again = await importFile(owner, file("Latte,Ices,2,10", "Tea,Hot drinks,1,3"));
	assert.deepEqual([again.unknown, again.changes], [[], ["14 to 19"]]);
	const ice = (await owner.records()).all("product").find(({ category }) => category === "Ices");
	const { products } = await owner.figures();
	assert.deepEqual([products.latte.sales, products[ice.id].sales], ["6", "10"]);
});

test("a day that 1.0.0 imported is replaced by the same file, less the cancelled row that it counted", async () => {
	const owner = await openCafe();
	await importFile(owner, plain("Latte,12,38", "Tea,1,3"));
	const { cost } = (await owner.figures()).products.tea;
	const lines = {
		latte: { names: ["flat l", "flat s"], qty: "12", paid: "38", cost: "4.8", costed: true },
		tea: { names: ["tea"], qty: "1", paid: "3", cost, costed: true },
	};
	await server.context.pool.query("UPDATE imported_days SET lines = $1 WHERE business_id = $2", [
		lines,
		owner.account.businessId,
	]);
	const choices = { "flat s": "latte", "flat l": "latte" };
	await assert.rejects(
		importFile(owner, plain("Flat L,2,8"), { choices }),
		/imported as one figure/,
	);

	const file = salesFile(
		"item,category,qty,total,status",
		"Flat S,Hot,10,30,Closed",
		"Flat L,Hot,2,8,Closed",
		"Tea,Hot,1,3,Cancelled",
	);
	assert.deepEqual((await importFile(owner, file, { choices })).changes, ["41 to 38"]);
	assert.deepEqual((await owner.figures()).products, {
		latte: { qty: "12", sales: "38", cost: "4.8" },
	});
});

test("a menu file finds its products after their category is renamed", async () => {
	const owner = await openCafe();
	const menu = (category, ...prices) => [
		"name,price,category",
		...["Mango", "Lime"].map((name, index) => `${name},${prices[index]},${category}`),
	];
	const outcomes = async (...file) => (await importFile(owner, ...file)).outcomes;
	await outcomes(menu("Shakes", 4, 5));
	await owner.send("product.renameCategory", { from: "Shakes", to: "Smoothies" });
	assert.deepEqual(await outcomes(menu("Shakes", 4, 5)), ["unchanged", "unchanged"]);
	assert.deepEqual(await outcomes(menu("Shakes", 4, 6)), ["unchanged", "updated"]);
	assert.deepEqual(await outcomes(menu("Shakes", 7, 8), { namesakes: "same" }), [
		"updated",
		"updated",
	]);
	assert.deepEqual(await outcomes(menu("Sorbets", 2, 2)), ["added", "added"]);
	assert.deepEqual(await outcomes(menu("Shakes", 7, 8)), ["unchanged", "unchanged"]);
	assert.deepEqual(await outcomes(menu("Lollies", 2, 2), { namesakes: "apart" }), [
		"added",
		"added",
	]);
	const categories = (await owner.records()).all("product").map(({ category }) => category);
	assert.deepEqual([categories.length, categories.includes("Shakes")], [8, false]);
});

test("scanning a menu again finds its sizes, however they are called", async () => {
	const owner = await openCafe();
	async function sizesAfter(scanned) {
		const variants = Object.entries(scanned).map(([name, price]) => ({ name, price }));
		const rows = [{ name: "Latte", category: "Coffee", price: variants[0].price, variants }];
		await owner.http.post("/imports/items", { rows, namesakes: "apart" });
		const { basePrice, variants: stored } = (await owner.records()).get("product", "latte");
		return stored.map(
			({ name, priceDelta }) => `${name} ${Number(basePrice) + Number(priceDelta)}`,
		);
	}
	assert.deepEqual(await sizesAfter({ "8 oz": 3, "12 oz": 4 }), ["Small 3", "Large 4"]);
	assert.deepEqual(await sizesAfter({ "Size 1": 4, "Size 2": 5 }), ["Small 4", "Large 5"]);
	assert.deepEqual(await sizesAfter({ S: 4.5, M: 5, L: 6 }), ["Small 4.5", "Large 6", "M 5"]);
});
