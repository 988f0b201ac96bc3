/** What a rule puts on a record reaches the database, or the write fails and says why. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { RECORD_LIMITS } from "@awning/core/base/limits.js";
import { isHistory, KINDS } from "@awning/core/records/kinds.js";
import { startScratchServer } from "../../dev/server.js";
import { TABLES } from "../db/tables.js";
import { applyRule } from "../services/sync/changeBusiness.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
after(server.stop);

const owner = await openTeaStall(server);
const change = (rule) => applyRule(server.context, owner.account, rule);

test("every kind of record has a table", () => {
	assert.deepEqual(
		Object.keys(KINDS).filter((kind) => !TABLES[kind]),
		[],
	);
});

test("every kind that is read whole has a limit", () => {
	const unlimited = Object.keys(KINDS).filter((kind) => !isHistory(kind) && !RECORD_LIMITS[kind]);
	assert.deepEqual(unlimited, ["business"]);
});

test("a field with no column fails its write, by name", async () => {
	await assert.rejects(
		change((draft) => draft.put("product", { ...draft.need("product", "tea"), aroma: "smoky" })),
		/tables.js has no column for product.aroma/,
	);
});

test("the database refuses an order or a stock entry at a location that it doesn't have", async () => {
	const sale = teaSale(owner);
	await owner.apply([sale]);
	for (const kind of ["order", "stockEntry"]) {
		await assert.rejects(
			change((draft) =>
				draft.put(kind, { ...draft.need(kind, sale.id), id: "stray", locationId: "nowhere" }),
			),
			/violates foreign key/,
		);
	}
});
