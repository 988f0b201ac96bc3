/**
 * Sends an outbox's commands in order, in batches that are sized to the signal. On a good signal,
 * the next batch travels while the server works on this one.
 */
import { LIMITS } from "@awning/core/base/limits.js";
import { nextBatch, pushBatch } from "./exchange.js";

const QUICK_ANSWER = 2000;
// Packing full batches takes long enough to hold up a tap, so a phone with no signal retries with few.
const TRIAL_BATCH = 10;

export function createPusher(http, outbox) {
	let batchSize = LIMITS.batchCommands;
	let isSignalGood = true;
	let isCutOff = false;
	let offeredThrough = 0;
	let sentAhead = null;

	const unansweredAfter = (last) => outbox.unanswered().filter(({ place }) => place > last);
	const mostToSend = () => (isCutOff ? Math.min(batchSize, TRIAL_BATCH) : batchSize);

	function noteArrival(batch) {
		isCutOff = false;
		offeredThrough = Math.max(offeredThrough, batch.at(-1).place);
		batchSize = Math.min(batchSize * 2, LIMITS.batchCommands);
	}

	function sendFirstOf(entries, after) {
		const batch = nextBatch(entries, mostToSend());
		const reply = pushBatch(http, batch, after);
		// Nobody waits for a batch that was sent ahead of one that failed.
		reply.catch(() => {});
		return { batch, reply, sentAt: performance.now() };
	}

	async function answerTo({ batch, reply, sentAt }) {
		try {
			const answer = await reply;
			isSignalGood = performance.now() - sentAt < QUICK_ANSWER;
			noteArrival(answer.answered);
			if (answer.answered.length < batch.length) sentAhead = null;
			return answer;
		} catch (error) {
			// On a weak signal, a smaller batch by itself may get through in time.
			if (error.code === "timeout") batchSize = Math.ceil(batchSize / 4);
			if (error.code === "unreachable") isCutOff = true;
			if (error.code === "removed") noteArrival(batch);
			else sentAhead = null;
			throw error;
		}
	}

	function takeOrSend(entries) {
		const sent = sentAhead ?? sendFirstOf(entries);
		sentAhead = null;
		return sent;
	}

	function sendAhead(last) {
		const rest = unansweredAfter(last.place);
		const isWorthIt = rest.length > 0 && isSignalGood && mostToSend() === LIMITS.batchCommands;
		return isWorthIt ? sendFirstOf(rest, last.command.id) : null;
	}

	return {
		/** Resolves to the entries that were `answered`, with their `results`. */
		pushNext() {
			const sent = takeOrSend(outbox.unanswered());
			sentAhead = sendAhead(sent.batch.at(-1));
			return answerTo(sent);
		},

		hasUnoffered: () => unansweredAfter(offeredThrough).length > 0,

		/** A removed member's pushes are refused, but the server holds the sales in them for the owner. */
		offerNext: () =>
			answerTo(takeOrSend(unansweredAfter(offeredThrough))).catch((error) => {
				if (error.code !== "removed") throw error;
			}),
	};
}
