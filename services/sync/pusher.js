/** Sends an outbox's commands in order, in batches that are sized to the signal. */
import { LIMITS } from "@awning/core/limits.js";
import { nextBatch, pushBatch } from "./exchange.js";

export function createPusher(http, outbox) {
	let batchSize = LIMITS.batchCommands;
	let offeredThrough = 0;

	const unoffered = () => outbox.unanswered().filter(({ place }) => place > offeredThrough);

	function noteArrival(batch) {
		offeredThrough = Math.max(offeredThrough, batch.at(-1).place);
		batchSize = Math.min(batchSize * 2, LIMITS.batchCommands);
	}

	async function pushFirstOf(entries) {
		const batch = nextBatch(entries, batchSize);
		try {
			const reply = await pushBatch(http, batch);
			noteArrival(reply.answered);
			return reply;
		} catch (error) {
			// On a weak signal, a smaller batch may get through in time.
			if (error.code === "timeout") batchSize = Math.ceil(batchSize / 4);
			if (error.code === "removed") noteArrival(batch);
			throw error;
		}
	}

	return {
		/** Resolves to the entries that were `answered`, with their `results`. */
		pushNext: () => pushFirstOf(outbox.unanswered()),

		hasUnoffered: () => unoffered().length > 0,

		/** A removed member's pushes are refused, but the server holds the sales in them for the owner. */
		offerNext: () =>
			pushFirstOf(unoffered()).catch((error) => {
				if (error.code !== "removed") throw error;
			}),
	};
}
