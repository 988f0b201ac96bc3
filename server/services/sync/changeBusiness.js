/** How the server changes a business's records: load, run in memory, write, and tell its phones. */
import { inTransaction } from "../../db/pool.js";
import { runPrepared } from "../../db/statement.js";
import { inWorkspace } from "../../db/workspace.js";

/** Calls `work({ run, flush, db })`, which is a workspace, under the business's lock. */
export async function changeBusiness({ pool, nudges }, { businessId, tokenHash }, work) {
	const { result, hasWritten } = await inTransaction(pool, async (db) => {
		await runPrepared(db, "SELECT lock_business($1)", [businessId]);
		return inWorkspace(db, businessId, work);
	});
	if (hasWritten) nudges.send(businessId, tokenHash);
	return result;
}

/** `changeBusiness` for a change that is one rule. */
export const applyRule = (context, session, rule) =>
	changeBusiness(context, session, ({ run }) => run(rule));
