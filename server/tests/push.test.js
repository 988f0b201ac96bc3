/** What the server does with the commands that phones send. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { pino } from "pino";
import { HOUR } from "@awning/core/base/days.js";
import { hire } from "../../dev/harness/actors.js";
import { startScratchServer } from "../../dev/server.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer({ logger: pino({ level: "silent" }) });
after(server.stop);

const statuses = (results) => results.map(({ status }) => status);

test("a sale pushed twice at once, and twice in one batch, is one order", async () => {
	const owner = await openTeaStall(server);
	const sale = teaSale(owner);
	const [once, twice] = await Promise.all([owner.push([sale]), owner.push([sale, sale])]);
	assert.deepEqual(statuses([...once, ...twice]), ["applied", "applied", "applied"]);
	assert.equal((await owner.records()).all("order").length, 1);
	assert.equal(await owner.cups(), "8");
});

test("a repeat gets the first result, even if it would now apply", async () => {
	const owner = await openTeaStall(server);
	const lines = [{ itemId: "cup", qty: 1, total: 1 }];
	const purchase = owner.command("purchase.record", { locationId: owner.locationId, lines });
	const first = await owner.push([purchase]);
	await owner.setPlan("stallPro");
	assert.equal(first[0].error.code, "plan");
	assert.deepEqual(await owner.push([purchase]), first);
});

test("bad commands never block the rest, and a sale's odd text is cleaned", async () => {
	const owner = await openTeaStall(server);
	const expense = { id: "fee", locationId: owner.locationId, amount: 5, category: "other" };
	const odd = teaSale(owner, { customer: "A\0na \ud83d", note: "x".repeat(5000) });
	const results = await owner.push([
		null,
		owner.command("constructor", {}),
		owner.command("expense.save", { ...expense, day: "2027-02-30" }),
		owner.command("expense.save", { ...expense, day: "2020-01-01", amount: "NaN" }),
		teaSale(owner, { lines: "\0" }),
		odd,
	]);
	assert.deepEqual(statuses(results), [
		"refused",
		"refused",
		"refused",
		"refused",
		"held",
		"applied",
	]);
	const { customer, note } = (await owner.records()).get("order", odd.id);
	assert.deepEqual([customer, note.length], ["Ana", 1000]);
});

test("a sale that the database itself rejects is held, and its batch goes on", async () => {
	const owner = await openTeaStall(server);
	await server.context.pool.query("ALTER TABLE orders ADD CHECK (customer <> 'unstorable')");
	const results = await owner.push([
		teaSale(owner),
		teaSale(owner, { customer: "unstorable" }),
		teaSale(owner),
	]);
	assert.deepEqual(statuses(results), ["applied", "held", "applied"]);
	assert.equal(await owner.cups(), "6");
});

test("a sale applies at the price charged after its product changed, sold out and was archived", async () => {
	const owner = await openTeaStall(server);
	const sale = teaSale(owner);
	await owner.send("product.save", { id: "tea", name: "Dearer tea", basePrice: 9 });
	await owner.send("product.soldOut", {
		productId: "tea",
		locationId: owner.locationId,
		soldOut: true,
	});
	await owner.send("product.archive", { productId: "tea", archived: true });
	await owner.apply([sale]);
	const { total, estCost, lines } = (await owner.records()).get("order", sale.id);
	assert.deepEqual([total, estCost, lines[0].name], ["3", "0.8642", "tea"]);
});

test("a line keeps the price that was charged, in the sale's own currency", async () => {
	const owner = await openTeaStall(server);
	const sale = teaSale(owner, {
		currency: "JPY",
		lines: [{ productId: "tea", unitPrice: "4.5", qty: 2 }],
	});
	await owner.apply([sale]);
	const { total, lines } = (await owner.records()).get("order", sale.id);
	assert.deepEqual([total, lines[0].unitPrice], ["10", "5"]);
});

test("with a clock two hours fast, commands apply in order and no later than their arrival", async () => {
	const owner = await openTeaStall(server);
	const fast = Date.now() + 2 * HOUR;
	const count = {
		locationId: owner.locationId,
		kind: "opening",
		lines: [{ itemId: "cup", counted: 50, at: fast + 2 }],
	};
	await owner.apply([
		teaSale(owner, {}, fast + 1),
		owner.command("stock.count", count, fast + 2),
		teaSale(owner, {}, fast + 3),
	]);
	assert.ok((await owner.records()).all("order").every(({ soldAt }) => soldAt <= Date.now()));
	assert.equal(await owner.cups(), "48");
});

test("without the backdate right, a backdated sale and one from a turned-back clock are held", async () => {
	const owner = await openTeaStall(server, { plan: "multiStall" });
	for (const [backdate, expected] of [
		[false, "held"],
		[true, "applied"],
	]) {
		const staff = await hire(server, owner, { rights: { sales: true, backdate } });
		await staff.records();
		const earlier = Date.now() - 2 * HOUR;
		const sales = [
			teaSale(staff, { backdatedTo: earlier }),
			teaSale(staff, {}, earlier),
			teaSale(staff, {}, Date.now() - HOUR / 2),
		];
		assert.deepEqual(statuses(await staff.push(sales)), [expected, expected, "applied"]);
	}
});

test("a batch past its limits is refused whole, with the limit named", async () => {
	const owner = await openTeaStall(server);
	await assert.rejects(
		owner.push(Array.from({ length: 201 }, () => teaSale(owner))),
		/200 commands/,
	);
	await assert.rejects(owner.push([teaSale(owner, { note: "x".repeat(4.2e6) })]), /4 MB/);
	assert.equal(await owner.cups(), "10");
	await owner.apply(Array.from({ length: 200 }, () => teaSale(owner)));
	assert.equal(await owner.cups(), "-390");
});

test("a command past a limit is refused, with the limit named", async () => {
	const owner = await openTeaStall(server);
	const product = { id: "p", name: "P", basePrice: 1 };
	const adjustment = {
		locationId: owner.locationId,
		itemId: "cup",
		qtyDelta: 1,
		reason: "received",
	};
	const results = await owner.push([
		owner.command("product.save", { ...product, name: "x".repeat(121) }),
		owner.command("product.save", { ...product, basePrice: "1000000000001" }),
		owner.command("product.save", { ...product, recipe: { yield: 1, lines: Array(201).fill({}) } }),
		owner.command("stock.adjust", { ...adjustment, note: "x".repeat(1001) }),
		owner.command("stock.adjust", { ...adjustment, qtyDelta: "1000000001" }),
	]);
	assert.deepEqual(
		results.map(({ error }) => error.message.match(/\d[\d,]*/)[0]),
		["120", "1,000,000,000,000", "200", "1,000", "1,000,000,000"],
	);
});
