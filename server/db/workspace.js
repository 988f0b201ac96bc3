/** Runs `core`'s rules on a business's stored records, within a transaction. */
import { Draft } from "@awning/core/records/draft.js";
import { writeChanges } from "./writeChanges.js";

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

export function openWorkspace(db, stored) {
	let draft = new Draft(stored);
	let writing;
	return {
		/**
		 * Calls `rule(draft)`, whole or not at all, and again until all that it reads is loaded. So a
		 * rule must do nothing but read and write the draft.
		 */
		async run(rule) {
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
		},

		/** Starts writing what has changed, or only some `kinds` of it, while further rules run. */
		async flush(kinds) {
			const changes = kinds ? draft.release(kinds) : draft.changes();
			if (Object.keys(changes).length === 0) return;
			const tombstone = tombstonesFor(changes, stored);
			stored.absorb(changes);
			if (!kinds) draft = new Draft(stored);
			await writing;
			writing = writeChanges(db, stored.businessId, { ...changes, tombstone }).then(
				(stamp) => (stored.stamp = stamp),
			);
			// A failure is thrown by whatever waits for this write next.
			writing.catch(() => {});
		},

		written: () => writing,
	};
}
