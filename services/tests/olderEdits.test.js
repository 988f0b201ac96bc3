/** Editing a record that is older than the phone's copy. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { asEdit } from "@awning/core/records/edits.js";
import { createPhone } from "./support/phone.js";

test("the edit shows at once, and is taken back if the server says that the record is gone", async () => {
	const phone = await createPhone();
	const van = { id: "van", locationId: "main", amount: "60", category: "other", day: "2026-11-01" };
	const shown = () => phone.state().records.get("expense", "van");
	await phone.client.send("expense.save", asEdit(van, van, { ...van, amount: "70" }));
	assert.equal(shown().amount, "70");
	await phone.sync();
	assert.equal(shown(), undefined);
	assert.match(phone.state().setbacks[0].error.message, /was deleted/);
});
