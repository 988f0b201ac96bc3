/** Deleting an account with its data. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { hire, newEmail, signIn } from "../../dev/harness/actors.js";
import { seedDemo } from "../../dev/demo/seed.js";
import { startScratchServer } from "../../dev/server.js";
import { TEST_LOGINS } from "../../dev/demo/testLogins.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
const { pool } = server.context;
after(server.stop);

const toldOfDeleted = (deleted) => ({ code: "signedOut", details: { deleted, status: 401 } });

/** How many rows hold `text` in any column, for each table that has some. */
async function rowsHolding(text) {
	const tables = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
	const counts = {};
	for (const { tablename } of tables.rows) {
		const found = await pool.query(`SELECT FROM "${tablename}" r WHERE strpos(r::text, $1) > 0`, [
			text,
		]);
		if (found.rowCount > 0) counts[tablename] = found.rowCount;
	}
	return counts;
}

test("an owner's deletion leaves no row of their business in any table, and spares others'", async () => {
	const neighbour = await openTeaStall(server);
	await neighbour.apply([teaSale(neighbour)]);
	await seedDemo(server);
	const owner = await signIn(server, TEST_LOGINS[0].email);
	const staff = await signIn(server, TEST_LOGINS[1].email);
	const { businessId, memberId, userId, email } = owner.account;
	await owner.push([teaSale(owner, { locationId: "nowhere" })]);
	await owner.http.post("/auth/code", { email });
	await pool.query("INSERT INTO photos VALUES ($1, 'proof', $2, 'order', 'sale', '')", [
		businessId,
		memberId,
	]);
	const before = await rowsHolding(businessId);
	const neighbours = await rowsHolding(neighbour.account.businessId);
	for (const table of [
		"orders",
		"stock_entries",
		"command_results",
		"held_sales",
		"invites",
		"photos",
	]) {
		assert.ok(before[table], table);
	}

	await owner.http.delete("/account");
	for (const trace of [businessId, userId, email]) assert.deepEqual(await rowsHolding(trace), {});
	assert.deepEqual(await rowsHolding(neighbour.account.businessId), neighbours);
	await assert.rejects(owner.records(), toldOfDeleted("account"));
	await assert.rejects(staff.records(), toldOfDeleted("business"));
	assert.equal((await signIn(server, staff.account.email)).account.businessId, null);
});

test("a staff member's deletion keeps their sales without their name, and frees their place", async () => {
	const owner = await openTeaStall(server, { plan: "foodOpsPro" });
	const staff = await hire(server, owner, { name: "Zebedee Quill" });
	const { memberId, userId, email } = staff.account;
	await staff.push([teaSale(staff), teaSale(staff, { backdatedTo: Date.now() - 1000 })]);
	const secondPhone = await signIn(server, email);
	await staff.http.delete("/account");
	await assert.rejects(secondPhone.records(), toldOfDeleted("account"));
	for (const trace of [userId, email, "Zebedee Quill"])
		assert.deepEqual(await rowsHolding(trace), {});
	const records = await owner.records();
	assert.equal(records.get("member", memberId).name, "Former staff");
	assert.deepEqual([records.all("order").length, records.all("heldSale").length], [1, 1]);
	await hire(server, owner);
});

test("a deleted member's earlier name leaves their refusals, and a namesake's refusals stay", async () => {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	const terms = { rights: { sales: true }, assignments: [] };
	const leaver = await hire(server, owner, { ...terms, name: "Ottoline Vane" });
	const namesake = await hire(server, owner, { ...terms, name: "Otto" });
	const namesakesSale = teaSale(namesake);
	await leaver.push([teaSale(leaver)]);
	const answer = await namesake.push([namesakesSale]);
	await owner.http.put(`/members/${leaver.account.memberId}`, { ...terms, name: "Otto" });
	assert.deepEqual(await rowsHolding("Ottoline"), { command_results: 1, held_sales: 1 });
	await leaver.http.delete("/account");
	assert.deepEqual(await rowsHolding("Ottoline"), {});
	assert.deepEqual(await namesake.push([namesakesSale]), answer);
});

test("someone with no business can delete their account", async () => {
	const user = await signIn(server, newEmail());
	await user.http.delete("/account");
	assert.deepEqual(await rowsHolding(user.account.email), {});
	await assert.rejects(user.http.delete("/account"), toldOfDeleted("account"));
});
