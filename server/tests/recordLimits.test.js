/** What one business may store is bounded, and each refusal names its limit. */
import assert from "node:assert/strict";
import { after } from "node:test";
import { addDays, businessDay } from "@awning/core/base/days.js";
import { hire } from "../../dev/harness/actors.js";
import { recipeOf } from "../../dev/harness/stall.js";
import { findSession } from "../services/accounts/sessions.js";
import { loadViewer } from "../services/sync/viewer.js";
import { SMALL_PHOTO } from "./support/fullStall.js";
import { uploadPhoto } from "./support/photos.js";
import { startSmallServer } from "./support/smallServer.js";
import { teaSale } from "./support/teaStall.js";

const server = await startSmallServer();
const { pool } = server.context;
after(server.stop);

const { testBesideNeighbour } = server;
const many = (length, make) => Array.from({ length }, (_, index) => make(index));
const outcomesOf = (results) => [
	...new Set(results.map(({ status, error }) => error?.message ?? status)),
];

const groupOf = (id) => ({
	id,
	name: id,
	min: 0,
	max: 1,
	options: many(200, (index) => ({ id: `${id}o${index}`, name: `No. ${index}`, price: 1 })),
});

testBesideNeighbour(
	"a product with 3,000 options can't be copied 1,000 times, or grown for ever",
	async (owner) => {
		const modifierGroups = many(15, (index) => groupOf(`g${index}`));
		await owner.send("product.save", { id: "big", name: "Big", basePrice: 1, modifierGroups });
		await owner.send("product.save", {
			id: "more",
			name: "More",
			basePrice: 1,
			modifierGroups: many(5, (index) => groupOf(`m${index}`)),
		});
		const grow = (index) =>
			owner.command("product.copyGroup", {
				productId: "more",
				groupId: `m${index}`,
				toProductIds: ["big"],
			});
		assert.deepEqual(outcomesOf(await owner.push(many(5, grow))), [
			"applied",
			"Each of a business's products can take up 250 KB at most.",
		]);

		const copy = () => owner.command("product.duplicate", { productId: "big", name: "Copy" });
		const results = [];
		while (results.length < 1000) results.push(...(await owner.push(many(200, copy))));
		assert.deepEqual(outcomesOf(results), [
			"applied",
			"A business's products can take up 8 MB at most.",
		]);
		const copies = results.filter(({ status }) => status === "applied");
		assert.equal((await owner.records()).all("product").length, 3 + copies.length);
		await owner.apply([teaSale(owner)]);
	},
);

testBesideNeighbour(
	"a command over 250 KB is refused, and not held even as a sale",
	async (owner) => {
		const results = await owner.push([
			teaSale(owner, { lines: "x".repeat(3.9e6) }),
			teaSale(owner),
		]);
		assert.deepEqual(outcomesOf(results), ["The limit is 250 KB for one change.", "applied"]);
		assert.deepEqual((await owner.records()).all("heldSale"), []);
	},
);

testBesideNeighbour(
	"with no room to hold a sale, its push waits until the owner makes some",
	async (owner) => {
		const unreadable = () => teaSale(owner, { lines: "x".repeat(250_000) });
		const held = [];
		while (held.length < 100) held.push(...(await owner.push(many(10, unreadable))));
		const waiting = [unreadable()];
		await assert.rejects(owner.push(waiting), { code: "limit", message: /held .* 24 MB/ });
		assert.equal((await owner.records()).all("heldSale").length, 100);
		await owner.http.post("/held-sales/dismiss", { ids: held.map(({ id }) => id) });
		assert.equal((await owner.push(waiting))[0].status, "held");
	},
);

