/** A phone may send a batch before its last is answered. This keeps the later one waiting its turn. */
import { setTimeout as pause } from "node:timers/promises";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { runPrepared } from "../../db/statement.js";

// About eight seconds in all, which is well within a phone's patience.
const PAUSES = [5, 10, 20, 40, 80, 160, ...Array(30).fill(250)];
const FIND_RESULT = "SELECT FROM command_results WHERE business_id = $1 AND id = $2";

/** Whether each push in this process got through, by its business and its last command. */
const underWay = new Map();

async function untilAnswered(pool, businessId, id) {
	for (const time of PAUSES) {
		if (await underWay.get(`${businessId} ${id}`)) return;
		if ((await runPrepared(pool, FIND_RESULT, [businessId, id])).rowCount > 0) return;
		await pause(time);
	}
	throw new Refusal("busy", phrase("server.push.outOfTurn"));
}

/** Calls `work` for the push that ends with `lastId`, once the command `after` has its result. */
export async function inTurn({ pool }, { businessId }, { after, lastId }, work) {
	if (after) await untilAnswered(pool, businessId, after);
	const key = `${businessId} ${lastId}`;
	const outcome = work();
	underWay.set(
		key,
		outcome.then(Boolean, () => false),
	);
	return outcome.finally(() => underWay.delete(key));
}
