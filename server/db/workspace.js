/** Runs `core`'s rules on a business's stored records, and writes what they change. */
import { Draft } from "@awning/core/records/draft.js";
import { prepareWrite } from "./writeChanges.js";

const INCOMPLETE = Symbol("read records that weren't loaded");

function tombstonesFor(changes, stored) {
	const tombstones = new Map();
	for (const [kind, changed] of Object.entries(changes)) {
		for (const [recordId, record] of changed) {
			if (record) continue;
			const [id, locationId] = [`${kind}:${recordId}`, stored.get(kind, recordId)?.locationId];
			tombstones.set(id, { id, kind, recordId, locationId });
		}
	}
	return tombstones;
}

/** Calls `work({ run, flush, db })`, writes what it changed, and resolves to its `result`. */
export async function inWorkspace(db, stored, work) {
	let draft = new Draft(stored);
	let writing, lastWrite;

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
				await writing;
				await stored.loadMisses(db);
			}
		}
	}

	/** Starts writing what has changed, or only some `kinds` of it, while further rules run. */
	async function flush(kinds) {
		const changed = kinds ? draft.release(kinds) : draft.changes();
		if (Object.keys(changed).length === 0) return;
		const changes = { ...changed, tombstone: tombstonesFor(changed, stored) };
		stored.absorb(changed);
		if (!kinds) draft = new Draft(stored);
		const write = prepareWrite(stored.businessId, changes);
		await writing;
		writing = write(db, stored.stamp).then((stamp) => {
			lastWrite = { changes, after: stored.stamp, stamp };
			stored.stamp = stamp;
		});
		// A failure is thrown by whatever waits for this write next.
		writing.catch(() => {});
	}

	let result;
	try {
		result = await work({ run, flush, db });
		await flush();
	} finally {
		await writing;
	}
	return { result, stored, lastWrite };
}
