/** The customer's page: what it shows and keeps back, what it weighs, and how it stays current. */
import assert from "node:assert/strict";
import { after, mock, test } from "node:test";
import { gzipSync } from "node:zlib";
import pg from "pg";
import { addDays, businessDay, DAY, MINUTE } from "@awning/core/base/days.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { menuCommands } from "../../dev/demo/menu.js";
import { signIn, signUp } from "../../dev/harness/actors.js";
import { startServerProcess } from "../../dev/harness/serverProcess.js";
import { saleOf } from "../../dev/harness/stall.js";
import { startScratchServer } from "../../dev/server.js";
import { limitRate } from "../middlewares/strangers.js";
import { HEARTBEAT } from "../services/customerPage/livePages.js";
import { eventually } from "./support/eventually.js";
import { openPage } from "./support/openPage.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

// Heartbeats come only when a test asks, so that none is counted among a sale's queries.
mock.timers.enable({ apis: ["setInterval"] });
let lead = 0;
const server = await startScratchServer({ proxies: 1, now: () => Date.now() + lead });
after(() => {
	mock.timers.reset();
	return server.stop();
});

function pass(time) {
	lead += time;
	mock.timers.tick(HEARTBEAT);
}

async function openStall(details) {
	const owner = await openTeaStall(server, details);
	const today = businessDay(server.context.now(), (await owner.records()).business);
	return Object.assign(owner, { today, key: await owner.showPage(owner.locationId) });
}

const visit = (path, headers) => fetch(`${server.url}/s/${path}`, { headers });
const sourceOf = async (...request) => (await visit(...request)).text();
const textOf = (source) =>
	source
		.replace(/<[^>]*>/g, " ")
		.replace(/\s+/g, " ")
		.trim();
const menuOf = async (...request) =>
	textOf(/<section id="menu".*<\/section>/s.exec(await sourceOf(...request))[0]);

async function watch(t, key, { at = server, address = "192.0.2.1" } = {}) {
	const page = await openPage(at, key, { "x-forwarded-for": address });
	t.after(page.close);
	return page;
}

async function watchMany(count, ...how) {
	const pages = [];
	while (pages.length < count) pages.push(await watch(...how));
	return pages;
}

async function sell(owner, number, details) {
	const sale = teaSale(owner, { number, ...details });
	await owner.apply([sale]);
	return sale.id;
}

const move = (owner, orderId, status) => owner.send("order.status", { orderId, status, seenAt: 0 });
const pagePath = ({ locationId }) => `/customer-pages/${locationId}`;

test("a location has no page until its owner turns one on", async () => {
	const owner = await signUp(server);
	const { showsPage, pageKey } = (await owner.records()).get("location", owner.locationId);
	assert.deepEqual({ showsPage, pageKey }, { showsPage: false, pageKey: null });
	for (const guess of ["null", owner.locationId, owner.account.businessId]) {
		assert.equal((await visit(guess)).status, 404);
	}
	const reply = await visit(await owner.showPage(owner.locationId));
	assert.match(await reply.text(), /There is no menu here yet/);
	assert.equal(reply.headers.get("set-cookie"), null);
	assert.match(reply.headers.get("content-security-policy"), /^default-src 'none';(?!.*unsafe)/);
});

