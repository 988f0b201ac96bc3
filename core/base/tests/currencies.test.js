/** The currency that a new business is offered first. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { currencyOfRegion } from "../currencies.js";

test("a region suggests its currency, if that is on offer", () => {
	const regions = ["GB", "BR", "ID", "CH", "ES", "PT", "MN", "419", null];
	assert.deepEqual(regions.map(currencyOfRegion), [
		"GBP",
		"BRL",
		"IDR",
		"CHF",
		"EUR",
		"EUR",
		null,
		null,
		null,
	]);
});
