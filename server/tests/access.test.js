/** Every route and command, tried by everyone who shouldn't get through, and then by one who should. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { COMMANDS } from "@awning/core/sync/commands.js";
import { PLANS } from "@awning/core/team/plans.js";
import { RIGHTS } from "@awning/core/team/rights.js";
import { hire, signUp } from "../../dev/harness/actors.js";
import createFakeMenuReader from "../../dev/standIns/fakeMenuReader.js";
import { readStored } from "../../dev/harness/readStored.js";
import { startScratchServer } from "../../dev/server.js";
import { createGuards } from "../middlewares/authenticate.js";
import routeGroups from "../routes/index.js";
import { commandRows } from "./support/commandRows.js";
import { openFullStall } from "./support/fullStall.js";
import { callRoute, routeRows } from "./support/routeRows.js";

const server = await startScratchServer({ menuReader: createFakeMenuReader() });
after(server.stop);

const ROUTES = routeGroups
	.flatMap((group) => group(server.context, createGuards(server.context)).stack)
	.map(({ route }) => `${Object.keys(route.methods)[0].toUpperCase()} ${route.path}`);

/** A new business and the people around it. Its staff have every right that they aren't said to lack. */
async function gather(lacking) {
	const owner = await openFullStall(server);
	const rights = Object.fromEntries(Object.keys(RIGHTS).map((right) => [right, true]));
	const here = { locationId: owner.locationId };
	const there = { locationId: owner.otherLocationId };
	const people = {
		owner,
		stranger: await signUp(server, { plan: "multiStall" }),
		trusted: await hire(server, owner, { rights, assignments: [here, there] }),
		withoutRight: await hire(server, owner, { rights: { ...rights, [lacking(owner)]: false } }),
		elsewhere: await hire(server, owner, { rights, assignments: [there] }),
		removed: await hire(server, owner, { rights }),
	};
	await owner.http.delete(`/members/${people.removed.account.memberId}`);
	return people;
}

async function changesNothing(owner, attempts, { mayHold = false } = {}) {
	const read = async () => ({
		...(await readStored(server, owner.account.businessId)),
		...(mayHold && { heldSale: [] }),
	});
	const before = await read();
	await attempts();
	assert.deepEqual(await read(), before);
}

/** Tries on each plan that is cheaper than `from`, and leaves the business on `from`. */
async function onLackingPlans(owner, from, attempt, options) {
	for (const { id } of PLANS) {
		await owner.setPlan(id);
		if (id === from) return;
		await changesNothing(owner, attempt, options);
	}
}

for (const route of ROUTES) {
	test(route, async () => {
		const { owner, stranger, withoutRight, elsewhere, removed } = await gather(
			(stall) => routeRows(stall)[route]?.who,
		);
		const row = routeRows(owner)[route];
		assert.ok(row, "Every route needs a row in routeRows.");
		const call = (caller) => callRoute(server, caller?.token, route, row);
		const expect = async (caller, status) => assert.equal((await call(caller)).status, status);
		if (row.who === "anyone") return expect(null, row.status ?? 200);

		await changesNothing(owner, async () => {
			for (const caller of [null, { token: "guessed" }, removed]) await expect(caller, 401);
			const { status, text } = await call(stranger);
			assert.ok(row.names ? status === 404 : status < 500, text);
			for (const id of [owner.account.businessId, owner.locationId]) assert.ok(!text.includes(id));
			if (row.who === "user") return;
			if (row.who !== "member") await expect(withoutRight, row.hides ? 404 : 403);
			if (row.located) await expect(elsewhere, 404);
			assert.ok(!(await call(elsewhere)).text.includes(owner.locationId));
		});
		if (row.from) await onLackingPlans(owner, row.from, () => expect(owner, 403));
		return expect(row.who === "member" ? elsewhere : owner, row.status ?? 200);
	});
}

for (const type of Object.keys(COMMANDS)) {
	test(type, async () => {
		const { owner, stranger, trusted, withoutRight, elsewhere, removed } = await gather(
			(stall) => commandRows(stall)[type]?.right,
		);
		const row = commandRows(owner)[type];
		assert.ok(row, "Every type of command needs a row in commandRows.");
		const send = async (sender) => (await sender.push([sender.command(type, row.payload)]))[0];
		const mayHold = !row.neverHeld && row.right !== "owner";
		async function expectTurnedDown(sender, codes) {
			const { status, error } = await send(sender);
			assert.equal(status, mayHold ? "held" : "refused");
			assert.match(error.code, codes);
		}

		const attempts = async () => {
			const body = { commands: [owner.command(type, row.payload)] };
			assert.equal((await callRoute(server, null, "POST /sync", { body })).status, 401);
			await assert.rejects(send(removed), { code: "removed" });
			await send(stranger);
			await expectTurnedDown(withoutRight, /forbidden/);
			if (!row.anywhere) await expectTurnedDown(elsewhere, /forbidden/);
		};
		await changesNothing(owner, attempts, { mayHold });
		await onLackingPlans(owner, row.from, () => expectTurnedDown(owner, /plan|forbidden/), {
			mayHold,
		});
		if (row.right !== "owner") await owner.setPlan("multiStall");
		if (row.ownOnly) {
			await expectTurnedDown(trusted, /forbidden/);
			row.payload.id = await trusted.send(row.ownOnly, commandRows(owner)[row.ownOnly].payload);
		}
		assert.equal((await send(row.right === "owner" ? owner : trusted)).status, "applied");
	});
}
