/** Waiting for something that another process does. */
import assert from "node:assert/strict";
import { setTimeout as pause } from "node:timers/promises";

const MOST_TRIES = 1000;

/** Resolves once `isSo()` does to something truthy. */
export async function eventually(isSo) {
	for (let tries = 0; !(await isSo()); tries++) {
		assert.ok(tries < MOST_TRIES, `It never came true: ${isSo}`);
		await pause(20);
	}
}
