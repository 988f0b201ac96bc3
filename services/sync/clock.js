/**
 * The phone's time, corrected by the last known offset from the server's. After a jump that it
 * can't explain, the date is in doubt until a sync or the user settles it.
 */
import { MINUTE } from "@awning/core/base/days.js";
import { judgeJump } from "./clockJumps.js";
import { redate } from "./redate.js";

const TOLERANCE = 1000;

export function createClock(deviceNow, outbox) {
	const notes = outbox.notes();
	let offset = notes.clockOffset;
	let syncedAt = notes.lastSyncAt ?? 0;
	let doubtedSince = notes.doubtedSince ?? null;
	let lastStamp = outbox.commands().at(-1)?.createdAt ?? 0;
	let seenAt = Math.max(notes.seenAt ?? 0, syncedAt, lastStamp) || deviceNow() + offset;
	/** What `settle` has yet to store, each as `{ after, by }`: later stamps are out by so much. */
	const corrections = [];
	let onJump = () => {};

	function correct(correction) {
		corrections.push(correction);
		onJump();
	}

	function now() {
		const deviceTime = deviceNow();
		const jump = judgeJump(deviceTime, { offset, seenAt, doubtedSince });
		if (jump) {
			offset = jump.offset;
			// Stamps made in quick succession run a little ahead of the clock.
			doubtedSince = jump.isSure ? null : Math.max(seenAt, lastStamp);
		}
		seenAt = Math.max(deviceTime + offset, syncedAt);
		if (jump) correct({ after: seenAt + MINUTE, by: -(jump.leap ?? 0) });
		return seenAt;
	}

	const toNotes = () => ({ clockOffset: offset, doubtedSince, seenAt });

	return {
		now,
		toNotes,
		isInDoubt: () => doubtedSince !== null,
		/** `listener` is called whenever there is something to `settle`. */
		watch: (listener) => (onJump = listener),

		/** A time for a command, always later than the one before. */
		stamp: () => (lastStamp = Math.max(now(), lastStamp + 1)),

		/** Takes the time from a reply to a call made at `askedAt`. */
		learn(serverNow, askedAt) {
			const measured = serverNow - deviceNow();
			if (Math.abs(measured - offset) > deviceNow() - askedAt + TOLERANCE) offset = measured;
			syncedAt = serverNow;
			seenAt = deviceNow() + offset;
			doubtedSince = null;
		},

		/** Takes the time from the user, though never from before the last sync. */
		set(moment) {
			const by = Math.max(moment, syncedAt) - now();
			offset += by;
			seenAt += by;
			const after = Math.min(doubtedSince ?? Infinity, seenAt + MINUTE);
			doubtedSince = null;
			correct({ after, by: Math.abs(by) > MINUTE ? by : 0 });
		},

		/** Stores what was learnt of a jump, and redates unsent work. Resolves to whether there was one. */
		async settle(business) {
			const latest = now();
			if (corrections.length === 0 || !business) return false;
			for (const correction of corrections.splice(0).filter(({ by }) => by !== 0)) {
				const bounded = { ...correction, earliest: syncedAt, latest };
				await outbox.rewrite((commands) => redate(commands, bounded, business));
				lastStamp = outbox.unanswered().at(-1)?.command.createdAt ?? 0;
			}
			await outbox.note(toNotes());
			return true;
		},

		/** With no command waiting, stamps that a fast clock put in the future can be forgotten. */
		rewind() {
			if (lastStamp > now() + MINUTE) lastStamp = 0;
		},
	};
}
