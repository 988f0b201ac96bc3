/** What a customer is sent about a pre-order. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY } from "@awning/core/base/days.js";
import { createStall, saleOf } from "../../dev/harness/stall.js";
import { confirmationText } from "../../src/documents/reminder.js";
import { createFormat } from "../../utils/format.js";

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
