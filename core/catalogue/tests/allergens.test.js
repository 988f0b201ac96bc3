/** Allergens roll up to a product, and what isn't all checked never reads as free of them. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { Draft } from "../../records/draft.js";
import { Records } from "../../records/records.js";
import { runCommand } from "../../sync/commands.js";
import { createViewer, visibleTo } from "../../sync/visibility.js";
import { allergenChart } from "../allergenChart.js";
import { uncheckedItems } from "../allergenRollUp.js";
import { allergensInChoice, describeAllergens } from "../allergens.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const UNCHECKED = "Not all checked for allergens.";

function bakery() {
	const stall = createStall();
	stall.addItem("flour", { allergens: ["gluten"] });
	stall.addItem("nuts", { allergens: ["peanuts"] });
	stall.addItem("salt", { allergens: [] });
	stall.addItem("jam");
	stall.addItem("bag", { kind: "packaging" });
	stall.addItem("dough", { kind: "prepared" });
	stall.setRecipe("dough", { flour: 1, salt: 1 });
	const options = [
		{ id: "nutty", name: "Nuts", price: 1, itemId: "nuts", qty: 1 },
		{ id: "sauce", name: "Sauce", price: 1 },
		{ id: "warm", name: "Warm", price: 0, allergens: [] },
	];
	stall.addProduct("roll", 2, {
		recipe: recipeOf({ dough: 1, bag: 1 }),
		variants: [
			{ id: "plain", name: "Plain", priceDelta: 0 },
			{ id: "sweet", name: "Sweet", priceDelta: 0, recipe: recipeOf({ dough: 1, jam: 1 }) },
		],
		modifierGroups: [{ id: "extras", name: "Extras", min: 0, max: 3, options }],
	});
	const says = (id, variantId = null, ...optionIds) =>
		describeAllergens(allergensInChoice(stall.get("product", id), { variantId, optionIds }));
	return { stall, says };
}

test("allergens roll up through nested recipes, variants and options", () => {
	const { stall, says } = bakery();
	const doubtful = "Contains gluten. Not all checked, so there may be more.";
	assert.equal(says("roll", "plain", "warm"), "Contains gluten.");
	assert.equal(says("roll", "plain", "nutty"), "Contains gluten, peanuts.");
	assert.equal(says("roll", "plain", "sauce"), doubtful);
	assert.equal(says("roll", "sweet"), doubtful);
	assert.deepEqual(
		uncheckedItems(stall.records()).map(({ id }) => id),
		["jam"],
	);
});

test("a product says none only when everything in it is checked", () => {
	const { stall, says } = bakery();
	stall.addProduct("unknown", 1);
	stall.addProduct("bagged", 1, { recipe: recipeOf({ bag: 1 }) });
	stall.addProduct("jar", 1, { recipe: recipeOf({ jam: 1, salt: 1 }), allergens: [] });
	assert.deepEqual(
		[says("unknown"), says("bagged"), says("jar")],
		[UNCHECKED, UNCHECKED, UNCHECKED],
	);
	stall.addItem("jam", { allergens: [] });
	assert.equal(says("jar"), "None of the 14 allergens.");
});

test("a change to an ingredient or a nested recipe reaches the product", () => {
	const { stall, says } = bakery();
	stall.addItem("salt", { allergens: ["celery"] });
	assert.equal(says("roll", "plain"), "Contains celery, gluten.");
	stall.setRecipe("dough", { jam: 1 });
	assert.equal(says("roll", "plain"), UNCHECKED);
});

test("a save from a phone that doesn't know of allergens keeps them", () => {
	const { stall, says } = bakery();
	stall.addItem("flour", { name: "Bread flour" });
	assert.equal(says("roll", "plain"), "Contains gluten.");
});

test("a seller with no stock rights has the whole chart", () => {
	const { stall } = bakery();
	stall.addStaff("sam", { sales: true });
	const viewer = createViewer(stall.records(), stall.get("member", "sam"), stall.now());
	const products = [visibleTo(viewer, "product", stall.get("product", "roll"))];
	assert.deepEqual(
		allergenChart([{ name: "Bakes", products }]).flatMap(({ rows }) =>
			rows.map(({ name, contents }) => `${name}: ${contents.found} ${contents.isChecked}`),
		),
		[
			"roll (Plain): gluten true",
			"roll (Sweet): gluten false",
			"Nuts: peanuts true",
			"Sauce:  false",
			"Warm:  true",
		],
	);
});

test("marking a product sold out, on a phone with no recipes, leaves its allergens alone", () => {
	const { stall } = bakery();
	const { item: _items, recipe: _recipes, ...sellersTables } = stall.records().tables;
	const draft = new Draft(new Records(sellersTables));
	const command = stall.command("product.soldOut", {
		productId: "roll",
		locationId: "main",
		soldOut: true,
	});
	runCommand(draft, command, { memberId: "owner", now: stall.now() });
	assert.deepEqual(draft.get("product", "roll").contains, stall.get("product", "roll").contains);
});
