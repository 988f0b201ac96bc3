/** Cash, expenses and stock work wait for the owner as sales do, and staff can't rewrite the past. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays, businessDay, DAY } from "@awning/core/base/days.js";
import { cashUp } from "@awning/core/sales/cashUp.js";
import { hire, signIn } from "../../dev/harness/actors.js";
import { openSyncedPhone } from "../../dev/harness/syncedPhone.js";
import { startScratchServer } from "../../dev/server.js";
import { createMemoryStorage } from "../../dev/standIns/memoryStorage.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
after(server.stop);

const RIGHTS = { sales: true, inventory: true, expenses: true };
const statusesOf = (results) => results.map(({ status }) => status);

async function stallWithBen() {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	const ben = await hire(server, owner, { rights: RIGHTS });
	const { locationId } = owner;
	const benPath = `/members/${ben.account.memberId}`;
	const terms = { name: "Ben", rights: RIGHTS, assignments: [{ locationId }] };
	const held = async () => (await owner.records()).all("heldSale");
	return {
		owner,
		ben,
		held,
		place: { locationId, day: businessDay(Date.now(), (await owner.records()).business) },
		remove: () => owner.http.delete(benPath),
		setTerms: (changes) => owner.http.put(benPath, { ...terms, ...changes }),
		acceptAll: async () =>
			(await owner.http.post("/held-sales/accept", { ids: (await held()).map(({ id }) => id) }))
				.failed,
	};
}

const WITHDRAWALS = {
	"their removal": ({ remove }) => remove(),
	"the loss of their rights": ({ setTerms }) => setTerms({ rights: {} }),
	"a new assignment": ({ setTerms }) => setTerms({ assignments: [] }),
	"a move to Free": ({ owner }) => owner.setPlan("free"),
	async "the location's closing"({ owner }) {
		await owner.addLocation("Pier");
		await owner.http.put(`/locations/${owner.locationId}`, { name: "Old", active: false });
	},
};

for (const [name, withdraw] of Object.entries(WITHDRAWALS)) {
	test(`a whole shift that arrives after ${name} counts once it is accepted`, async () => {
		const stall = await stallWithBen();
		const { owner, ben, place } = stall;
		const cash = (kind, amount) => ben.command("cash.record", { ...place, kind, amount });
		const tea = (unitPrice) => teaSale(ben, { lines: [{ productId: "tea", qty: 1, unitPrice }] });
		const shift = [
			cash("float", 100),
			...["3", "5", "8"].map(tea),
			cash("paidOut", 80),
			ben.command("expense.save", { ...place, id: "gas", amount: 80, category: "other" }),
			cash("count", 36),
		];
		const lines = [{ itemId: "cup", counted: 3, at: shift.at(-1).createdAt }];
		shift.push(ben.command("stock.count", { ...place, kind: "closing", lines }));
		await withdraw(stall);
		await ben.push(shift).catch((error) => assert.equal(error.code, "removed"));
		assert.equal((await stall.held()).length, shift.length);

		assert.deepEqual(await stall.acceptAll(), []);
		const records = await owner.records();
		const { box } = cashUp(records.all("tillTotal")[0], records.all("cashEntry"));
		assert.deepEqual([box.expected, box.difference], ["36", "0"]);
		assert.equal(records.get("expense", "gas").memberId, ben.account.memberId);
		assert.equal(await owner.cups(), "3");
	});
}

test("the owner's own work that needs a plan waits until the plan has it", async () => {
	const { owner, place, held, acceptAll } = await stallWithBen();
	const gas = { ...place, id: "gas", category: "other", supplier: "Gasco" };
	await owner.setPlan("free");
	const results = await owner.push([
		owner.command("expense.save", { ...gas, amount: 8 }),
		owner.command("expense.save", { ...gas, amount: 80 }),
		owner.command("purchase.record", { ...place, lines: [{ itemId: "cup", qty: 5, total: 5 }] }),
	]);
	assert.deepEqual(statusesOf(results), ["held", "held", "held"]);
	const features = (await held()).map(({ change }) => change.feature);
	assert.deepEqual(features.sort(), ["expenseDetails", "purchases"]);
	const failed = await acceptAll();
	assert.equal(failed.filter(({ message }) => /needs Stall Pro/.test(message)).length, 2);
	await owner.setPlan("stallPro");
	assert.deepEqual(await acceptAll(), []);
	const { amount, supplier } = (await owner.records()).get("expense", "gas");
	assert.deepEqual([amount, supplier, await owner.cups()], ["80", "Gasco", "15"]);
});

test("what builds on held work waits with it once the right is back, unless it is the owner's to do", async () => {
	const { owner, ben, place, setTerms, acceptAll } = await stallWithBen();
	const opening = { ...place, qty: 10 };
	await setTerms({ rights: {} });
	await ben.push([
		ben.command("item.save", { id: "jam", name: "Jam", kind: "prepared", unit: "pc", opening }),
	]);
	await setTerms();
	const waste = { ...place, itemId: "jam", reason: "waste" };
	const mistake = ben.command("stock.adjust", { ...waste, qtyDelta: -9 });
	const results = await ben.push([
		mistake,
		ben.command("stock.adjust", { ...waste, qtyDelta: -1, replaces: mistake.id }),
		ben.command("recipe.save", { targetType: "item", targetId: "jam", yield: 1, lines: [] }),
	]);
	assert.deepEqual(statusesOf(results), ["held", "held", "refused"]);
	await acceptAll();
	assert.equal((await owner.records()).get("level", `jam:${place.locationId}`).qty, "9");
});

test("what staff date ten days back changes nothing, even from a phone that has never pulled", async () => {
	const { owner, ben, place, setTerms } = await stallWithBen();
	const then = Date.now() - 10 * DAY;
	const sale = teaSale(owner, {}, then);
	await owner.apply([sale]);
	const phone = Object.assign(await signIn(server, ben.account.email), place);
	const why = { orderId: sale.id, reason: "Cold", made: false };
	const rewrites = [
		["order.void", why],
		["order.refund", { ...why, method: "cash", lines: [{ index: 0, qty: 1 }] }],
		["order.method", { orderId: sale.id, payMethod: "bank" }],
		["cash.record", { ...place, day: addDays(place.day, -10), kind: "paidOut", amount: 20 }],
		["stock.adjust", { ...place, itemId: "cup", qtyDelta: -1, reason: "waste" }],
	];
	const results = await phone.push([teaSale(phone, {}, then)]);
	// The Backdate right is for sales only.
	await setTerms({ rights: { ...RIGHTS, backdate: true } });
	results.push(...(await phone.push(rewrites.map((pair) => phone.command(...pair, then + 1)))));
	assert.deepEqual(statusesOf(results), Array(6).fill("held"));
	const { record } = await owner.http.get(`/history/order/${sale.id}`);
	assert.deepEqual([record.log, await owner.cups()], [[], "8"]);
});

test("a sale that is accepted days later doesn't join the queue, but a fresh one does", async () => {
	const { owner, ben, setTerms, acceptAll } = await stallWithBen();
	await setTerms({ rights: {} });
	const sales = [teaSale(ben, {}, Date.now() - 2 * DAY), teaSale(ben)];
	await ben.push(sales);
	await acceptAll();
	const records = await owner.records();
	assert.deepEqual(statusesOf(sales.map(({ id }) => records.get("order", id))), [
		"claimed",
		"queued",
	]);
});

test("someone who starts next week gets the menu, but no orders, cash-up or expenses", async () => {
	const { owner, ben, place, setTerms } = await stallWithBen();
	await owner.apply([teaSale(owner)]);
	await owner.send("cash.record", { ...place, kind: "float", amount: 100 });
	await owner.send("expense.save", { ...place, id: "gas", amount: 8, category: "other" });
	const kinds = ["order", "tillTotal", "cashEntry", "expense"];
	async function seenFrom(from) {
		await setTerms({ assignments: [{ locationId: place.locationId, from }] });
		const records = await ben.records();
		assert.ok(records.get("product", "tea") && records.get("location", place.locationId));
		const pages = await Promise.all(kinds.map((kind) => ben.http.get(`/history/${kind}`)));
		return [...kinds.flatMap((kind) => records.all(kind)), ...pages.flatMap((page) => page.records)]
			.length;
	}
	assert.equal(await seenFrom(addDays(place.day, 7)), 0);
	assert.equal(await seenFrom(place.day), 8);
});

test("only the owner reads the audit log, and can narrow it by topic and person", async () => {
	const { owner, ben } = await stallWithBen();
	const sale = teaSale(ben, { discount: { type: "amount", value: 1 } });
	await ben.apply([sale]);
	await owner.send("order.void", { orderId: sale.id, reason: "Left", made: false });
	const actions = async (params) =>
		(await owner.http.get("/history/auditEntry", { params })).records.map(({ action }) => action);
	assert.deepEqual(await actions({ topic: "void" }), ["void"]);
	assert.deepEqual(await actions({ memberId: ben.account.memberId }), ["discount"]);
	await assert.rejects(ben.http.get("/history/auditEntry"), { code: "forbidden" });
	assert.deepEqual((await ben.records()).all("auditEntry"), []);
});

test("a verdict that a phone can't store yet doesn't break off its pull, and is taken later", async () => {
	const { owner, ben, setTerms, acceptAll } = await stallWithBen();
	const storage = createMemoryStorage();
	const phone = await openSyncedPhone(ben, server.url, storage);
	const setbacks = () => statusesOf(phone.state.getState().setbacks);
	await phone.send("order.sell", teaSale(ben).payload);
	await setTerms({ rights: {} });
	await phone.sync();
	await acceptAll();

	storage.beforeWrite = (key) => {
		if (key.includes("setback")) throw new Error("database or disk is full");
	};
	await phone.sync();
	assert.equal(phone.state.getState().error, null);
	assert.deepEqual(setbacks(), ["held"]);

	storage.beforeWrite = null;
	await owner.addLocation("Harbour");
	await phone.sync();
	assert.deepEqual(setbacks(), []);
});
