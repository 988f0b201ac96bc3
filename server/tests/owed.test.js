/** Debts and pre-orders across phones, plans and rights. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY, MINUTE } from "@awning/core/base/days.js";
import { hire, signIn } from "../../dev/harness/actors.js";
import { openSyncedPhone } from "../../dev/harness/syncedPhone.js";
import { startScratchServer } from "../../dev/server.js";
import { auditTotals } from "../services/sync/auditTotals.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
after(server.stop);

const cash = (amount) => [{ kind: "cash", amount }];
const unpaidTea = (seller) =>
	teaSale(seller, { customer: "Jo", payLater: true, payments: [] }).payload;
const booking = (seller) => ({ ...unpaidTea(seller), pickupAt: Date.now(), payments: cash("1") });
const recordsOn = (phone) => phone.state.getState().records;
const idsIn = (records) =>
	["order", "preOrder"].flatMap((kind) => records.all(kind)).map(({ id }) => id);

test("on Free, what is open stays past the history window, and what is settled doesn't", async () => {
	const owner = await openTeaStall(server);
	const longAgo = Date.now() - 40 * DAY;
	const paid = await owner.send("order.sell", unpaidTea(owner), longAgo);
	const cancelled = await owner.send("preOrder.take", booking(owner), longAgo);
	const open = [
		await owner.send("order.sell", unpaidTea(owner), longAgo),
		await owner.send("preOrder.take", booking(owner), longAgo),
	];
	const phone = await openSyncedPhone(owner, server.url);
	assert.equal(idsIn(recordsOn(phone)).length, 4);

	await owner.send("order.collect", { orderId: paid, payments: cash("3") }, longAgo + DAY);
	await owner.send("preOrder.cancel", { id: cancelled }, longAgo + DAY);
	await phone.sync();
	assert.deepEqual(idsIn(recordsOn(phone)), open);
	assert.deepEqual(idsIn(await owner.records()), open);
	await assert.rejects(owner.http.get(`/history/order/${paid}`), { code: "missing" });
	assert.deepEqual((await owner.http.get("/history/order")).records, []);

	await owner.send("order.collect", { orderId: open[0], payments: cash("3") });
	await phone.sync();
	assert.equal(recordsOn(phone).get("order", open[0]).balance, "0");
});

test("they reach that location's sellers, and no other staff", async () => {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	const open = [
		await owner.send("order.sell", unpaidTea(owner), Date.now() - 9 * DAY),
		await owner.send("preOrder.take", booking(owner)),
	];
	const seenBy = async (terms) => idsIn(await (await hire(server, owner, terms)).records());
	const elsewhere = [{ locationId: await owner.addLocation("Pier") }];
	assert.deepEqual(await seenBy(), open);
	assert.deepEqual(await seenBy({ rights: { inventory: true } }), []);
	assert.deepEqual(await seenBy({ assignments: elsewhere }), []);
});

test("two offline phones start one pre-order, and what each does next reaches the one sale", async () => {
	const owner = await openTeaStall(server);
	const id = await owner.send("preOrder.take", booking(owner));
	const kitchen = await openSyncedPhone(owner, server.url);
	const counter = await openSyncedPhone(await signIn(server, owner.account.email), server.url);
	await kitchen.send("preOrder.start", { id });
	await counter.send("preOrder.start", { id });
	await counter.send("order.collect", { orderId: id, payments: cash("2") });
	for (const phone of [kitchen, counter, kitchen]) await phone.sync();

	for (const phone of [kitchen, counter]) {
		const orders = recordsOn(phone).all("order");
		assert.deepEqual(
			orders.map(({ number, total, balance }) => [number, total, balance]),
			[["A1", "3", "0"]],
		);
		assert.deepEqual(phone.state.getState().setbacks, []);
	}
	assert.equal(await owner.cups(), "8");
	assert.deepEqual(await auditTotals(server.context, owner.account), []);
});

test("a seller who has lost the right: deposit, sale and payment are held, and count once accepted", async () => {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	const ben = await hire(server, owner, { rights: {} });
	const booked = await owner.send("preOrder.take", booking(owner));
	const take = ben.command("preOrder.take", booking(ben), Date.now() - 50 * MINUTE);
	const startAndCollect = (id) => [
		ben.command("preOrder.start", { id }, Date.now() - 40 * MINUTE),
		ben.command("order.collect", { orderId: id, payments: cash("2") }),
	];
	const results = await ben.push([take, ...[take.id, booked].flatMap(startAndCollect)]);
	assert.deepEqual(new Set(results.map(({ status }) => status)), new Set(["held"]));

	const held = (await owner.records()).all("heldSale");
	assert.deepEqual(held.map(({ change }) => change.name).sort(), [
		"Pre-order",
		"Pre-order started",
	]);
	await owner.http.post("/held-sales/accept", { ids: held.map(({ id }) => id) });
	const records = await owner.records();
	assert.deepEqual(
		records.all("order").map(({ status }) => status),
		["claimed", "claimed"],
	);
	const [{ figures }] = records.all("tillTotal");
	assert.equal(figures.sales, "6");
	assert.deepEqual(figures.methods.cash, { orders: "2", sales: "4", deposits: "2" });
});