test("it shows no customer's name, note, cost, stock level or takings", async (t) => {
	const owner = await openStall({ ownerName: "Zenobia", plan: "multiStall" });
	const { locationId, today, key } = owner;
	const elsewhere = await owner.addLocation("Hidden pier");
	const dates = { startDate: today, endDate: today, dailyGoal: 86_421, fee: 7531 };
	await owner.send("event.save", { id: "fair", name: "Fair", locationId, ...dates });
	await owner.send("event.save", { id: "other", name: "Wedding", locationId: elsewhere, ...dates });
	await owner.send("item.save", {
		id: "can",
		name: "Stored can",
		kind: "finished",
		unit: "pc",
		unitCost: "0.9753",
		opening: { locationId, qty: 64_209 },
	});
	await owner.send("product.save", { id: "cola", name: "Cola", basePrice: 2, itemId: "can" });
	await owner.send("product.save", {
		id: "away",
		name: "Oysters",
		basePrice: 9,
		availableAt: [elsewhere],
	});
	const lines = [{ productId: "tea", unitPrice: 3, qty: 41, note: "Lukewarm" }];
	await owner.send(
		"order.sell",
		saleOf(locationId, lines, {
			number: "A1",
			customer: "Quentin",
			note: "Owes me",
			tendered: 200,
		}),
	);
	await sell(owner, "A2", { locationId: elsewhere });

	const page = await watch(t, key);
	await eventually(() => page.updates.length > 0);
	assert.deepEqual(Object.keys(page.updates[0]), ["numbers", "quiet", "edition"]);
	assert.equal(textOf(page.updates[0].numbers), "Ready Nothing is ready just now. Preparing A1");
	assert.match(
		await menuOf(key),
		/^Menu On sale today Cola \$2.00 Tea \$3.00 Next dates Fair \w+, \w+ \d+$/,
	);
	const sent = [await sourceOf(key), await sourceOf(`${key}?wide`), page.updates[0].numbers].join();
	const { businessId, email } = owner.account;
	const words = ["Quentin", "Owes me", "Lukewarm", "Zenobia", "Stored can", "Hidden pier"];
	const figures = ["0.9753", "0.4321", "64209", "64,209", "123.00", "86421", "7,531"];
	for (const secret of [...words, ...figures, businessId, locationId, email]) {
		assert.ok(!sent.includes(secret), secret);
	}
});

test("the owner's text stays text", async (t) => {
	const text = `</script><img src=x onerror="go()">'&\${1}`;
	const escaped = "&lt;/script&gt;&lt;img src=x onerror=&quot;go()&quot;&gt;&#39;&amp;${1}";
	const owner = await openStall({ name: text, locationName: text });
	const { locationId, today, key } = owner;
	await owner.send("product.save", {
		id: "odd",
		name: text,
		category: text,
		basePrice: 1,
		variants: [{ id: "size", name: text, priceDelta: 1 }],
		modifierGroups: [
			{
				id: "group",
				name: text,
				min: 0,
				max: 1,
				options: [{ id: "option", name: text, price: 1 }],
			},
		],
	});
	await owner.send("event.save", {
		id: "fair",
		name: text,
		locationId,
		startDate: today,
		endDate: today,
	});
	await sell(owner, '"><img>');
	const source = await sourceOf(key);
	assert.equal(source.split(escaped).length - 1, 9);
	assert.doesNotMatch(source, /<img/);
	const page = await watch(t, key);
	await eventually(() => page.shows("preparing") === "&quot;&gt;&lt;img&gt;");
	assert.doesNotMatch(page.updates[0].numbers, /<img/);
});

