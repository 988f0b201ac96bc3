/** A database that 1.0.0 wrote opens whole, through every later migration. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { listMarkets } from "@awning/core/events/markets.js";
import { setReader } from "@awning/core/language/messages.js";
import { sayStored } from "@awning/core/language/stored.js";
import { Records } from "@awning/core/records/records.js";
import { signIn } from "../../dev/harness/actors.js";
import { readStored } from "../../dev/harness/readStored.js";
import { RELEASED_RECORDS, startOnReleasedDatabase } from "./support/releasedDatabase.js";
import { teaSale } from "./support/teaStall.js";

const businessId = RELEASED_RECORDS.business[0].id;

// Refusals with no held work to say whose they were. Cyrus is a name that nobody has any more.
const server = await startOnReleasedDatabase(`
	INSERT INTO public.command_results
	SELECT '${businessId}', id, 69, 'refused', json_build_object('code', 'forbidden', 'message', message)
	FROM (VALUES
		('by-cy', 'Cy''s account is read-only on the current plan.'),
		('by-cyrus', 'Cyrus isn''t assigned to this location on this day.'),
		('at-cy', 'Cy Street is deactivated.')
	) refused (id, message)`);
after(server.stop);

const migrated = await readStored(server, businessId);

const isRecord = (value) => value?.constructor === Object;

/** `value` without the fields that later releases added to `released`. */
function releasedPartOf(value, released) {
	if (Array.isArray(value) && Array.isArray(released)) {
		return value.map((entry, index) => releasedPartOf(entry, released[index]));
	}
	if (!isRecord(value) || !isRecord(released)) return value;
	return Object.fromEntries(
		Object.keys(released).map((key) => [key, releasedPartOf(value[key], released[key])]),
	);
}

for (const [kind, released] of Object.entries(RELEASED_RECORDS)) {
	test(`every ${kind} keeps its values`, () => {
		assert.ok(released.length > 0);
		assert.deepEqual(releasedPartOf(migrated[kind], released), released);
	});
}

test("its events that share a name are one market", () => {
	const records = new Records({ event: new Map(migrated.event.map((event) => [event.id, event])) });
	const sizes = listMarkets(records, "2027-01-09").map(({ dates }) => dates.length);
	assert.equal(Math.max(...sizes), 2);
});

test("its owner signs in and sells, from the same stock and at the same costs", async () => {
	const owner = await signIn(server, "ana@example.com");
	owner.locationId = RELEASED_RECORDS.location.find(({ name }) => name === "Main stall").id;
	const sale = teaSale(owner);
	await owner.apply([sale]);
	const records = await owner.records();
	// 110 cups counted and 100 bought. A tea takes one at 0.5767417, and 30 ml of syrup at 2 ÷ 900.
	assert.equal(records.get("level", `cup:${owner.locationId}`).qty, "209");
	assert.equal(records.get("order", sale.id).estCost, "0.64340837");
});

test("its orders' discounts and changes open the audit log", () => {
	const amountsOf = (wanted) =>
		migrated.auditEntry.flatMap(({ action, details }) => (action === wanted ? details.amount : []));
	assert.deepEqual(amountsOf("discount").sort(), ["0.12", "1", "1.73"]);
	assert.deepEqual(amountsOf("refund"), ["4.5"]);
	assert.deepEqual(
		["void", "undoVoid", "method"].map((action) => amountsOf(action).length),
		[2, 1, 1],
	);
});

test("what it held still reads in English on a Spanish phone", (context) => {
	setReader({ language: "es" });
	context.after(() => setReader({ language: "en" }));
	const { reason, reasonPhrase, change } = migrated.heldSale.find((held) => held.change);
	assert.equal(sayStored(reasonPhrase, reason), "Cy is no longer on the team.");
	assert.equal(sayStored(change.namePhrase, change.name), "Paid out");
});

test("a member who deletes their account leaves the refusals that it stored", async () => {
	await (await signIn(server, "cy@example.com")).http.delete("/account");
	const { rows } = await server.context.pool.query(
		`SELECT id FROM command_results WHERE error::text LIKE '%Cy%'
		UNION ALL SELECT id FROM held_sales WHERE reason LIKE '%Cy%'`,
	);
	assert.deepEqual(rows, [{ id: "at-cy" }]);
});

test("what it held can be accepted", async () => {
	const owner = await signIn(server, "ana@example.com");
	const ids = RELEASED_RECORDS.heldSale.map(({ id }) => id);
	assert.deepEqual(await owner.http.post("/held-sales/accept", { ids }), { failed: [] });
	const { record: sale } = await owner.http.get("/history/order/held-sale");
	const { record: payOut } = await owner.http.get("/history/cashEntry/held-pay-out");
	assert.deepEqual([sale.total, payOut.amount], ["2.3", "1"]);
});