testBesideNeighbour(
	"small sales that make huge orders are taken singly, and paged by size",
	async (owner) => {
		const itemIds = many(200, (index) => `${index}`.padStart(64, "i"));
		await owner.apply(
			itemIds.map((id) =>
				owner.command("item.save", { id, name: id, kind: "ingredient", unit: "g" }),
			),
		);
		const recipe = recipeOf(Object.fromEntries(itemIds.map((id) => [id, 1])));
		await owner.send("product.save", { id: "stew", name: "Stew", basePrice: 1, recipe });
		const lines = many(200, () => ({ productId: "stew", qty: 1, unitPrice: 1 }));
		// Each order is nearly 3 MB, as every line keeps what it used.
		const sales = many(25, () => teaSale(owner, { lines }));
		await owner.apply(sales);

		const first = await owner.http.get("/history/order");
		const second = await owner.http.get("/history/order", { params: { before: first.next } });
		const idsOf = (records) => records.map(({ id }) => id);
		assert.deepEqual(
			idsOf([...first.records, ...second.records]),
			idsOf(sales.slice(-4)).reverse(),
		);

		const moves = sales.map(({ id }) => ({ orderId: id, status: "ready", seenAt: 0 }));
		const [{ status, error }] = await owner.push([
			owner.command("queue.move", { locationId: owner.locationId, moves }),
		]);
		assert.equal(status, "refused");
		assert.match(error.message, /64 MB/);
	},
);

testBesideNeighbour(
	"imports stop at 10,000 products, and one that would pass that saves nothing",
	async (owner) => {
		const importItems = (count, name) =>
			owner.http.post("/imports/items", {
				rows: many(count, (index) => ({
					name: `${name} ${index}`,
					price: "1",
					category: "",
					variants: [],
				})),
			});
		const refusal = { code: "limit", message: "A business can have 10,000 products at most." };
		await assert.rejects(importItems(10_000, "Bun"), refusal);
		await importItems(9999, "Roll");
		await assert.rejects(importItems(1, "Bao"), refusal);
	},
);

const eventOf = ({ locationId }, id, day, shifts) => ({
	id,
	name: "Fair",
	locationId,
	startDate: day,
	endDate: day,
	shifts,
});

testBesideNeighbour(
	"events stop at 3,000, and a staff member's pull loads only their own",
	async (owner) => {
		const staff = await hire(server, owner);
		const today = businessDay(Date.now(), (await owner.records()).business);
		const save = (id, date, memberIds = []) =>
			owner.command(
				"event.save",
				eventOf(
					owner,
					id,
					date,
					memberIds.map((memberId) => ({ memberId, date })),
				),
			);
		await owner.apply([
			save("over", addDays(today, -1), [staff.account.memberId]),
			save("own", today, [staff.account.memberId]),
			...many(2998, (index) => save(`e${index}`, addDays(today, 1 + index))),
		]);
		const results = await owner.push([
			save("extra", "2020-01-01"),
			owner.command("event.delete", { id: "e0" }),
			save("extra", "2020-01-01"),
		]);
		assert.deepEqual(
			results.map(({ error }) => error?.message),
			["A business can have 3,000 events at most.", undefined, undefined],
		);

		const loaded = [];
		async function query(statement) {
			const result = await pool.query(statement);
			loaded.push(...result.rows[0].events.map(({ id }) => id));
			return result;
		}
		const session = await findSession(server.context, staff.token);
		const viewer = await loadViewer({ ...server.context, pool: { query } }, session);
		assert.deepEqual(loaded, ["own"]);
		assert.deepEqual(viewer.eventIds, ["own"]);
	},
);

testBesideNeighbour(
	"a business that was past a limit before there was one can still edit",
	async (owner) => {
		await pool.query(
			`INSERT INTO locations (business_id, id, version, name, active, read_only, created_at)
		SELECT $1, n, 1, n, false, false, now() FROM generate_series(1, 250) n`,
			[owner.account.businessId],
		);
		await owner.http.put(`/locations/${owner.locationId}`, { name: "A much longer name" });
		await assert.rejects(owner.addLocation("Pier"), /200 locations at most/);
	},
);

testBesideNeighbour(
	"photos for orders that don't exist stop at 100, and real ones still go in",
	async (owner) => {
		const upload = (id) => uploadPhoto(owner, { id, kind: "order", recordId: id }, SMALL_PHOTO);
		const sell = (id, changes) =>
			owner.push([{ ...teaSale(owner, { proofPhotoId: id, ...changes }), id }]);
		for (let index = 0; index < 100; index++) await upload(`early${index}`);
		await assert.rejects(upload("extra"), { code: "limit", message: /100 photos/ });
		await sell("sold").then(() => upload("sold"));
		await sell("held", { tendered: 1 }).then(() => upload("held"));
		await sell("early0").then(() => upload("extra"));
	},
);
