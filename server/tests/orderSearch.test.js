/** The phone and the server find the same orders, those that 1.0.0 stored among them. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { matchesFilter } from "@awning/core/sync/history.js";
import { signIn } from "../../dev/harness/actors.js";
import { startOnReleasedDatabase } from "./support/releasedDatabase.js";

const server = await startOnReleasedDatabase();
after(server.stop);

test("a search ignores accents and the shape of a quote, and covers sizes and options", async () => {
	const { http } = await signIn(server, "ana@example.com");
	const read = async (params) => (await http.get("/history/order", { params })).records;
	const idsOf = (orders) => orders.map(({ id }) => id).sort();
	const all = await read();
	const teas = ["cash-sale", "pier-sale", "refunded", "voided"];
	const searches = {
		jose: ["cash-sale"],
		"tra da": teas,
		"pearls LARGE": teas,
		"nan's latte": ["wallet-sale"],
		small: [],
	};
	for (const [search, ids] of Object.entries(searches)) {
		assert.deepEqual(idsOf(await read({ search })), ids, search);
		assert.deepEqual(idsOf(all.filter((order) => matchesFilter(order, { search }))), ids, search);
	}
});
