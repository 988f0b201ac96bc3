/**
 * Sends an outbox's commands in order, in batches that are sized to the signal. On a good signal,
 * the next batch travels while the server works on this one.
 */
import { LIMITS } from "@awning/core/base/limits.js";
import { nextBatch, pushBatch } from "./exchange.js";
import { createPace, isSignalFault } from "./pace.js";

const QUICK_ANSWER = 2000;
// Packing full batches takes long enough to hold up a tap, so a phone with no signal retries with few.
const TRIAL_BATCH = 10;
// Losing so little says that there's no signal, not that a smaller batch would get through.
const SMALL_BATCH_LENGTH = 16_000;

function allowRemoval(error) {
	if (error.code !== "removed") throw error;
}

export function createPusher(http, outbox, sentLog) {
	const pace = createPace({ least: 1, most: LIMITS.batchCommands });
	let isSignalGood = true;
	let isCutOff = false;
	let offeredThrough = -Infinity;
	let sentAhead = null;

	const unanswered = () => [...sentLog.repeats(), ...outbox.unanswered()];
	const unansweredAfter = (last) => unanswered().filter(({ place }) => place > last);
	const mostToSend = () => (isCutOff ? Math.min(pace.size(), TRIAL_BATCH) : pace.size());

	function noteArrival(batch) {
		isCutOff = false;
		offeredThrough = Math.max(offeredThrough, batch.at(-1).place);
	}

	function noteLoss(batch) {
		const length = batch.reduce((sum, { size }) => sum + size, 0);
		if (length > SMALL_BATCH_LENGTH) pace.noteFailure(batch.length);
		isCutOff = true;
	}

	function sendFirstOf(entries, after) {
		const batch = nextBatch(entries, mostToSend());
		const reply = pushBatch(http, batch, { after, confirmed: sentLog.confirmedId() });
		// Nobody waits for a batch that was sent ahead of one that failed.
		reply.catch(() => {});
		return { batch, reply, sentAt: performance.now() };
	}

	async function answerTo({ batch, reply, sentAt }) {
		try {
			const answer = await reply;
			const duration = performance.now() - sentAt;
			isSignalGood = duration < QUICK_ANSWER;
			pace.noteAnswer(duration);
			noteArrival(answer.answered);
			if (answer.answered.length < batch.length) sentAhead = null;
			return answer;
		} catch (error) {
			if (isSignalFault(error)) noteLoss(batch);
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
		hasUnanswered: () => unanswered().length > 0,

		/** Resolves to the entries that were `answered`, with their `results`. */
		pushNext() {
			const sent = takeOrSend(unanswered());
			sentAhead = sendAhead(sent.batch.at(-1));
			return answerTo(sent);
		},

		/** A removed member can't pull, so an empty push is how their phone learns of a restore. */
		async checkConfirmed() {
			const confirmed = sentLog.confirmedId();
			if (!confirmed || unanswered().length > 0) return;
			await pushBatch(http, [], { confirmed }).catch(allowRemoval);
		},

		hasUnoffered: () => unansweredAfter(offeredThrough).length > 0,

		/** A removed member's pushes are refused, but the server holds the sales in them for the owner. */
		offerNext: () => answerTo(takeOrSend(unansweredAfter(offeredThrough))).catch(allowRemoval),
	};
}
