/** Costing a menu from files: plain costs, ingredients and recipes, and the exports that read back. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { productCost, unitCosts } from "@awning/core/catalogue/costing.js";
import { taxRateOf } from "@awning/core/catalogue/taxRates.js";
import { EXPORTS, writeExport } from "@awning/core/importing/csv/exports.js";
import { finish } from "@awning/core/importing/csv/steps.js";
import { wordsFor } from "@awning/core/language/messages.js";
import { onHand } from "@awning/core/stock/stock.js";
import { signUp } from "../../dev/harness/actors.js";
import { saleOf } from "../../dev/harness/stall.js";
import { startScratchServer } from "../../dev/server.js";
import { importFile } from "./support/importFile.js";

const server = await startScratchServer();
after(server.stop);

async function itemsOf(owner) {
	const records = await owner.records();
	const describe = ({ id, name, kind, unit }) =>
		`${name}, ${kind}: ${onHand(records, id, owner.locationId)} ${unit} at ${unitCosts(records)(id)}`;
	return records.all("item").map(describe).sort();
}

async function costsOf(owner) {
	const records = await owner.records();
	const costs = records
		.all("product")
		.flatMap((product) =>
			[{}, ...product.variants].map(({ id, name = "" }) => [
				`${product.name} ${name}`.trim(),
				productCost(records, { productId: product.id, variantId: id }),
			]),
		);
	return Object.fromEntries(costs);
}

async function exported(owner, name) {
	const records = await owner.records();
	const { kind, andKind } = EXPORTS[name];
	const list = [kind, andKind].filter(Boolean).flatMap((each) => records.all(each));
	return finish(writeExport(name, list, records));
}

const MENU = [
	"Name,Category,Variant,Price,Cost,Available for sale [Quay]",
	"Cola,Cans,,1.50,1.125,Y",
	"Juice,Cans,Small,2.00,0.60,Y",
	"Juice,Cans,Large,3.00,0.90,Y",
	"Scone,Bakes,,2.50,0.70,Y",
	"Tart,Bakes,,3.00,0.00,N",
	"Chai,Hot,Small,3.00,,Y",
	"Chai,Hot,Large,4.00,,Y",
];
const INGREDIENTS = [
	"Name,Price paid,Quantity,Unit,Stock",
	"Flour,30.00,25,kg,2.5",
	"Sugar,1.00,500g,,1 kg",
	"Milk,1.20,1,Litre,",
	"Eggs,3.00,1,dozen,2",
];
const RECIPES = [
	"Product,Size,Ingredient,Quantity,Unit,Yield",
	"Scone,,Flour,½,kg,10",
	",,Eggs,2,,",
	"Chai,,Milk,200,ml,",
	"Chai,L,Milk,0.3,l,",
	",,Syrup,20,ml,",
	"Syrup,,Sugar,500,g,800",
];

async function openBakery() {
	const owner = await signUp(server);
	for (const file of [MENU, INGREDIENTS, RECIPES]) {
		assert.deepEqual((await importFile(owner, file)).reasons, []);
	}
	return owner;
}

test("a cost sheet in rupiah gives ingredients, and no products", async () => {
	const owner = await signUp(server);
	const sheet = [
		"Belanja;;;",
		"Ingredient;Price paid;Quantity;Unit",
		"Rice;65.000;5;Kg",
		"Cheese;24.500;200;gr",
		"Limes;9.000;12;pcs",
		"Oil;36.000;2;Litre",
		"Salt;4.000;1;pinch",
	];
	const { reasons } = await importFile(owner, sheet, { currencyDigits: 0 });
	assert.deepEqual(reasons, ["“pinch” isn't a unit. Use g, kg, ml, l or pc."]);
	assert.deepEqual(await itemsOf(owner), [
		"Cheese, ingredient: 0 g at 122.5",
		"Limes, ingredient: 0 pc at 750",
		"Oil, ingredient: 0 ml at 18",
		"Rice, ingredient: 0 g at 13",
	]);
	assert.deepEqual(await costsOf(owner), {});
});

test("three files cost a menu, a recipe takes over from a plain cost, and a repeat changes nothing", async () => {
	const owner = await openBakery();
	assert.deepEqual(await costsOf(owner), {
		Cola: "1.125",
		Juice: null,
		"Juice Small": "0.6",
		"Juice Large": "0.9",
		Scone: "0.11",
		Tart: null,
		Chai: "0.24",
		"Chai Small": "0.24",
		"Chai Large": "0.385",
	});
	const { tables } = await owner.records();
	const tart = [...tables.product.values()].find(({ name }) => name === "Tart");
	assert.deepEqual(tart.availableAt, []);
	for (const file of [MENU, INGREDIENTS, RECIPES]) {
		assert.deepEqual([...new Set((await importFile(owner, file)).outcomes)], ["unchanged"]);
	}
	assert.deepEqual((await owner.records()).tables, tables);
});

test("a newer sheet changes prices, but not stock that has moved, nor mass into volume", async () => {
	const owner = await openBakery();
	const { reasons } = await importFile(owner, [
		"Ingredient,Price per kg,Stock",
		"flour,1.50,9",
		"Milk,2.00,1",
	]);
	assert.deepEqual(reasons, ["You count “Milk” in ml, and g can't be turned into that."]);
	assert.ok((await itemsOf(owner)).includes("Flour, ingredient: 2500 g at 0.0015"));
	await importFile(owner, ["name,price,cost", "Cola,1.50,0.95"]);
	assert.equal((await costsOf(owner)).Cola, "0.95");
});

test("a recipe with a bad line is left out whole, and says why", async () => {
	const owner = await openBakery();
	const before = await costsOf(owner);
	const faults = {
		"Scone,Saffron,1,g": /“Saffron” isn't one of your items/,
		"Scone,Milk,50,g": /You count “Milk” in ml/,
		"Scone,Milk,a splash,": /isn't a number.*“Scone” is left out/,
		"Scone,Milk, whole,50,ml": /Line 3 can't be read/,
	};
	const reasonsFor = async (...rows) =>
		(await importFile(owner, ["product,ingredient,quantity,unit", ...rows])).reasons.join();
	for (const [row, reason] of Object.entries(faults)) {
		assert.match(await reasonsFor("Scone,Flour,90,g", row), reason);
	}
	assert.match(await reasonsFor("Waffle,Flour,90,g"), /“Waffle” isn't on your menu/);
	assert.match(
		await reasonsFor("Scone,Icing,9,g", "Icing,Sugar,90,g"),
		/how much a batch of “Icing” makes/,
	);
	assert.deepEqual(await costsOf(owner), before);
});

test("a menu's tax comes in once the owner says whether prices include it, and reads back", async () => {
	async function taxesOf(who) {
		const records = await who.records();
		const taxes = records
			.all("product")
			.map((product) => [product.name, taxRateOf(product, records.business)]);
		return Object.fromEntries(taxes);
	}
	const owner = await signUp(server);
	const ticked = [
		'Name,Price,"Tax - ""GST"" (5%)",Tax - PST (7%)',
		"Cola,2,Y,Y",
		"Pie,4,Y,N",
		"Tart,4,Y,N",
		"Loaf,3,N,N",
	];
	await assert.rejects(importFile(owner, ticked), /Do these prices include GST \+ PST of 12%/);
	await importFile(owner, ticked, { taxIncluded: false });
	const gst = { name: "GST", percent: "5", included: false };
	const both = { name: "GST + PST", percent: "12", included: false };
	assert.deepEqual(await taxesOf(owner), { Cola: both, Pie: gst, Tart: gst, Loaf: null });
	assert.deepEqual([...new Set((await importFile(owner, ticked)).outcomes)], ["unchanged"]);

	await importFile(owner, ["name,price,tax rate", "Cola,2,0", "Pie,4,0.12", "Loaf,3,5", "Tart,4,"]);
	await importFile(owner, ["name,price,VAT", "Tart,4,0.67"]);
	assert.deepEqual(await taxesOf(owner), { Cola: null, Pie: both, Tart: gst, Loaf: gst });
	assert.equal((await owner.records()).business.taxRates.length, 2);

	const twin = await signUp(server);
	await importFile(twin, await exported(owner, "menu"), { taxIncluded: false });
	assert.deepEqual(await taxesOf(twin), await taxesOf(owner));
});

test("every export that has an import reads back to the same figures, here and in a new business", async () => {
	const owner = await openBakery();
	const chai = (await owner.records()).all("product").find(({ name }) => name === "Chai");
	const names = ["ingredients", "menu", "recipes"];
	const twin = await signUp(server);
	for (const name of names) await importFile(twin, await exported(owner, name));
	assert.deepEqual(await itemsOf(twin), await itemsOf(owner));
	assert.deepEqual(await costsOf(twin), await costsOf(owner));

	await owner.send(
		"order.sell",
		saleOf(owner.locationId, [
			{ productId: chai.id, variantId: chai.variants[1].id, qty: 2, unitPrice: 4 },
		]),
	);
	await importFile(twin, await exported(owner, "sales"));
	const lines = async (who, name) => (await exported(who, name)).split("\r\n").sort();
	for (const name of ["sales", "menu", "recipes"]) {
		assert.deepEqual(await lines(twin, name), await lines(owner, name));
	}
	for (const name of [...names, "stock"]) {
		const { outcomes, reasons } = await importFile(owner, await exported(owner, name));
		assert.deepEqual([name, ...new Set(outcomes), ...reasons], [name, "unchanged"]);
	}
});

test("by-weight, open-price and allergen columns come in, and read back from the export", async () => {
	const file = [
		"Name,Sold by weight,Cost,Price,Allergens",
		'Fudge,Y,12.00,40.00,"Dairy, nuts"',
		"Party cake,N,0.00,variable,",
		"Water,N,0.20,1.00,None",
		"Pavlova,N,,5.00,Egg and kiwi",
	];
	async function menuOf(owner) {
		const describe = ({ id, name, weightUnit, asksPrice, contains }) => [
			name,
			[weightUnit, asksPrice, contains?.[id]],
		];
		return Object.fromEntries((await owner.records()).all("product").map(describe));
	}
	const expected = {
		Fudge: ["kg", false, { found: ["milk", "peanuts", "treeNuts"], isChecked: true }],
		"Party cake": [null, true, undefined],
		Water: [null, false, { found: [], isChecked: true }],
		Pavlova: [null, false, undefined],
	};
	const owner = await signUp(server);
	assert.deepEqual((await importFile(owner, file)).reasons, [
		"The allergens of “Pavlova” are left unchecked, as “kiwi” isn't one of the 14.",
	]);
	assert.deepEqual(await menuOf(owner), expected);
	assert.equal((await itemsOf(owner))[0], "Fudge, finished: 0 kg at 12");

	const menu = await exported(owner, "menu");
	assert.deepEqual(new Set((await importFile(owner, menu)).outcomes), new Set(["unchanged"]));
	const other = await signUp(server);
	await importFile(other, menu);
	assert.deepEqual([await menuOf(other), await costsOf(other)], [expected, await costsOf(owner)]);
});

test("a recipes file takes cups, spoons and fractions, and says when a cup has no weight", async () => {
	const owner = await signUp(server);
	const addItem = (name, unit, cupGrams) =>
		owner.send("item.save", { id: name, name, kind: "ingredient", unit, cupGrams });
	await addItem("Flour", "g", 120);
	await addItem("Sugar", "g");
	await addItem("Milk", "ml");
	await addItem("Vanilla", "ml");
	for (const name of ["Pancake", "Fudge"])
		await owner.send("product.save", { id: name, name, basePrice: 3 });
	const file = [
		"product,ingredient,quantity,unit",
		"Pancake,Flour,1½ cups,",
		"Pancake,Milk,2 1/3,Tablespoons",
		"Pancake,Vanilla,¾,tsp.",
		"Fudge,Sugar,1,cup",
	].join("\n");
	const { reasons } = await importFile(owner, file);
	const { lines } = (await owner.records()).get("recipe", "Pancake");
	assert.deepEqual(
		lines.map(({ qty }) => qty),
		["180", "35", "3.75"],
	);
	assert.match(reasons[0], /Fudge.*what a cup of it weighs/);
});

test("a recipe takes dozens and ons, and a refusal of one can be put in any language", async () => {
	const owner = await signUp(server);
	await owner.send("item.save", { id: "gula", name: "Gula", kind: "ingredient", unit: "g" });
	await importFile(owner, ["Menu,Harga", "Klepon,2000"]);
	const { matches } = await importFile(owner, [
		"Menu,Bahan,Jumlah,Hasil",
		"Klepon,Gula,3 ons,2 lusin kue",
	]);
	const [{ row, recipe }] = matches;
	assert.deepEqual([recipe.yield, recipe.lines[0].qty], ["24", "300"]);

	const rows = [{ ...row, product: "Onde" }];
	const refusal = await owner.http.post("/imports/recipes", { rows }).catch((error) => error);
	assert.equal(
		wordsFor({ language: "id" }).say(refusal.phrase),
		"Resep “Onde” dilewati. “Onde” tidak ada di menu. Tambah atau impor dulu.",
	);
});
