/** Usual choices, what is sold out, shared groups, and the order and colours of the menu. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "../../base/days.js";
import { canBeSoldAt, choiceText, firstChoice } from "../choices.js";
import { byPosition, laidOut } from "../menuLayout.js";
import { saleLine } from "../products.js";
import { sharersOf } from "../sharedGroups.js";
import { isSoldOutAt } from "../soldOut.js";
import { openProductEditor } from "../../../dev/harness/productEditor.js";
import { createStall } from "../../../dev/harness/stall.js";

const options = [
	{ id: "half", name: "50%", price: 0, isDefault: true },
	{ id: "honey", name: "Honey", price: 1 },
];
const SUGAR = { id: "sugar", name: "Sugar", min: 1, max: 1, options };

function teaStall() {
	const stall = createStall();
	const variants = ["Small", "Large"].map((name) => ({ id: name, name, priceDelta: 0 }));
	stall.addProduct("tea", 3, {
		category: "Hot",
		variants,
		defaultVariantId: "Large",
		modifierGroups: [SUGAR],
	});
	stall.addProduct("chai", 3, { category: "Hot" });
	stall.addProduct("soda", 3, { category: "Cold" });
	stall.send("product.copyGroup", {
		productId: "tea",
		groupId: "sugar",
		toProductIds: ["chai", "soda"],
	});
	const product = (id) => stall.get("product", id);
	return {
		stall,
		product,
		here: () => ({ locationId: "main", day: stall.today() }),
		mark: (details, sent) =>
			stall.send(
				"product.soldOut",
				{ productId: "tea", locationId: "main", soldOut: true, todayOnly: true, ...details },
				sent,
			),
		edit: (id) => openProductEditor(stall, product(id)),
		honeyPrices: () =>
			["tea", "chai", "soda"].map((id) => product(id).modifierGroups[0]?.options[1].price),
	};
}

const honeyAt = (price) => (typed) => (typed.modifierGroups[0].options[1].price = price);

test("a drink starts at its usual size and options, unless they are sold out", () => {
	const { stall, product, here, mark } = teaStall();
	const usual = () =>
		choiceText(
			saleLine(
				product("tea"),
				firstChoice(product("tea"), here()),
				"main",
				stall.records().business,
			),
		);
	assert.equal(usual(), "Large, Sugar 50%");
	mark({ partId: "Large" });
	mark({ partId: "half" });
	assert.equal(usual(), "Small");
	assert.ok(isSoldOutAt(product("chai"), here(), "half"));
	assert.ok(!isSoldOutAt(product("chai"), { ...here(), locationId: "pier" }, "half"));
	assert.ok(canBeSoldAt(product("tea"), here()));
	mark({ partId: "Small" });
	assert.ok(!canBeSoldAt(product("tea"), here()));
});

test("sold out ends with the day, unless it is set to last", () => {
	const { stall, product, here, mark } = teaStall();
	const state = () => [
		isSoldOutAt(product("tea"), here()),
		isSoldOutAt(product("chai"), here()),
		isSoldOutAt(product("tea"), here(), "Large"),
	];
	mark({});
	mark({ productId: "chai", todayOnly: false });
	mark({ partId: "Large", todayOnly: false });
	assert.deepEqual(state(), [true, true, true]);
	stall.wait(DAY);
	assert.deepEqual(state(), [false, true, true]);
});

test("yesterday's mark, arriving late, leaves today's alone", () => {
	const { stall, product, here, mark } = teaStall();
	stall.wait(DAY);
	mark({});
	mark({}, { createdAt: stall.now() - DAY });
	assert.ok(isSoldOutAt(product("tea"), here()));
});

test("a shared group is edited once, even for a product that joined meanwhile", () => {
	const { stall, product, edit, honeyPrices } = teaStall();
	const save = edit("chai");
	const copyId = stall.send("product.duplicate", { productId: "tea", name: "Iced tea" });
	save(honeyAt("2"));
	assert.deepEqual(honeyPrices(), ["2", "2", "2"]);
	assert.deepEqual(product(copyId).modifierGroups, product("chai").modifierGroups);
	assert.equal(firstChoice(product(copyId)).variantId, product(copyId).variants[1].id);
});

test("two phones' changes to a shared group both stand, through different products", () => {
	const { product, edit, honeyPrices } = teaStall();
	const saveChai = edit("chai");
	edit("tea")(honeyAt("2"));
	saveChai((typed) => (typed.modifierGroups[0].name = "Sweetness"));
	assert.deepEqual(
		[honeyPrices(), product("soda").modifierGroups[0].name],
		[["2", "2", "2"], "Sweetness"],
	);
});

test("a copy that 1.0.0 changed by itself stays the product's own", () => {
	const { stall, product, edit, honeyPrices } = teaStall();
	stall.addProduct("soda", 3, {
		modifierGroups: [{ ...SUGAR, options: [options[0], { ...options[1], price: 5 }] }],
	});
	assert.deepEqual(sharersOf(stall.records(), product("tea").modifierGroups[0], "tea"), ["chai"]);
	edit("tea")(honeyAt("2"));
	assert.deepEqual(honeyPrices(), ["2", "2", "5"]);
});

test("a product can split a shared group off, or be unticked from it", () => {
	const { edit, honeyPrices } = teaStall();
	edit("soda")((typed) => {
		Object.assign(typed.modifierGroups[0], { id: "own", sharedWith: [] });
		honeyAt("4")(typed);
	});
	assert.deepEqual(honeyPrices(), ["1", "1", "4"]);
	edit("tea")((typed) => (typed.modifierGroups[0].sharedWith = []));
	assert.deepEqual(honeyPrices(), ["1", undefined, "4"]);
});

test("the menu keeps its order and colours through edits and a rename", () => {
	const { stall, edit } = teaStall();
	stall.send("menu.arrangeProducts", { productIds: ["chai", "tea", "gone"] });
	stall.send("menu.arrangeCategories", { names: ["Hot", "Cold"] });
	stall.send("menu.colourCategory", { name: "Hot", colour: "pink" });
	stall.send("product.renameCategory", { from: "Hot", to: "Warm" });
	edit("tea")((typed) => (typed.basePrice = "4"));
	const records = stall.records();
	assert.deepEqual(
		[...records.all("product")].sort(byPosition).map(({ id }) => id),
		["chai", "tea", "soda"],
	);
	const shelves = laidOut([{ name: "Cold" }, { name: "New" }, { name: "Warm" }], records.business);
	assert.deepEqual(
		shelves.map(({ name }) => name),
		["Warm", "Cold", "New"],
	);
	assert.equal(shelves[0].colour, "pink");
});
