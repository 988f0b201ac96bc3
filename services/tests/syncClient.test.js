/** The sync client against a network that fails. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR } from "@awning/core/base/days.js";
import { createHttp } from "../http.js";
import { createPhone, TEA } from "./support/phone.js";

const numbers = (phone) => phone.orders().map((order) => order.number);

test("a sale shows at once, and survives a restart while it is pending", async () => {
	const phone = await createPhone();
	await phone.sell(2);
	await phone.restart();
	assert.deepEqual(
		[phone.state().pending.length, numbers(phone), phone.cups()],
		[2, ["A1", "A2"], "6"],
	);
	await phone.sync();
	assert.deepEqual(
		[phone.state().pending.length, numbers(phone), phone.cups()],
		[0, ["A1", "A2"], "6"],
	);
	assert.deepEqual(
		[...phone.storage.values.keys()].filter((key) => key.includes("outbox")),
		[],
	);
});

for (const [name, faults, pending] of [
	["a timeout", ["timeout"], 1],
	["a lost reply", ["lostReply"], 1],
	["a 403", [403], 1],
	["a 401", [401], 1],
	["a failed pull", [null, "timeout"], 0],
]) {
	test(`${name} ends in one order, never shown twice`, async () => {
		const phone = await createPhone();
		await phone.sell();
		phone.server.faults = faults;
		await assert.rejects(phone.sync());
		await phone.restart();
		assert.equal(phone.state().pending.length, pending);
		const seen = new Set([`${phone.orders().length} ${phone.cups()}`]);
		phone.client.state.subscribe(() => seen.add(`${phone.orders().length} ${phone.cups()}`));
		await phone.sync();
		assert.deepEqual([...seen], ["1 8"]);
		assert.equal(phone.server.records().all("order").length, 1);
	});
}

test("with five pending and the link cut after two are answered, three wait and all arrive", async () => {
	const phone = await createPhone();
	const { http } = phone.server;
	await phone.restart({
		http: {
			...http,
			post: (path, { commands }) => http.post(path, { commands: commands.slice(0, 2) }),
		},
	});
	await phone.sell(5);
	phone.server.faults = [null, "timeout"];
	await assert.rejects(phone.sync());
	assert.deepEqual([phone.state().pending.length, phone.orders().length], [3, 5]);
	await phone.sync();
	assert.equal(phone.server.records().all("order").length, 5);
});

test("a Wi-Fi login page is not taken for an answer", async () => {
	const phone = await createPhone();
	await phone.restart({ http: { post: async () => "<html>", get: async () => "<html>" } });
	await assert.rejects(phone.sync(), { code: "unreachable" });
	await phone.sell();
	await assert.rejects(phone.sync(), { code: "unreachable" });
	assert.equal(phone.state().pending.length, 1);
});

test("a double tap with one id makes one order", async () => {
	const phone = await createPhone();
	await Promise.all([1, 2].map(() => phone.client.send("order.sell", TEA, "same")));
	assert.deepEqual([numbers(phone), phone.cups()], [["A1"], "8"]);
});

test("a sale made during a pull stays on the screen", async () => {
	const phone = await createPhone();
	const { http } = phone.server;
	await phone.restart({
		http: { ...http, get: (...call) => http.get(...call).finally(phone.sell) },
	});
	await phone.sync();
	assert.deepEqual([phone.state().pending.length, phone.cups()], [1, "8"]);
});

test("what the rules refuse is not stored", async () => {
	const phone = await createPhone();
	await assert.rejects(
		phone.client.send("order.sell", { ...TEA, tendered: "2" }),
		/less than the total/,
	);
	assert.deepEqual(phone.state().pending, []);
});

test("what the server refuses is undone, and shown with its reason until it is dismissed", async () => {
	const phone = await createPhone();
	const id = await phone.client.send("product.soldOut", {
		locationId: "main",
		productId: "tea",
		soldOut: true,
	});
	await phone.sell();
	phone.server.change((draft) =>
		draft.put("location", { ...draft.get("location", "main"), readOnly: true }),
	);
	await phone.sync();
	await phone.restart();
	const reason = "Main stall is read-only on the current plan.";
	const setbacks = () => phone.state().setbacks.map(({ status, error }) => [status, error.message]);
	assert.deepEqual(setbacks(), [
		["refused", reason],
		["held", reason],
	]);
	assert.equal(phone.cups(), "10");
	assert.deepEqual(phone.state().records.get("product", "tea").soldOutAt, []);
	await phone.client.dismissSetbacks([id]);
	await phone.restart();
	assert.deepEqual(setbacks(), [["held", reason]]);
});

test("a removed member's phone offers every unsent sale once", async () => {
	const phone = await createPhone();
	const { http } = phone.server;
	const offered = [];
	const post = (path, body) => offered.push(...body.commands) && http.post(path, body);
	await phone.restart({ http: { ...http, post } });
	await phone.sell(450);
	phone.server.faults = [401, 401, 401];
	await assert.rejects(phone.sync(), { code: "removed" });
	assert.deepEqual(offered, phone.state().pending);
	assert.equal(offered.length, 450);
});

test("signing out clears the copy and keeps the outbox, for its author alone", async () => {
	const phone = await createPhone();
	await phone.sell();
	await phone.client.close();
	assert.deepEqual(
		[...phone.storage.values.keys()].filter((key) => key.includes("copy")),
		[],
	);

	await phone.restart({ account: { ...phone.server.account, userId: "ben" } });
	await phone.sync();
	assert.equal(phone.server.records().all("order").length, 0);

	await phone.restart();
	await phone.sync();
	assert.deepEqual(numbers(phone), ["A1"]);
});

test("order numbers restart each business day", async () => {
	const phone = await createPhone();
	await phone.sell(2);
	phone.clock.now += 15 * HOUR;
	await phone.sell();
	phone.clock.now += 2 * HOUR;
	await phone.sell();
	assert.deepEqual(numbers(phone), ["A1", "A2", "A3", "A1"]);
});

test("commands are dated by the server's clock, in strictly rising order", async () => {
	const phone = await createPhone();
	phone.clock.skew = 2 * HOUR;
	await phone.sell();
	await phone.sync();
	phone.clock.now += HOUR;
	await phone.sell(2);
	phone.clock.skew -= DAY;
	await phone.restart();
	await phone.sell();
	const { now } = phone.clock;
	assert.deepEqual(
		phone.state().pending.map((command) => command.createdAt),
		[now, now + 1, now + 2],
	);
});

test("a clock that a flat battery has reset can't date a sale before the last sync", async () => {
	const phone = await createPhone();
	phone.clock.skew = HOUR;
	await phone.sync();
	phone.clock.skew = -phone.clock.now;
	await phone.restart();
	await phone.sell();
	phone.clock.now += 2 * HOUR;
	await phone.sell();
	const daysOf = (orders) => orders.map(({ day }) => day);
	assert.deepEqual(daysOf(phone.orders()), ["2027-01-09", "2027-01-09"]);
	await phone.sync();
	assert.deepEqual(daysOf(phone.server.records().all("order")), ["2027-01-09", "2027-01-09"]);
});

/** A phone, and the `sizes` of the batches that it has sent. */
async function createWatchedPhone() {
	const phone = await createPhone();
	const { http } = phone.server;
	const sizes = [];
	const post = (path, body) => sizes.push(body.commands.length) && http.post(path, body);
	await phone.restart({ http: { ...http, post } });
	return { phone, sizes };
}