test("with its font it is under 50 KB: the demo's menu as it is, and 300 products as they travel", async (t) => {
	const owner = await signUp(server);
	await owner.apply(menuCommands(owner.locationId).map((pair) => owner.command(...pair)));
	const key = await owner.showPage(owner.locationId);
	const usual = await sourceOf(key);
	const loaded = Array.from(usual.matchAll(/url\((.*?)\)| src="(.*?)"/g), ([, url]) => url);
	assert.deepEqual(loaded, ["../pages/fraunces.woff2"]);
	const font = (await (await visit(loaded[0])).arrayBuffer()).byteLength;

	const dish = (index) => ({ id: `dish${index}`, name: crypto.randomUUID(), basePrice: index });
	await owner.apply(
		Array.from({ length: 300 }, (_, index) => owner.command("product.save", dish(index))),
	);
	await owner.apply(
		Array.from({ length: 250 }, (_, index) => teaSale(owner, { number: `A${index}` })),
	);
	const large = await sourceOf(key);
	assert.equal(large.match(/href="#A/g).length, LIMITS.pageNumbers);
	assert.ok((await visit(key)).headers.has("content-encoding"));
	for (const bytes of [Buffer.byteLength(usual), gzipSync(usual).length, gzipSync(large).length]) {
		t.diagnostic(`${bytes + font} bytes`);
		assert.ok(bytes + font < 50_000);
	}
});

test("a sale causes as many queries with 500 open pages as with one", async (t) => {
	const owner = await openStall();
	const query = t.mock.method(pg.Client.prototype, "query");
	// The processes' own messages to each other come and go by the clock.
	const isOurs = ({ arguments: [sql] }) => !/pg_notify|socket_io/.test(sql.text ?? sql);
	async function queriesFor(number, pages) {
		query.mock.resetCalls();
		await sell(owner, number);
		await eventually(() => pages.every((page) => page.shows("preparing").endsWith(number)));
		return query.mock.calls.filter(isOurs).length;
	}
	const first = await watch(t, owner.key);
	await queriesFor("A1", [first]);
	const withOne = await queriesFor("A2", [first]);

	query.mock.resetCalls();
	const crowd = await watchMany(499, t, owner.key);
	await sourceOf(owner.key);
	assert.deepEqual(query.mock.calls.filter(isOurs), []);
	t.diagnostic(`${withOne} queries`);
	assert.ok(withOne > 0);
	assert.equal(await queriesFor("A3", [first, ...crowd]), withOne);
});

test("a page at another process follows the queue, and ends with its link", async (t) => {
	const at = await startServerProcess({ DATABASE_URL: server.databaseUrl });
	t.after(() => at.stop());
	const owner = await openStall();
	const page = await watch(t, owner.key, { at });
	const shows = (preparing, ready) =>
		eventually(() => page.shows("preparing") === preparing && page.shows("ready") === ready);
	const first = await sell(owner, "A1");
	const second = await sell(owner, "A2");
	await shows("A1 A2", "");
	await move(owner, first, "ready");
	await shows("A2", "A1");
	await owner.send("order.void", { orderId: second, reason: "Left", made: false });
	await shows("", "A1");
	await move(owner, first, "claimed");
	await shows("", "");
	await owner.http.post(pagePath(owner));
	await eventually(() => page.isGone && page.isClosed);
});

const ENDINGS = {
	"switched off": (owner) => owner.http.put(pagePath(owner), { showsPage: false }),
	replaced: (owner) => owner.http.post(pagePath(owner)),
	"of a deleted business": (owner) => owner.http.delete("/account"),
	async "of a deactivated location"(owner) {
		await owner.addLocation("Pier");
		await owner.http.put(`/locations/${owner.locationId}`, { name: "Main stall", active: false });
	},
};

for (const [how, end] of Object.entries(ENDINGS)) {
	test(`a link that is ${how} ends its open pages and its photos`, async (t) => {
		const owner = await openStall({ plan: "multiStall" });
		await owner.send("product.photo", { productId: "tea", picture: "/9j/BBBB" });
		const page = await watch(t, owner.key);
		await end(owner);
		await eventually(() => page.isGone && page.isClosed);
		assert.equal(await sourceOf(owner.key), await sourceOf("unknown"));
		assert.equal((await visit(`${owner.key}/photos/tea`)).status, 404);
	});
}

test("switching a page on again keeps its link, and replacing gives one that works", async () => {
	const owner = await openStall();
	await owner.http.put(pagePath(owner), { showsPage: false });
	assert.equal((await visit(owner.key)).status, 404);
	assert.equal(await owner.showPage(owner.locationId), owner.key);
	assert.equal((await visit(owner.key)).status, 200);
	await owner.http.post(pagePath(owner));
	assert.equal((await visit(await owner.showPage(owner.locationId))).status, 200);
	assert.equal((await visit(owner.key)).status, 404);
});

test("only the photos of what is on the menu are served", async () => {
	const owner = await openStall();
	await owner.send("product.photo", { productId: "tea", picture: "/9j/BBBB" });
	const [, path] = /<img src="(.*?)"/.exec(await sourceOf(owner.key));
	assert.equal(Buffer.from(await (await visit(path)).arrayBuffer()).toString("base64"), "/9j/BBBB");
	await owner.send("product.archive", { productId: "tea", archived: true });
	assert.equal((await visit(path)).status, 404);
});

test("the plain product beside a lone variant is named in the customer's language", async () => {
	const owner = await openStall();
	const variants = [{ id: "large", name: "Large", priceDelta: "1" }];
	await owner.send("product.save", { id: "mate", name: "Mate", basePrice: "2", variants });
	assert.match(await menuOf(owner.key, { "accept-language": "en" }), /Mate .* Standard .* Large/);
	assert.match(await menuOf(owner.key, { "accept-language": "pt" }), /Mate .* Padrão .* Large/);
});

test("it is in the customer's language, with their numbers and dates", async () => {
	const owner = await openStall();
	const { locationId, key } = owner;
	await owner.send("product.save", {
		id: "tea",
		name: "Tea",
		basePrice: "1234.5",
		allergens: ["milk"],
	});
	const startDate = `${Number(owner.today.slice(0, 4)) + 1}-08-15`;
	await owner.send("event.save", {
		id: "fair",
		name: "Fair",
		locationId,
		startDate,
		endDate: addDays(startDate, 1),
	});
	const expected = {
		"en-US": /^Menu .* \$1,234.50 Contains: Milk.* Aug 15/,
		"es-CO,en;q=0.5": /^Menú .* 1.234,50 Contiene: Leche.* 16 de ago/,
		"en;q=0.2,pt-BR": /^Cardápio .* 1.234,50 Contém: Leite.* 16 de ago/,
		id: /Dijual hari ini .*1.234,50 Mengandung: Susu.* 16 Agu/,
		"de-DE": /On sale today Tea 1.234,50 \$/,
		"*,x,en_GB,en--": /On sale today Tea \$1,234.50/,
	};
	for (const [languages, words] of Object.entries(expected)) {
		assert.match(await menuOf(key, { "accept-language": languages }), words);
	}
	assert.match(await sourceOf("unknown", { "accept-language": "es" }), /lang="es".*está cerrada/s);
});

test("open pages are limited for each address and each location, until some close", async (t) => {
	const { key } = await openStall();
	const crowd = await watchMany(LIMITS.pagesPerAddress, t, key, { address: "192.0.2.2" });
	assert.equal((await watch(t, key, { address: "192.0.2.2" })).status, 429);
	crowd.push(
		...(await watchMany(LIMITS.pagesPerLocation - crowd.length, t, key, { address: "192.0.2.3" })),
	);
	assert.ok(crowd.every(({ status }) => status === 200));
	assert.equal((await watch(t, key)).status, 429);
	assert.equal((await visit(key)).status, 200);
	assert.equal((await watch(t, (await openStall()).key)).status, 200);
	crowd[0].close();
	await eventually(async () => (await watch(t, key)).status === 200);
});

test("an address may ask only so often", async () => {
	const limit = limitRate();
	const ask = (ip) => new Promise((next) => limit({ ip }, {}, next));
	for (let count = 0; count < LIMITS.pageRequestsAMinute; count++) assert.ifError(await ask("a"));
	assert.equal((await ask("a")).code, "tooOften");
	assert.ifError(await ask("b"));
});

test("it says when the stall's till has gone quiet, though another phone syncs", async (t) => {
	const owner = await openStall();
	await sell(owner, "A1");
	const page = await watch(t, owner.key);
	const isQuiet = (source) => /out of touch/.test(source);
	assert.ok(!isQuiet(await sourceOf(owner.key)));
	pass(6 * MINUTE);
	await eventually(() => isQuiet(page.updates.at(-1)?.quiet));
	await (await signIn(server, owner.account.email)).records();
	pass(0);
	assert.ok(isQuiet(await sourceOf(owner.key)));
	await owner.records();
	pass(0);
	await eventually(() => !isQuiet(page.updates.at(-1).quiet));
});

test("what sold out today shows at once, and is back the next day with no sync", async (t) => {
	const owner = await openStall();
	const page = await watch(t, owner.key);
	const editions = () => page.updates.map(({ edition }) => edition);
	await eventually(() => editions().length === 1);
	await owner.send("product.soldOut", {
		productId: "tea",
		locationId: owner.locationId,
		soldOut: true,
		todayOnly: true,
	});
	await eventually(() => editions().at(-1) !== editions()[0]);
	assert.match(await menuOf(owner.key), /Tea Sold out$/);
	pass(DAY);
	await eventually(() => editions().at(-1) === editions()[0]);
	assert.match(await menuOf(owner.key), /Tea \$3.00$/);
});
