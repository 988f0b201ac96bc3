/** An event's plan: quantities, the mix, batches, materials, and saving it. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { choicesOf, forecastEvent, isOutdated, planEvent, planToSave } from "../eventPlan.js";
import { addEvent, sellOn, TODAY } from "../../../dev/harness/markets.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

function planOf(stall, choices, moreTotals = []) {
	const event = stall.get("event", "fair") ?? addEvent(stall, "fair");
	const records = stall.records();
	const forecast = forecastEvent(
		records,
		event,
		[...records.all("dayTotal"), ...moreTotals],
		TODAY,
	);
	return planEvent(records, event, { ...forecast, planBy: "estimate" }, choices);
}

const column = (rows, key) =>
	Object.fromEntries(rows.map((row) => [(row.item ?? row.product).id, row[key]]));

function teaStall(settings) {
	const stall = createStall(settings);
	stall.addItem("leaf", { stock: 460 });
	stall.addItem("pearls");
	const options = [{ id: "boba", name: "Pearls", price: 1, itemId: "pearls", qty: 40 }];
	stall.addProduct("tea", 3, {
		recipe: recipeOf({ leaf: 8 }),
		variants: [
			{ id: "small", name: "Small", priceDelta: 0 },
			{ id: "large", name: "Large", priceDelta: 1, recipe: recipeOf({ leaf: 12 }) },
		],
		modifierGroups: [{ id: "extras", name: "Extras", min: 0, max: 1, options }],
	});
	return stall;
}

function sellMix(stall) {
	sellOn(stall, "2027-01-02", { variantId: "small", qty: 30 });
	sellOn(stall, "2027-01-03", { variantId: "large", qty: 10, options: [{ id: "boba", price: 1 }] });
}

test("variants and options count in the mix in which they sold", () => {
	const stall = teaStall();
	sellMix(stall);
	const { materials } = planOf(stall);
	assert.deepEqual(column(materials, "need"), { leaf: "360", pearls: "400" });
	assert.deepEqual(column(materials, "short"), { leaf: "260", pearls: "400" });
	const doubled = planOf(stall, { overrides: { tea: "80" } });
	assert.deepEqual(column(doubled.materials, "need"), { leaf: "720", pearls: "800" });
});

test("imported sales raise the estimate without thinning the mix", () => {
	const stall = teaStall();
	sellMix(stall);
	const imported = {
		locationId: "main",
		day: "2026-12-27",
		figures: { products: { tea: { qty: "80" } } },
	};
	assert.deepEqual(column(planOf(stall, {}, [imported]).materials, "need"), {
		leaf: "720",
		pearls: "800",
	});
});

test("with no sales the owner's quantities are the plan, shared evenly among variants", () => {
	const stall = teaStall();
	assert.deepEqual(planOf(stall).materials, []);
	assert.deepEqual(column(planOf(stall, { overrides: { tea: "10" } }).materials, "need"), {
		leaf: "100",
	});
});

test("the buffer rounds up to whole products, and leaves an override alone", () => {
	const stall = teaStall();
	stall.addProduct("bun", 2);
	sellMix(stall);
	const { products } = planOf(stall, { bufferPercent: "11", overrides: { bun: "7" } });
	assert.deepEqual(column(products, "qty"), { tea: "45", bun: "7" });
	assert.deepEqual(column(products, "costed"), { tea: true, bun: false });
});

test("what is archived or not offered at the location is left out", () => {
	const stall = teaStall();
	stall.addLocation("pier");
	stall.addProduct("bun", 2, { availableAt: ["pier"] });
	sellMix(stall);
	stall.send("product.archive", { productId: "tea", archived: true });
	assert.deepEqual(planOf(stall).products, []);
});

test("made stock is netted off, and the rest rounds up to batches before it explodes", () => {
	const stall = createStall();
	stall.addItem("flour", { stock: 1500 });
	stall.addItem("roll", { kind: "finished", stock: 40 });
	stall.addItem("cookie", { kind: "finished", stock: 4 });
	stall.setRecipe("roll", { flour: 2000 }, 50);
	stall.addProduct("hotRoll", 2, { itemId: "roll" });
	stall.addProduct("sweet", 2, { itemId: "cookie" });
	const plan = planOf(stall, { overrides: { hotRoll: "100", sweet: "10" } });
	assert.deepEqual(
		plan.batches.map(({ need, stock, short, count, makes }) => [need, stock, short, count, makes]),
		[["100", "40", "60", "2", "100"]],
	);
	assert.deepEqual(column(plan.materials, "short"), { flour: "2500", cookie: "6" });
	assert.deepEqual(planOf(stall, { overrides: { hotRoll: "40" } }).materials, []);
});

test("a nested item is netted and rounded once, after all its parents", () => {
	const stall = createStall();
	stall.addItem("chili");
	stall.addItem("sauce", { kind: "prepared", stock: 2 });
	stall.setRecipe("sauce", { chili: 100 }, 10);
	for (const id of ["pork", "tofu"]) {
		stall.addItem(id, { kind: "prepared" });
		stall.setRecipe(id, { sauce: 4 }, 5);
	}
	stall.addProduct("plate", 9, { recipe: recipeOf({ pork: 1, sauce: 1, tofu: 1 }) });
	const plan = planOf(stall, { overrides: { plate: "4" } });
	assert.deepEqual(column(plan.batches, "need"), { pork: "4", tofu: "4", sauce: "12" });
	assert.deepEqual(column(plan.batches, "count"), { pork: "1", tofu: "1", sauce: "1" });
	assert.deepEqual(column(plan.materials, "need"), { chili: "100" });
});

test("thirds that add up to a whole batch don't call for another", () => {
	const stall = createStall();
	stall.addItem("egg");
	stall.addItem("cake", { kind: "prepared" });
	stall.setRecipe("cake", { egg: 6 }, 2);
	stall.addProduct("slab", 9, { recipe: recipeOf({ cake: 2 }, 3) });
	assert.deepEqual(column(planOf(stall, { overrides: { slab: "300" } }).batches, "count"), {
		cake: "100",
	});
});

test("an event under way needs stock for its days left, less today's sales", () => {
	const stall = teaStall();
	const plan = () => planOf(stall, { overrides: { tea: "75" } });
	addEvent(stall, "fair", ["2027-01-08", "2027-01-10"]);
	sellOn(stall, "2027-01-08", { variantId: "small", qty: 500 });
	sellOn(stall, TODAY, { variantId: "small", qty: 20 });
	assert.deepEqual(column(plan().products, "left"), { tea: "30" });
	assert.deepEqual(column(plan().materials, "need"), { leaf: "240" });
	sellOn(stall, TODAY, { variantId: "small", qty: 70 });
	assert.deepEqual(column(plan().products, "left"), { tea: "25" });
});

test("a saved plan keeps its quantities when later sales move the estimate", () => {
	const stall = teaStall();
	sellMix(stall);
	const choices = { ...choicesOf(undefined), bufferPercent: "10" };
	const plan = planOf(stall, choices);
	stall.send("event.savePlan", planToSave(stall.get("event", "fair"), plan, choices));
	const reopen = () => planOf(stall, choicesOf(stall.get("eventPlan", "fair")));
	assert.equal(isOutdated(reopen().products), false);
	sellOn(stall, "2027-01-03", { variantId: "small", qty: 60 });
	const { products } = reopen();
	assert.deepEqual(
		[products[0].qty, products[0].forecast, isOutdated(products)],
		["44", "110", true],
	);
	stall.send("event.delete", { id: "fair" });
	assert.equal(stall.get("eventPlan", "fair"), undefined);
});

test("saving a plan needs Food Ops Pro", () => {
	const stall = teaStall({ plan: "stallPro" });
	const payload = planToSave(addEvent(stall, "fair"), planOf(stall), choicesOf(undefined));
	assert.throws(() => stall.send("event.savePlan", payload), /needs Food Ops Pro/);
});
