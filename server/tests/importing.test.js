/** Scanning a menu and saving imports through the API. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays, businessDay } from "@awning/core/base/days.js";
import { sum } from "@awning/core/base/decimal.js";
import createFakeMenuReader from "../../dev/standIns/fakeMenuReader.js";
import { readStored } from "../../dev/harness/readStored.js";
import { startScratchServer } from "../../dev/server.js";
import { SMALL_PHOTO } from "./support/fullStall.js";
import { callRoute } from "./support/routeRows.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer({ menuReader: createFakeMenuReader() });
after(server.stop);

async function openStall(details) {
	const owner = await openTeaStall(server, details);
	const today = businessDay(Date.now(), (await owner.records()).business);
	return Object.assign(owner, {
		daysAgo: (days) => addDays(today, -days),
		stored: () => readStored(server, owner.account.businessId),
		importItems: (rows) => owner.http.post("/imports/items", { rows }),
		importSales: (rows, locationId = owner.locationId) =>
			owner.http.post("/imports/sales", { locationId, rows }),
	});
}

/** Each day sells 3 teas for 9 on three rows, and a pie that isn't on the menu for 2.50. */
const salesOver = (owner, days) =>
	Array.from({ length: days }, (_, index) => owner.daysAgo(index)).flatMap((date) => [
		{ date, product: "Tea", productId: "tea", qty: "1", total: "2.9" },
		{ date, product: "Tea", productId: "tea", qty: "1", total: "3.1" },
		{ date, product: "Pie", qty: "1", total: "2.5" },
		{ date, product: "Chai", productId: "tea", qty: "1", total: "3" },
	]);
const dishes = (count) =>
	Array.from({ length: count }, (_, index) => ({ name: `Dish ${index}`, price: "2" }));
const salesIn = (dayTotals) => sum(dayTotals.map(({ figures }) => figures.sales ?? 0));

test("a scan answers with the reader's items, 30 times an hour", async () => {
	const owner = await openStall();
	const scan = () => callRoute(server, owner.token, "POST /menu-scan", { photo: SMALL_PHOTO });
	assert.deepEqual(JSON.parse((await scan()).text), await createFakeMenuReader().read());
	for (let count = 2; count <= 30; count++) assert.equal((await scan()).status, 200);
	assert.equal((await scan()).status, 429);
});

test("items sent twice at once are saved once", async () => {
	const owner = await openStall();
	const rows = [...dishes(1200), { name: "TEA", price: "3.499" }];
	await Promise.all([owner.importItems(rows), owner.importItems(rows)]);
	const records = await owner.records();
	assert.equal(records.all("product").length, 1201);
	assert.equal(records.get("product", "tea").basePrice, "3.5");
	assert.equal(records.get("recipe", "tea").lines.length, 1);
});

test("sales sent twice at once, beside a sale, count once and take no stock", async () => {
	const owner = await openStall();
	const rows = salesOver(owner, 200);
	await Promise.all([
		owner.importSales(rows),
		owner.apply([teaSale(owner)]),
		owner.importSales(rows),
	]);
	const { dayTotal, tillTotal, product } = await owner.stored();
	assert.equal(salesIn(dayTotal), "2303");
	assert.deepEqual(dayTotal[0].figures.products.tea, { qty: "3", sales: "9", cost: "2.5926" });
	assert.deepEqual(product.map(({ name, basePrice }) => `${name} ${basePrice}`).sort(), [
		"Pie 2.5",
		"Tea 3",
	]);
	assert.deepEqual([tillTotal.length, await owner.cups()], [1, "8"]);

	const shown = async () => (await owner.http.get("/history/dayTotal?limit=500")).records.length;
	assert.equal(await shown(), 31);
	await owner.setPlan("stallPro");
	assert.equal(await shown(), 200);
});

test("a refusal at the last row saves none of those before it", async () => {
	const owner = await openStall();
	await owner.importItems([{ name: "Tea", price: "3", variants: [{ name: "Hot", price: "3" }] }]);
	const before = await owner.stored();
	const rows = salesOver(owner, 200);
	await assert.rejects(
		owner.importSales([...rows, { ...rows[0], date: owner.daysAgo(-1) }]),
		/future/,
	);
	await assert.rejects(owner.importSales([...rows, { ...rows[0], productId: "gone" }]), {
		code: "missing",
	});
	const crowdedDay = dishes(2001).map(({ name }) => ({
		...rows[0],
		product: name,
		productId: null,
	}));
	await assert.rejects(owner.importSales(crowdedDay), /2,000 different products/);
	const tooManyVariants = { name: "Tea", price: "3", variants: dishes(200) };
	await assert.rejects(owner.importItems([...dishes(1200), tooManyVariants]), /Tea.* 200 variants/);
	await assert.rejects(owner.importItems(dishes(50_001)), /50,000/);
	assert.deepEqual(await owner.stored(), before);
});

test("imported sales are removed by location and period, and a read-only stall takes none", async () => {
	const owner = await openStall({ plan: "multiStall" });
	const rows = salesOver(owner, 10);
	const pier = await owner.addLocation("Pier");
	await owner.apply([teaSale(owner)]);
	await owner.importSales(rows);
	await owner.importSales(rows, pier);
	const remove = (period) =>
		owner.http.delete("/imports/sales", { params: { locationId: owner.locationId, ...period } });
	assert.deepEqual(await remove({ from: owner.daysAgo(3), to: owner.daysAgo(0) }), { days: 4 });
	assert.deepEqual(await remove(), { days: 6 });
	assert.equal(salesIn((await owner.stored()).dayTotal), "118");

	await owner.setPlan("free");
	await assert.rejects(owner.importSales(rows, pier), { code: "forbidden" });
});
