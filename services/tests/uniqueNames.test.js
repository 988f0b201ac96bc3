/** A phone refuses a name that it knows is taken, and keeps one that it couldn't have known was. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { createPhone } from "./support/phone.js";

const milk = (id) => ({ id, name: "Milk", kind: "ingredient", unit: "ml" });

test("two phones' items of one name both stay, and a third is refused", async () => {
	const phone = await createPhone();
	await phone.client.send("item.save", milk("mine"));
	const theirs = { id: "theirs", type: "item.save", createdAt: phone.clock.now };
	phone.server.settle({ ...theirs, payload: milk("theirs") }, "owner");
	await phone.sync();
	for (const id of ["mine", "theirs"])
		assert.equal(phone.state().records.get("item", id).name, "Milk");
	await assert.rejects(phone.client.send("item.save", milk("third")), /You already have Milk/);
});
