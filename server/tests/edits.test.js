/** Stale forms, saved through the API. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { asEdit } from "@awning/core/records/edits.js";
import { hire, signUp } from "../../dev/harness/actors.js";
import { startScratchServer } from "../../dev/server.js";

const server = await startScratchServer();
after(server.stop);

const owner = await signUp(server, { plan: "multiStall" });
const pier = await owner.addLocation("Pier");
const stored = async (kind, id) => (await owner.records()).get(kind, id);
const editOf = (record, changes) => asEdit(record, record, { ...record, ...changes });

test("a withdrawn right or assignment doesn't come back with a stale form", async () => {
	const assignments = [{ locationId: owner.locationId }, { locationId: pier }];
	const rights = { sales: true, expenses: true };
	const { memberId } = (await hire(server, owner, { rights, assignments })).account;
	const ben = await stored("member", memberId);
	const save = (changes) => owner.http.put(`/members/${memberId}`, editOf(ben, changes));
	await save({ rights: { ...ben.rights, expenses: false }, assignments: [ben.assignments[0]] });
	await save({ name: "Benny", rights: { ...ben.rights, inventory: true } });
	const benny = await stored("member", memberId);
	assert.deepEqual(benny.rights, {
		sales: true,
		inventory: true,
		expenses: false,
		backdate: false,
	});
	assert.deepEqual([benny.name, benny.assignments], ["Benny", [ben.assignments[0]]]);
});

test("renaming a location doesn't reopen it", async () => {
	const park = await stored("location", await owner.addLocation("Park"));
	await owner.http.put(`/locations/${park.id}`, editOf(park, { active: false }));
	await owner.http.put(`/locations/${park.id}`, editOf(park, { name: "Green" }));
	const { name, active } = await stored("location", park.id);
	assert.deepEqual([name, active], ["Green", false]);
});

test("an edit that arrives late keeps a later change to the same field", async () => {
	await owner.send("product.save", { id: "tea", name: "Tea", basePrice: 3 });
	const tea = await stored("product", "tea");
	const madeAt = server.context.now() - 1000;
	await owner.send("product.save", editOf(tea, { basePrice: "5" }));
	await owner.send("product.save", editOf(tea, { name: "Chai", basePrice: "4" }), madeAt);
	const { name, basePrice } = await stored("product", "tea");
	assert.deepEqual([name, basePrice], ["Chai", "5"]);
});
