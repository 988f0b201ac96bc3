/** The one way that the server changes a business's records: lock, load, run in memory, write. */
import { LRUCache } from "lru-cache";
import { inTransaction } from "../db/pool.js";
import { runPrepared } from "../db/statement.js";
import { StoredRecords } from "../db/storedRecords.js";
import { openWorkspace } from "../db/workspace.js";

// What recent changes loaded, which is used again only if the business hasn't changed since.
const recent = new LRUCache({ maxSize: 200_000, sizeCalculation: (stored) => 1 + stored.size });

async function lock(db, businessId) {
	const { rows } = await runPrepared(db, "SELECT lock_business($1) AS stamp", [businessId]);
	const known = recent.get(businessId);
	recent.delete(businessId);
	return known?.stamp === rows[0].stamp ? known : new StoredRecords(businessId, rows[0].stamp);
}

/**
 * Calls `work({ run, flush, db })`, which is a workspace, in a transaction that holds the
 * business's lock. Once that has committed, it tells the business's other phones.
 */
export async function changeBusiness({ pool, nudges }, { businessId, tokenHash }, work) {
	let stored, stampBefore;
	const outcome = await inTransaction(pool, async (db) => {
		stored = await lock(db, businessId);
		stampBefore = stored.stamp;
		const { run, flush, written } = openWorkspace(db, stored);
		try {
			const result = await work({ run, flush, db });
			await flush();
			return result;
		} finally {
			await written();
		}
	});
	if (stored.stamp !== stampBefore) nudges.send(businessId, tokenHash);
	recent.set(businessId, stored.withoutHistory());
	return outcome;
}

/** `changeBusiness` for a change that is one rule. */
export const applyRule = (context, session, rule) =>
	changeBusiness(context, session, ({ run }) => run(rule));
