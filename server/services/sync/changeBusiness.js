/** How the server changes a business's records: load, run in memory, write, and tell its phones. */
import { LRUCache } from "lru-cache";
import { inTransaction } from "../../db/pool.js";
import { runPrepared } from "../../db/statement.js";
import { StoredRecords } from "../../db/storedRecords.js";
import { inWorkspace } from "../../db/workspace.js";

// What recent changes loaded, which is used again only if the business hasn't changed since.
const loaded = new LRUCache({ maxSize: 200_000, sizeCalculation: (stored) => 1 + stored.size });

function takeRecords(businessId, stamp) {
	const known = loaded.get(businessId);
	loaded.delete(businessId);
	return known?.stamp === stamp ? known : new StoredRecords(businessId, stamp);
}

function afterCommit({ nudges, recentChanges }, { businessId, tokenHash }, outcome) {
	const { stored, lastWrite, result } = outcome;
	if (lastWrite) {
		recentChanges.note(lastWrite);
		nudges.send(businessId, tokenHash);
	}
	loaded.set(businessId, stored.withoutHistory());
	return result;
}

/** Calls `work({ run, flush, db })`, which is a workspace, under the business's lock. */
export async function changeBusiness(context, session, work) {
	const { businessId } = session;
	const outcome = await inTransaction(context.pool, async (db) => {
		const { rows } = await runPrepared(db, "SELECT lock_business($1) AS stamp", [businessId]);
		return inWorkspace(db, takeRecords(businessId, rows[0].stamp), work);
	});
	return afterCommit(context, session, outcome);
}

/**
 * Calls `work({ run })` without waiting for the lock, and writes in a single trip. It fails as
 * `isOvertaken`, having changed nothing, if the business has changed since the session was read.
 */
export async function changeIfUndisturbed(context, session, work) {
	const stored = takeRecords(session.businessId, session.head.stamp);
	const outcome = await inWorkspace(context.pool, stored, ({ run }) => work({ run }));
	return afterCommit(context, session, outcome);
}

/** `changeBusiness` for a change that is one rule. */
export const applyRule = (context, session, rule) =>
	changeBusiness(context, session, ({ run }) => run(rule));