test("a phone with no signal retries with a few commands, and sends the rest once they arrive", async () => {
	const { phone, sizes } = await createWatchedPhone();
	await phone.sell(450);
	phone.server.faults = Array(4).fill("unreachable");
	while (phone.server.faults.length > 0) await assert.rejects(phone.sync());
	await phone.sync();
	assert.deepEqual(sizes, [200, 200, 10, 10, 10, 100, 200, 140]);
	assert.equal(phone.server.records().all("order").length, 450);
});

test("batches that timeouts have shrunk grow again once the signal is back", async () => {
	const { phone, sizes } = await createWatchedPhone();
	await phone.sell(120);
	phone.server.faults = Array(4).fill("timeout");
	while (phone.server.faults.length > 0) await assert.rejects(phone.sync());
	await phone.sync();
	assert.deepEqual(sizes, [120, 10, 10, 10, 10, 60, 50]);
});

test("a batch that was sent ahead of a lost one never overtakes it", async () => {
	const phone = await createPhone();
	await phone.sell(450);
	const made = phone.state().pending.map(({ id }) => id);
	phone.server.faults.push("timeout");
	await assert.rejects(phone.sync(), { code: "timeout" });
	assert.deepEqual([phone.server.records().all("order"), phone.state().pending.length], [[], 450]);
	await phone.sync();
	assert.deepEqual(
		phone.server
			.records()
			.all("order")
			.map(({ id }) => id),
		made,
	);
});

test("a phone that is ahead of a 1.0.0 server keeps its outbox, and says why", async () => {
	const phone = await createPhone();
	const { http } = phone.server;
	// As 1.0.0 answers: with no protocol number, and refusing an `after` that isn't an id.
	const released = createHttp();
	released.defaults.adapter = async ({ url, data, params }) => {
		const batch = data && JSON.parse(data);
		if (batch?.after === null) {
			const error = { code: "invalid", message: "That isn't an id.", field: "after" };
			throw Object.assign(new Error(), { response: { status: 400, data: { error } } });
		}
		const { protocol, ...reply } = await (batch
			? http.post(url, batch)
			: http.get(url, { params }));
		return { data: reply };
	};
	await phone.restart({ http: released });
	await assert.rejects(phone.sync(), { code: "serverBehind" });
	await phone.sell();
	await assert.rejects(phone.sync(), /newer than its server/);
	assert.deepEqual([phone.state().pending.length, phone.server.records().all("order")], [1, []]);
	await phone.restart();
	await phone.sync();
	assert.equal(phone.server.records().all("order").length, 1);
});

test("a spell with no signal doesn't shrink the batches that follow it", async () => {
	const { phone, sizes } = await createWatchedPhone();
	await phone.sell();
	phone.server.faults = ["unreachable"];
	await assert.rejects(phone.sync());
	await phone.sell(409);
	await phone.sync();
	assert.deepEqual(sizes, [1, 10, 200, 200]);
});
