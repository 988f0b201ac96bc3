/** Phones and servers of different releases. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { z } from "zod";
import { COMMANDS } from "@awning/core/sync/commands.js";
import { PROTOCOL, PROTOCOL_HEADER } from "@awning/core/sync/protocol.js";
import { createStall } from "../../dev/harness/stall.js";
import { startScratchServer } from "../../dev/server.js";
import { openTeaStall, teaSale } from "./support/teaStall.js";

const server = await startScratchServer();
after(server.stop);

const speaking = (protocol) => ({ headers: { [PROTOCOL_HEADER]: protocol } });

test("a call from a newer app changes nothing, and can be made again after an update", async () => {
	const owner = await openTeaStall(server);
	const commands = [teaSale(owner)];
	await assert.rejects(owner.http.post("/sync", { commands }, speaking(PROTOCOL + 1)), {
		code: "serverBehind",
	});
	assert.equal(await owner.cups(), "10");
	await owner.apply(commands);
	assert.equal(await owner.cups(), "8");
});

test("calls with no number keep the first release's shapes", async () => {
	const owner = await openTeaStall(server);
	const sale = teaSale(owner);
	assert.deepEqual(await owner.http.post("/sync", { commands: [sale] }, speaking(null)), {
		results: [{ id: sale.id, status: "applied", error: null }],
	});
	const page = await owner.http.get("/sync", speaking(null));
	assert.equal(Object.keys(page).sort().join(), "cursor,more,now,records,removed,reset,today");
});

test("a save that doesn't know a field leaves it alone, though the field has a default", (t) => {
	const definition = COMMANDS["event.save"];
	const { schema } = definition;
	t.after(() => (definition.schema = schema));
	definition.schema = schema.safeExtend({ weather: z.string().default("unknown") });
	const stall = createStall();
	const day = stall.today();
	const fair = { id: "fair", name: "Fair", locationId: "main", startDate: day, endDate: day };
	stall.send("event.save", { ...fair, weather: "rain" });
	stall.send("event.save", { ...fair, name: "Fête" });
	const { name, weather } = stall.records().get("event", "fair");
	assert.deepEqual([name, weather], ["Fête", "rain"]);
});
