/** How the server changes a business's records: load, run in memory, write, and tell its phones. */
import { setTimeout as pause } from "node:timers/promises";
import { LIMITS } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { inTransaction } from "../../db/pool.js";
import { runPrepared } from "../../db/statement.js";
import { inWorkspace } from "../../db/workspace.js";
import { createTurns } from "../turns.js";

const TRY_LOCK = "SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0)) AS taken";
const RETRY_PAUSE = 20;

const inTurn = createTurns();

/** It holds no connection between tries, so a lock that another process keeps can't fill the pool. */
async function underLock(pool, businessId, deadline, work) {
	for (;;) {
		const outcome = await inTransaction(pool, async (db) => {
			const { rows } = await runPrepared(db, TRY_LOCK, [businessId]);
			return rows[0].taken ? inWorkspace(db, businessId, work) : null;
		});
		if (outcome) return outcome;
		if (performance.now() > deadline) {
			throw new Refusal("busy", phrase("server.busy", { seconds: LIMITS.lockSeconds }));
		}
		await pause(RETRY_PAUSE);
	}
}

/** Calls `work({ run, flush, db })`, which is a workspace, under the business's lock. */
export async function changeBusiness({ pool, nudges }, { businessId, tokenHash }, work) {
	const deadline = performance.now() + LIMITS.lockSeconds * 1000;
	const { result, hasWritten } = await inTurn(businessId, () =>
		underLock(pool, businessId, deadline, work),
	);
	if (hasWritten) nudges.send(businessId, tokenHash);
	return result;
}

/** `changeBusiness` for a change that is one rule. */
export const applyRule = (context, session, rule) =>
	changeBusiness(context, session, ({ run }) => run(rule));
