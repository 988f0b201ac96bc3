/** Editing a product, on one phone or on two at once. */
import assert from "node:assert/strict";
import test from "node:test";
import { openProductEditor } from "../../../dev/harness/productEditor.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";
import { setPlan } from "../../team/team.js";
import { variantsOf } from "../choices.js";
import { NO_RECIPE } from "../recipeDraft.js";

const size = (id, priceDelta = "1") => ({ id, name: id, priceDelta, recipe: NO_RECIPE });
const option = (id) => ({ id, name: id, price: 1 });

function teaStall() {
	const stall = createStall();
	stall.addLocation("pier");
	for (const id of ["leaf", "sugar"]) stall.addItem(id);
	stall.addProduct("tea", 3, {
		recipe: recipeOf({ leaf: 8 }),
		variants: [size("small", "0"), size("large")],
		modifierGroups: [
			{ id: "extras", name: "Extras", min: 0, max: 2, options: [option("ice"), option("mint")] },
		],
	});
	return stall;
}

const editorOn = (stall) => openProductEditor(stall, stall.get("product", "tea"));

/** Two editors open together and are saved in turn. Yields the stall for each order of arrival. */
function* afterBoth(typeEarlier, typeLater) {
	for (const isLaterFirst of [false, true]) {
		const stall = teaStall();
		const saves = [typeEarlier, typeLater].map((type) => {
			const save = editorOn(stall);
			const createdAt = stall.wait(1000);
			return () => save(type, { createdAt });
		});
		for (const save of isLaterFirst ? saves.reverse() : saves) save();
		yield { stall, tea: stall.get("product", "tea") };
	}
}

const idsOf = (parts) => parts.map(({ id }) => id);

test("a rename keeps the price, size, recipe and location price from another phone", () => {
	const rename = (typed) => (typed.name = "Chai");
	function reprice(typed) {
		typed.basePrice = "4";
		typed.variants.push(size("huge"));
		typed.recipe = recipeOf({ leaf: "9" });
		typed.has.prices = true;
		typed.prices[1].price = "5";
	}
	for (const { stall, tea } of [...afterBoth(rename, reprice), ...afterBoth(reprice, rename)]) {
		assert.deepEqual([tea.name, tea.basePrice], ["Chai", "4"]);
		assert.deepEqual(idsOf(tea.variants), ["small", "large", "huge"]);
		assert.deepEqual(tea.locationPrices, [{ locationId: "pier", price: "5" }]);
		assert.equal(stall.get("recipe", "tea").lines[0].qty, "9");
	}
});

test("the later price stands, and a size's name and price change apart", () => {
	function earlier(typed) {
		typed.basePrice = "4";
		typed.variants[1].name = "Big";
	}
	function later(typed) {
		typed.basePrice = "5";
		typed.variants[1].priceDelta = "2";
	}
	for (const { tea } of afterBoth(earlier, later)) {
		assert.equal(tea.basePrice, "5");
		assert.deepEqual(tea.variants[1], { id: "large", name: "Big", priceDelta: "2" });
	}
});

test("two recipes are never mixed, as each is for its own yield", () => {
	const doubled = (typed) => (typed.recipe = recipeOf({ leaf: "16" }, "2"));
	const sweetened = (typed) => typed.recipe.lines.push({ itemId: "sugar", qty: "5" });
	for (const { stall } of afterBoth(doubled, sweetened)) {
		const { yield: batch, lines } = stall.get("recipe", "tea");
		assert.deepEqual({ yield: batch, lines }, recipeOf({ leaf: "8", sugar: "5" }, "1"));
	}
});

test("a removed size doesn't come back when another phone changes it", () => {
	const remove = (typed) => typed.variants.pop();
	const reprice = (typed) => (typed.variants[1].priceDelta = "2");
	for (const { tea } of afterBoth(remove, reprice))
		assert.deepEqual(idsOf(tea.variants), ["small"]);
});

test("a group never asks for more choices than it has left", () => {
	const needTwo = (typed) => (typed.modifierGroups[0].min = 2);
	const dropMint = (typed) => typed.modifierGroups[0].options.pop();
	for (const { tea } of afterBoth(needTwo, dropMint)) {
		const [{ min, options }] = tea.modifierGroups;
		assert.deepEqual([min, idsOf(options)], [1, ["ice"]]);
	}
});

const namesOnSale = (stall) => variantsOf(stall.get("product", "tea")).map(({ name }) => name);

test("removing one of two sizes leaves only the other on sale, through later saves too", () => {
	const stall = teaStall();
	editorOn(stall)((typed) => typed.variants.shift());
	assert.deepEqual(namesOnSale(stall), ["large"]);
	editorOn(stall)((typed) => (typed.variants[0] = size("large", "2")));
	stall.addProduct("tea", 4, { variants: [size("large")] });
	assert.deepEqual(namesOnSale(stall), ["large"]);
});

test("an imported lone size is sold beside Standard until that is switched off", () => {
	const stall = createStall();
	stall.addProduct("tea", 3, { variants: [size("large")] });
	editorOn(stall)((typed) => (typed.name = "Chai"));
	assert.deepEqual(namesOnSale(stall), ["Standard", "large"]);
	editorOn(stall)((typed) => (typed.has.plain = false));
	assert.deepEqual(namesOnSale(stall), ["large"]);
});

test("a location price that the plan hides blocks no save, and is kept", () => {
	const stall = teaStall();
	stall.send("product.price", { productId: "tea", locationId: "pier", price: 1 });
	const cheapen = (typed) => (typed.variants[0].priceDelta = "-2");
	assert.throws(() => editorOn(stall)(cheapen), { details: { field: "prices.1.price" } });
	stall.change((draft) => setPlan(draft, "free", stall.now()));
	editorOn(stall)(cheapen);
	const { variants, locationPrices } = stall.get("product", "tea");
	assert.equal(variants[0].priceDelta, "-2");
	assert.deepEqual(locationPrices, [{ locationId: "pier", price: "1" }]);
});
