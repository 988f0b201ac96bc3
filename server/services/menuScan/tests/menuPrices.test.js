/** How prices are written on menus, and the digits that are no price. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { findPrices } from "../parser/prices.js";

const amountsIn = (text) => findPrices(text).map((price) => price.amount);

for (const [text, amounts] of [
	["Latte 4.50", [4.5]],
	["Crêpe 4,50 €", [4.5]],
	["C. 12,00", [12]],
	["$1,250.00", [1250]],
	["Crispy Pata S30", [30]],
	["Banh mi 25k", [25_000]],
	["8.2K", [8200]],
	["5 500", [5500]],
	["Salade....5 OOO", [5000]],
	["95 135", [95, 135]],
	["Rp 15.000", [15_000]],
	["33.00od", [33_000]],
	["31.0000", [31_000]],
	["4.7 5", [4.75]],
	["Latte 4.5 5", [4.5, 5]],
	["$8.SO", [8.5]],
	["Calamari CI2", [12]],
	["89 (100gm)", [89]],
	["Latte 4.5, 5.5", [4.5, 5.5]],
	["P85", [85]],
	["Rs. 120/-", [120]],
	["Rib Eye.......19.95", [19.95]],
	["2.95....3.45", [2.95, 3.45]],
	["5.25/6.25", [5.25, 6.25]],
	["$3 $4 $5", [3, 4, 5]],
	["Lumpia $1.50/ea.", [1.5]],
	["7 Up 330ml 1.20", [1.2]],
	["Water 1.5L 2.00", [2]],
	["Wings (6 pcs) 8", [8]],
]) {
	test(`reads ${text}`, () => assert.deepEqual(amountsIn(text), amounts));
}

for (const text of [
	"Hotline: 0904 617 968",
	"(555) 123-4567",
	"13H30 - 23H00",
	"Open 8.30am - 4.30pm",
	"12.5% service",
	"3 Cheese Pizza",
	"10oz. Steak",
	"Serves 2",
	"(2, 4, 7, 15)",
]) {
	test(`finds no price in ${text}`, () => assert.deepEqual(amountsIn(text), []));
}

test("a size beside a price labels it", () => {
	const labels = (text) => findPrices(text).map((price) => price.label);
	assert.deepEqual(labels("S:39K L:89K"), ["S", "L"]);
	assert.deepEqual(labels("Milk Small 2.25 Large 2.95"), ["Small", "Large"]);
});

test("a misread sign and a unit are part of the price", () => {
	const printed = (text) => findPrices(text).map(({ start, end }) => text.slice(start, end));
	assert.deepEqual(printed("Cuban S9.5"), ["S9.5"]);
	assert.deepEqual(printed("Gateau 500Rs/Half Kg"), ["500Rs/Half Kg"]);
});

test("a name keeps a last word that could be a size", () => {
	assert.equal(findPrices("Water Bottle 1.50")[0].label, undefined);
});
