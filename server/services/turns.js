/** Runs each business's work one piece at a time, so that no business fills what all of them share. */
import pLimit from "p-limit";
import { LIMITS } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";

export const TOO_MANY_REQUESTS = phrase("limits.requestsAtOnce", { count: LIMITS.requestsAtOnce });

/** Returns `inTurn(businessId, work)`. */
export function createTurns() {
	const queues = new Map();
	return async (businessId, work) => {
		const queue = queues.get(businessId) ?? { run: pLimit(1), length: 0 };
		// A caller who hangs up no longer counts as a request, but their work is still queued.
		if (queue.length >= LIMITS.requestsAtOnce) throw new Refusal("tooOften", TOO_MANY_REQUESTS);
		queues.set(businessId, queue);
		queue.length += 1;
		try {
			return await queue.run(work);
		} finally {
			queue.length -= 1;
			if (queue.length === 0) queues.delete(businessId);
		}
	};
}
