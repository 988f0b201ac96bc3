/** Runs `core`'s rules on a business's stored records, and writes what they change. */
import { randomUUID } from "node:crypto";
import { Draft } from "@awning/core/records/draft.js";
import { writeChanges } from "./writeChanges.js";

const INCOMPLETE = Symbol("read records that weren't loaded");

function tombstonesFor(changes, stored) {
	const tombstones = new Map();
	for (const [kind, changed] of Object.entries(changes)) {
		for (const [recordId, record] of changed) {
			if (record) continue;
			const id = `${kind}:${recordId}`;
			const locationId = stored.get(kind, recordId)?.locationId;
			tombstones.set(id, { id, kind, recordId, locationId });
		}
	}
	return tombstones;
}

/** Calls `work({ run, flush, db })`, writes what it changed, and resolves to its `result`. */
export async function inWorkspace(db, stored, work) {
	let draft = new Draft(stored);
	const writes = [];
	let lastWrite;

	/**
	 * Calls `rule(draft)`, whole or not at all, and again until all that it reads is loaded. So a
	 * rule must do nothing but read and write the draft.
	 */
	async function run(rule) {
		for (;;) {
			try {
				return draft.attempt(() => {
					const result = rule(draft);
					if (stored.misses.size > 0) throw INCOMPLETE;
					return result;
				});
			} catch (error) {
				if (stored.misses.size === 0) throw error;
				await Promise.all(writes);
				await stored.loadMisses(db);
			}
		}
	}

	/**
	 * Starts writing what has changed, or only some `kinds` of it, while further rules run. Long work
	 * awaits it, to stay no more than one write ahead of the database.
	 */
	function flush(kinds) {
		const changed = kinds ? draft.release(kinds) : draft.changes();
		if (Object.keys(changed).length === 0) return;
		const changes = { ...changed, tombstone: tombstonesFor(changed, stored) };
		stored.absorb(changed);
		if (!kinds) draft = new Draft(stored);
		lastWrite = { changes, after: stored.stamp, stamp: randomUUID() };
		stored.stamp = lastWrite.stamp;
		const write = writeChanges(db, stored.businessId, lastWrite);
		// A failure is thrown by whatever waits for the writes next.
		write.catch(() => {});
		writes.push(write);
		return writes.at(-2);
	}

	let result;
	try {
		result = await work({ run, flush, db });
		await flush();
	} finally {
		await Promise.all(writes);
	}
	return { result, stored, lastWrite };
}
