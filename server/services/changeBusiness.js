/** The one way that the server changes a business's records: lock, load, run in memory, write. */
import { Draft } from "@awning/core/records/draft.js";
import { inTransaction } from "../db/pool.js";
import { runPrepared } from "../db/statement.js";
import { StoredRecords } from "../db/storedRecords.js";
import { writeChanges } from "../db/writeChanges.js";

const INCOMPLETE = Symbol("read records that weren't loaded");

function tombstonesFor(changes, stored) {
	const tombstones = new Map();
	for (const [kind, changed] of Object.entries(changes)) {
		for (const [recordId, record] of changed) {
			if (record) continue;
			const id = `${kind}:${recordId}`;
			tombstones.set(id, {
				id,
				kind,
				recordId,
				locationId: stored.get(kind, recordId)?.locationId,
			});
		}
	}
	return tombstones;
}

/**
 * Calls `work({ run, flush, db })` in a transaction that holds the business's lock, and tells its
 * other phones once that has committed. `run(rule)` calls `rule(draft)`, whole or not at all, and again
 * until all that it reads is loaded, so a rule must do nothing but read and write the draft.
 * Long work calls `flush()` between rules, to write what it has so far, uncommitted, and forget it.
 */
export async function changeBusiness({ pool, nudges }, { businessId, tokenHash }, work) {
	let changed = false;
	const outcome = await inTransaction(pool, async (db) => {
		await runPrepared(db, "SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [businessId]);
		let stored = new StoredRecords(db, businessId);
		let draft = new Draft(stored);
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
					await stored.loadMisses();
				}
			}
		}
		async function flush() {
			const changes = draft.changes();
			if (Object.keys(changes).length > 0) {
				changed = true;
				const tombstone = tombstonesFor(changes, stored);
				await writeChanges(db, businessId, { ...changes, tombstone });
			}
			stored = new StoredRecords(db, businessId);
			draft = new Draft(stored);
		}
		const result = await work({ run, flush, db });
		await flush();
		return result;
	});
	if (changed) nudges.send(businessId, tokenHash);
	return outcome;
}

/** `changeBusiness` for a change that is one rule. */
export const applyRule = (context, session, rule) =>
	changeBusiness(context, session, ({ run }) => run(rule));
