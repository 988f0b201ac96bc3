/** Items: units and packs, the item form, and archiving. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { phraseOf } from "../../base/faults.js";
import { say } from "../../language/messages.js";
import { unitCosts, valueOf } from "../../catalogue/costing.js";
import {
	itemEdit,
	itemFormSchema,
	itemFormValues,
	itemPayload,
	typedInItemUnit,
} from "../itemForm.js";
import { lowStock } from "../stock.js";
import { measuresOf, toItemUnit } from "../../catalogue/units.js";
import { createStall, recipeOf } from "../../../dev/harness/stall.js";

const FLOUR = { unit: "g", packs: [{ name: "sack", qty: "25000" }] };
const typed = (qty, measure = null) => ({ qty, measure });
const SACK = { name: "sack", qty: typed("25", "kg") };

function saveForm(stall, first, changes) {
	const values = itemFormSchema.parse({ ...first, ...changes });
	stall.send("item.save", itemPayload(values, { first, locationId: "main" }));
	return stall.get("item", first.id);
}

const newFlour = itemFormValues({ id: "flour", name: "Flour", unit: "g" });

test("a quantity can be typed in any unit of its kind, or in a pack", () => {
	assert.deepEqual(measuresOf(FLOUR), ["g", "kg", "oz", "lb", "sack"]);
	assert.equal(toItemUnit(FLOUR, "2", "lb"), "907.18474");
	assert.equal(toItemUnit(FLOUR, "0.5", "sack"), "12500");
	assert.equal(toItemUnit({ unit: "lb", packs: [] }, "16", "oz"), "1");
	assert.equal(toItemUnit({ unit: "l", packs: [] }, "8", "fl oz"), "0.2365882365");
	assert.equal(typedInItemUnit(FLOUR, typed("1,5", "kg")), "1500");
	assert.equal(typedInItemUnit(FLOUR, typed("", "kg")), "");
	assert.equal(typedInItemUnit(FLOUR, typed("lots", "kg")), "lots");
});

test("mass never converts to volume", () => {
	assert.throws(() => toItemUnit(FLOUR, "1", "l"), { message: "l can't be turned into g." });
});

test("a 25 kg sack for 1,150 is 0.046 a gram, and 80 g costs 3.68", () => {
	for (const per of [typed("1", "sack"), typed("25", "kg"), typed("25000")]) {
		const stall = createStall();
		const changes = { packs: [SACK], price: "1150", per, opening: typed("2", "sack") };
		assert.equal(saveForm(stall, newFlour, changes).unitCost, "0.046");
		assert.equal(valueOf({ flour: "80" }, unitCosts(stall.records())), "3.68");
		assert.equal(stall.stock("flour"), "50000");
	}
});

test("at 0.99 a kg, 100 g costs 0.099", () => {
	const stall = createStall();
	saveForm(stall, newFlour, { price: "0,99", per: typed("1", "kg") });
	assert.equal(valueOf({ flour: "100" }, unitCosts(stall.records())), "0.099");
});

test("an edit changes the cost only if the cost was changed", () => {
	const stall = createStall();
	stall.addItem("flour", { unit: "g", unitCost: "0.033333333333" });
	const first = itemFormValues(stall.get("item", "flour"));
	assert.deepEqual([first.price, first.per], ["33.333333", typed("1", "kg")]);
	const lines = [{ itemId: "flour", qty: 1000, total: 50 }];
	stall.send("purchase.record", { locationId: "main", lines });
	assert.equal(saveForm(stall, first, { name: "Bread flour" }).unitCost, "0.05");
	assert.equal(saveForm(stall, first, { price: "40" }).unitCost, "0.04");
	assert.equal(saveForm(stall, first, { price: "" }).unitCost, null);
});

test("the item form names the field at fault", () => {
	const faultsOf = (changes) =>
		itemFormSchema
			.safeParse({ ...newFlour, ...changes })
			.error.issues.map((issue) => `${issue.path.join(".")}: ${say(phraseOf(issue))}`);
	assert.deepEqual(faultsOf({ price: "5", per: typed("0") }), ["per: Must be more than 0."]);
	assert.deepEqual(faultsOf({ price: "5", per: typed("1", "sack") }), ["per: Choose a unit."]);
	assert.deepEqual(faultsOf({ unit: "ml", packs: [SACK] }), ["packs.0.qty: Choose a unit."]);
	assert.deepEqual(faultsOf({ packs: [SACK, SACK] }), ["packs.1.name: Two packs share this name."]);
	assert.deepEqual(faultsOf({ opening: typed("-1", "kg") }), ["opening: Can't be less than 0."]);
});

test("a unit stays once stock has been kept in it", () => {
	const stall = createStall();
	stall.addItem("salt", { unit: "g" });
	stall.addItem("salt", { unit: "kg" });
	assert.equal(stall.get("item", "salt").unit, "kg");
	stall.addItem("flour", { unit: "g", stock: 500 });
	assert.throws(() => stall.addItem("flour", { unit: "kg" }), { details: { field: "unit" } });
});

test("an item that a recipe uses says so and stays", () => {
	const stall = createStall();
	stall.addItem("flour");
	stall.addProduct("roll", 3, { recipe: recipeOf({ flour: 80 }) });
	assert.throws(() => stall.send("item.archive", { itemId: "flour", archived: true }), {
		message: "flour is used by roll. Take it out there first.",
	});
	assert.equal(stall.get("item", "flour").archived, false);
});

test("an archived item keeps its history, is never low, and can be restored", () => {
	const stall = createStall();
	const openingId = stall.addItem("lid", { stock: 8, lowStockLevel: 8 });
	stall.send("item.archive", { itemId: "lid", archived: true });
	assert.deepEqual(stall.get("stockEntry", openingId).lines, { lid: "8" });
	assert.deepEqual(lowStock(stall.records(), "main"), []);
	stall.send("item.archive", { itemId: "lid", archived: false });
	assert.equal(lowStock(stall.records(), "main")[0].qty, "8");
});

test("two stale item forms each change only their own fields, even across a change of unit", () => {
	const restock = { price: "3", lowStockLevel: typed("500"), packs: [SACK] };
	const rename = { name: "Wheat", unit: "kg" };
	for (const changes of [
		[restock, rename],
		[rename, restock],
	]) {
		const stall = createStall();
		const stored = saveForm(stall, newFlour);
		const first = itemFormValues(stored);
		const opened = itemFormSchema.parse(first);
		for (const change of changes) {
			const values = itemFormSchema.parse({ ...first, ...change });
			stall.send("item.save", itemEdit(values, { first, opened, stored }));
		}
		const { name, unit, unitCost, lowStockLevel, packs } = stall.get("item", "flour");
		assert.deepEqual([name, unit, unitCost, lowStockLevel], ["Wheat", "kg", "3000", "0.5"]);
		assert.deepEqual(packs, [{ name: "sack", qty: "25" }]);
	}
});
