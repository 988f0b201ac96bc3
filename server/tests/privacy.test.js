/** Everything that the server sends to a member who may only sell. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { COMMANDS } from "@awning/core/sync/commands.js";
import { costChangeId } from "@awning/core/stock/costHistory.js";
import { isHistory, KINDS } from "@awning/core/records/kinds.js";
import { hire } from "../../dev/harness/actors.js";
import { readStored } from "../../dev/harness/readStored.js";
import { startScratchServer } from "../../dev/server.js";
import { withNewCommand } from "../../services/sync/overlay.js";
import { commandRows } from "./support/commandRows.js";
import { openFullStall } from "./support/fullStall.js";
import { callRoute, routeRows } from "./support/routeRows.js";
import { teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
after(server.stop);

test("no raw reply to a sales-only member holds a cost, a profit or another location's record", async () => {
	const owner = await openFullStall(server);
	const staff = await hire(server, owner);
	const replies = [];
	async function call(route, request) {
		replies.push((await callRoute(server, staff.token, route, request)).text);
		return replies.at(-1);
	}
	const { cursor } = JSON.parse(await call("GET /sync", {}));

	const elsewhere = { locationId: owner.otherLocationId };
	await owner.apply([
		teaSale(owner, { ...elsewhere, customer: "Pier customer" }),
		teaSale(owner, { customer: "Our customer" }),
		owner.command("product.price", { ...elsewhere, productId: "tea", price: "7.77" }),
		owner.command("product.soldOut", { ...elsewhere, productId: "tea", soldOut: true }),
		owner.command("location.offer", {
			locationId: owner.locationId,
			productIds: ["toast"],
			offered: false,
		}),
		{
			...owner.command("cash.record", { ...elsewhere, day: owner.day, kind: "float", amount: 1 }),
			id: "Pier-float",
		},
	]);
	await owner.send("cash.delete", { id: "Pier-float" });

	const commands = Object.keys(COMMANDS).map((type) =>
		staff.command(type, commandRows(owner)[type].payload),
	);
	await call("POST /sync", { body: { commands } });
	for (const since of [cursor, ""]) await call("GET /sync", { query: { since } });
	const stored = await readStored(server, owner.account.businessId);
	for (const kind of Object.keys(KINDS).filter(isHistory)) {
		for (const query of [{}, elsewhere])
			await call("GET /history/:kind", { params: { kind }, query });
		for (const { id } of stored[kind])
			await call("GET /history/:kind/:id", { params: { kind, id } });
	}
	for (const [route, row] of Object.entries(routeRows(owner))) {
		if (row.who !== "user" && route !== "GET /media/:id") await call(route, row);
	}

	const everything = replies.join("\n");
	assert.match(everything, /Our customer/);
	assert.doesNotMatch(everything, /"(\w*cost\w*|profit|margin|waste|uses|dayTotal|dailyGoal)":/i);
	// What a cup and a tea cost, and what tea sells for at the pier.
	assert.doesNotMatch(everything, /0\.4321|0\.8642|7\.77|"Pier/);
	assert.ok(!everything.includes(owner.otherLocationId));
	assert.ok(!everything.includes(owner.account.email));
});

test("inventory staff learn the cost that a purchase elsewhere set, but not its figures", async () => {
	const owner = await openFullStall(server);
	const staff = await hire(server, owner, { rights: { inventory: true } });
	const lines = [{ itemId: "bun", qty: "76.5", total: "234.56" }];
	const id = await owner.send("purchase.record", { locationId: owner.otherLocationId, lines });
	const changeId = costChangeId(id, "bun");
	const replies = JSON.stringify([
		await staff.http.get("/sync"),
		await staff.http.get("/history/costChange"),
	]);
	assert.doesNotMatch(replies, /76\.5|234\.56/);
	assert.ok(!replies.includes(owner.otherLocationId));

	const records = await staff.records();
	const whole = (await owner.records()).get("costChange", changeId);
	assert.equal(whole.bought.total, "234.56");
	assert.deepEqual(records.get("costChange", changeId), { ...whole, bought: { elsewhere: true } });
	assert.equal(records.get("costChange", costChangeId("purchase", "bun")).bought.total, "1");

	// Their phone can still undo the earlier purchase at their own location.
	const sender = { memberId: staff.account.memberId, now: Date.now() };
	const shown = withNewCommand(records, staff.command("purchase.undo", { id: "purchase" }), sender);
	assert.equal(shown.get("purchase", "purchase").undone, true);
});
