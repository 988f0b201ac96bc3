/** Orders and pre-orders in words. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "@awning/core/base/days.js";
import { createStall, saleOf } from "../../dev/harness/stall.js";
import { listLines } from "../../src/documents/receipt.js";
import { confirmationText } from "../../src/documents/reminder.js";
import { createFormat } from "../../utils/format.js";

test("a list joins the lines that a deal split, and keeps variants apart", () => {
	const tea = (qty, variantName) => ({ name: "Tea", variantName, qty });
	const lines = [tea(2, "Small"), tea(1, "Large"), tea(1, "Small")];
	assert.equal(listLines(lines), "3 × Tea (Small), 1 × Tea (Large)");
});

test("a confirmation has each line's options and note", () => {
	const stall = createStall();
	const options = [{ id: "half", groupName: "Sugar", name: "50%", price: 0 }];
	const tea = {
		productId: "Tea",
		variantName: "Large",
		qty: 2,
		unitPrice: 3,
		options,
		note: "No ice",
	};
	const terms = { customer: "Jo", pickupAt: stall.now() + DAY };
	const id = stall.send("preOrder.take", { ...saleOf("main", [tea]), ...terms });
	const { business } = stall.records();
	const format = createFormat(business, "en-US");
	const text = confirmationText(stall.get("preOrder", id), { business, format });
	assert.match(text, /2 × Tea \(Large\)\n +Sugar 50%\n +No ice\n/);
});
