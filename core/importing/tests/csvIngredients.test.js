/** Cost sheets, as owners lay them out. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { readImport } from "../csv/readImport.js";
import { finish } from "../csv/steps.js";
import { readTable } from "../csv/table.js";

const read = (file, answers) => finish(readImport(finish(readTable(Buffer.from(file))), answers));
const costs = ({ rows }) => rows.map(({ unitCost, unit }) => `${unitCost} a ${unit}`);

test("each layout gives flour at 0.002 a gram", () => {
	for (const file of [
		"Item,Cost,Pack size\nFlour,10.00,5 kg",
		"Ingredient,Price,Unit\nFlour,1.00,500 g",
		"Ingredient,Price,Quantity (g)\nDry goods,,\nFlour,3.00,1500\nTotal,3.00,",
		"Ingredient,Cost per kg,Quantity\nFlour,2.00,25",
		"Item,Qty,Unit,Price,Total\nFlour,5,kg,2.00,10.00",
		"Name,Price,Quantity,Unit\nFlour,3.00,1 1/2,Kilos",
	]) {
		assert.deepEqual(costs(read(file)), ["0.002 a g"], file);
	}
});

test("a priced list with weights is asked about, and one with sizes is a menu", () => {
	for (const file of ["Item,Price,Unit\nFlour,2.00,kg", "Item,Price,Quantity\nFlour,10,5 kg"]) {
		const { kind, question } = read(file);
		assert.match(question.message, /ingredients or a menu/);
		assert.deepEqual(costs(read(file, { kind, columns: question.guesses })), ["0.002 a g"]);
		assert.equal(read(file, { kind: "items" }).rows[0].name, "Flour");
	}
	assert.equal(read("name,price,size\nLatte,3,12 oz").rows[0].variants[0].name, "12 oz");
});
