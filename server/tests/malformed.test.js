/** Seeded malformed input at every route and command: no 500, no hang and no changed record. */
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { pino } from "pino";
import { COMMANDS } from "@awning/core/sync/commands.js";
import fc from "../../dev/harness/fastCheck.js";
import { forgetRates } from "../../dev/harness/actors.js";
import createFakeMenuReader from "../../dev/standIns/fakeMenuReader.js";
import { readStored } from "../../dev/harness/readStored.js";
import { startScratchServer } from "../../dev/server.js";
import { commandRows } from "./support/commandRows.js";
import { openFullStall } from "./support/fullStall.js";
import { callRoute, routeRows } from "./support/routeRows.js";

const RUNS = {
	numRuns: Number(process.env.MALFORMED_RUNS ?? 60),
	timeout: 20_000,
	endOnFailure: true,
};

// The server survives a rule that crashes, but logs it, and here that counts as a failure too.
const logged = [];
const logger = pino({ level: "error" }, { write: (line) => logged.push(line) });
const server = await startScratchServer({ logger, menuReader: createFakeMenuReader() });
after(server.stop);

const junk = fc.oneof(
	fc.constantFrom(
		undefined,
		null,
		true,
		"",
		" ",
		"\0",
		"\ud83d",
		"NaN",
		"1e400",
		"-1",
		"0",
		"1,2,3",
		"__proto__",
		"constructor",
		"toString",
	),
	fc.constantFrom(
		-1,
		0,
		0.5,
		1e21,
		2 ** 53 - 1,
		"2027-02-30",
		"0000-01-01",
		"'; DROP TABLE orders; --",
		"9".repeat(2000),
		[],
		[[]],
		[null],
		{},
		{ toString: 1 },
	),
	fc.jsonValue({ maxDepth: 2 }),
	fc.string({ unit: "binary" }),
);

const pathsIn = (value) =>
	Object.entries(value && typeof value === "object" ? value : {}).flatMap(([key, child]) => [
		[key],
		...pathsIn(child).map((path) => [key, ...path]),
	]);

/** Copies of a valid value with one part of it, at any depth, replaced by junk. */
const spoiled = (valid) =>
	fc.tuple(fc.constantFrom(...pathsIn(valid)), junk).map(([path, replacement]) => {
		const copy = structuredClone(valid);
		path.slice(0, -1).reduce((node, key) => node[key], copy)[path.at(-1)] = replacement;
		return copy;
	});

/** Junk can be valid by chance, as a name. Whatever `attempt` says was refused must change nothing. */
async function checkRefusals(owner, inputs, attempt) {
	const read = async () => ({
		...(await readStored(server, owner.account.businessId)),
		heldSale: [],
	});
	let before = await read();
	const property = fc.asyncProperty(inputs, async (input) => {
		const wasRefused = await attempt(input);
		const stored = await read();
		assert.deepEqual(logged.splice(0), []);
		if (wasRefused) assert.deepEqual(stored, before);
		before = stored;
	});
	await fc.assert(property, RUNS);
}

for (const type of Object.keys(COMMANDS)) {
	test(type, async () => {
		const owner = await openFullStall(server);
		const { id, ...valid } = owner.command(type, commandRows(owner)[type].payload);
		await checkRefusals(owner, spoiled(valid), async (command) => {
			const [{ status }] = await owner.push([{ id: owner.command().id, ...command }]);
			return status !== "applied";
		});
	});
}

const takesInput = ([, { params, query, body, photo }]) => params || query || body || photo;

for (const [route] of Object.entries(routeRows({})).filter(takesInput)) {
	test(route, async () => {
		const owner = await openFullStall(server);
		const { params, query = {}, body, photo } = routeRows(owner)[route];
		const photos =
			photo &&
			fc.oneof(
				fc.constant(photo),
				fc.uint8Array(),
				fc.nat(photo.length).map((end) => photo.subarray(0, end)),
			);
		const inputs = fc.tuple(
			spoiled({ params, query, ...(body && { body }) }),
			photos ?? fc.constant(),
		);
		await checkRefusals(owner, inputs, async ([request, bytes]) => {
			await forgetRates(server);
			const { status, text } = await callRoute(server, owner.token, route, {
				...request,
				photo: bytes,
			});
			assert.ok(status < 500, text);
			return status >= 400;
		});
	});
}

test("a body that isn't JSON, and a path that isn't text, get a plain refusal", async () => {
	const headers = { "content-type": "application/json" };
	for (const [path, body] of [
		["/auth/code", "{"],
		["/auth/code", undefined],
		["/members/%E0%A4%A/invite", "{}"],
	]) {
		const reply = await fetch(server.url + path, { method: "POST", headers, body });
		assert.deepEqual([reply.status, (await reply.json()).error.code], [400, "invalid"]);
	}
});
