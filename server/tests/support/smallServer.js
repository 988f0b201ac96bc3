/** The production server under a 512 MB heap, with a well-behaved business that keeps selling on it. */
import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { startServerProcess } from "../../../dev/harness/serverProcess.js";
import { startScratchServer } from "../../../dev/server.js";
import { openTeaStall, teaSale } from "./teaStall.js";

export async function startSmallServer() {
	// This one signs people in, and shares its database with the one under test.
	const server = await startScratchServer();
	const tested = await startServerProcess({
		DATABASE_URL: server.databaseUrl,
		NODE_OPTIONS: "--max-old-space-size=512",
	});

	async function openStall(details) {
		const owner = await openTeaStall(server, details);
		owner.http.defaults.baseURL = tested.url;
		return owner;
	}

	/** Runs `work(owner)` for a new business, and fails if any of a neighbour's sales does meanwhile. */
	async function besideNeighbour(work) {
		const neighbour = await openStall();
		const owner = await openStall({ plan: "multiStall" });
		let isDone = false;
		async function keepSelling() {
			let sold = 0;
			do {
				await neighbour.apply([teaSale(neighbour)]);
				sold += 1;
				await pause(100);
			} while (!isDone);
			assert.equal(await neighbour.cups(), String(10 - 2 * sold));
		}
		await Promise.all([keepSelling(), work(owner).finally(() => (isDone = true))]);
	}

	return {
		...server,
		testBesideNeighbour: (title, work) => test(title, () => besideNeighbour(work)),
		stop: () => tested.stop().then(server.stop),
	};
}
