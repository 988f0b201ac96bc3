/** The commands that change the menu, and the product editor's rules. */
import assert from "node:assert/strict";
import test from "node:test";
import { nameForCopy } from "../productNames.js";
import { basePriceAt, isOfferedAt } from "../products.js";
import { openProductEditor } from "../../../dev/harness/productEditor.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const group = (id, name, rest) => ({
	id,
	name,
	min: 0,
	max: 1,
	options: [{ id: `${id}-one`, name: "One", price: 1 }],
	...rest,
});

function teaStall(settings) {
	const stall = createStall(settings);
	for (const id of ["leaf", "sugar", "pearls"]) stall.addItem(id);
	stall.addItem("syrup", { kind: "prepared" });
	stall.setRecipe("syrup", { sugar: 1 });
	const options = [{ id: "with-pearls", name: "Pearls", price: 1, itemId: "pearls", qty: 40 }];
	stall.addProduct("tea", 3, {
		category: "Drinks",
		recipe: recipeOf({ leaf: 8 }),
		variants: [{ id: "small", name: "Small", priceDelta: -1, recipe: recipeOf({ syrup: 2 }) }],
		modifierGroups: [group("toppings", "Toppings", { options })],
	});
	return stall;
}

const edit = (stall, product, change) => openProductEditor(stall, product)(change);

const atField = (field) => ({ details: { field } });

test("prices round to the currency, and no variant sells below 0", () => {
	const stall = createStall({ currency: "JPY" });
	stall.addProduct("tea", "299,5");
	assert.equal(stall.get("product", "tea").basePrice, "300");
	const variants = [{ id: "sip", name: "Sip", priceDelta: -301 }];
	assert.throws(() => stall.addProduct("tea", 300, { variants }), atField("variants.0.priceDelta"));
});

test("a group that no choice could satisfy is refused", () => {
	const save = (rest) => () =>
		createStall().addProduct("tea", 3, { modifierGroups: [group("ice", "Ice", rest)] });
	assert.throws(save({ min: 2, max: 1 }), atField("modifierGroups.0.max"));
	assert.throws(save({ min: 2, max: 2 }), atField("modifierGroups.0.min"));
	assert.throws(save({ options: [] }), atField("modifierGroups.0.options"));
});

test("a duplicate has recipes of its own, and a name that isn't taken", () => {
	const stall = teaStall();
	const copyName = () => nameForCopy(stall.records(), stall.get("product", "tea"));
	const copy = stall.get(
		"product",
		stall.send("product.duplicate", { productId: "tea", name: copyName() }),
	);
	assert.deepEqual([copy.name, copyName()], ["tea (copy)", "tea (copy 2)"]);
	assert.equal(nameForCopy(stall.records(), { name: "x".repeat(120), category: "" }).length, 120);

	stall.addProduct("tea", 3, { recipe: recipeOf({}) });
	assert.deepEqual(
		[stall.get("recipe", "tea"), stall.get("recipe", "small")],
		[undefined, undefined],
	);
	assert.deepEqual(stall.get("recipe", copy.id).lines, [{ itemId: "leaf", qty: "8" }]);
	assert.deepEqual(stall.get("recipe", copy.variants[0].id).lines, [{ itemId: "syrup", qty: "2" }]);
});

test("a copied group replaces its namesake in place, however often it is copied", () => {
	const stall = teaStall();
	stall.addProduct("coffee", 4, {
		modifierGroups: [group("old", "toppings"), group("ice", "Ice")],
	});
	const copy = { productId: "tea", groupId: "toppings", toProductIds: ["coffee"] };
	stall.send("product.copyGroup", copy);
	stall.send("product.copyGroup", copy);
	assert.deepEqual(
		stall.get("product", "coffee").modifierGroups.map(({ name }) => name),
		["Toppings", "Ice"],
	);
	stall.sell([{ productId: "coffee", unitPrice: 5, options: [{ id: "with-pearls", price: 1 }] }]);
	assert.equal(stall.stock("pearls"), "-40");
});

test("restoring a product brings back every archived item that it is made from", () => {
	const stall = teaStall();
	stall.addItem("unused");
	const archived = () =>
		stall
			.records()
			.all("item")
			.flatMap((item) => (item.archived ? item.id : []));
	stall.send("product.archive", { productId: "tea", archived: true });
	for (const itemId of ["leaf", "pearls", "syrup", "sugar", "unused"])
		stall.send("item.archive", { itemId, archived: true });

	edit(stall, stall.get("product", "tea"), (typed) => (typed.basePrice = "4"));
	assert.equal(isOfferedAt(stall.get("product", "tea"), "main"), false);
	assert.equal(archived().length, 5);

	stall.send("product.archive", { productId: "tea", archived: false });
	assert.deepEqual(archived(), ["unused"]);
});

test("a category is renamed on archived products too, merged by name, and removed by a blank", () => {
	const stall = teaStall();
	stall.addProduct("cocoa", 3, { category: "Drinks" });
	stall.addProduct("soup", 5, { category: "Hot" });
	stall.send("product.archive", { productId: "cocoa", archived: true });
	function rename(from, to) {
		stall.send("product.renameCategory", { from, to });
		return stall
			.records()
			.all("product")
			.map(({ category }) => category);
	}
	assert.deepEqual(rename("Drinks", "DRINKS"), ["DRINKS", "DRINKS", "Hot"]);
	assert.deepEqual(rename("DRINKS", "hot"), ["Hot", "Hot", "Hot"]);
	assert.deepEqual(rename("Hot", ""), ["", "", ""]);
});

test("a location's price needs Multi-Stall, and survives edits after a downgrade", () => {
	const stall = teaStall();
	const tea = () => stall.get("product", "tea");
	const price = () => basePriceAt(tea(), "main", stall.records().business);
	const setPlan = (plan) =>
		stall.change((draft) => draft.put("business", { ...draft.business, plan }));
	const charge = (amount) =>
		edit(stall, tea(), ({ has, prices }) => {
			has.prices = true;
			prices[0].price = amount;
		});
	assert.throws(() => charge("0.5"), {
		message: "Small would sell for less than 0.",
		...atField("prices.0.price"),
	});
	assert.throws(() => charge("abc"), atField("prices.0.price"));
	charge("4,50");
	assert.equal(price(), "4.5");

	const openedEarlier = openProductEditor(stall, tea());
	setPlan("free");
	assert.equal(price(), "3");
	assert.throws(() => openedEarlier(({ prices }) => (prices[0].price = "5")), { code: "plan" });
	edit(stall, tea(), (typed) => (typed.name = "Chai"));
	setPlan("multiStall");
	assert.equal(price(), "4.5");
});

test("saving untouched changes nothing, and a switch that is off removes what was under it", () => {
	const stall = teaStall();
	const saved = () => [stall.get("product", "tea"), ...stall.records().all("recipe")];
	const before = saved();
	edit(stall, before[0], () => {});
	assert.deepEqual(saved(), before);

	edit(stall, before[0], (typed) => (typed.has = {}));
	const [tea, ...recipes] = saved();
	assert.deepEqual(
		[tea.variants, tea.modifierGroups, recipes.map(({ id }) => id)],
		[[], [], ["syrup"]],
	);
});
