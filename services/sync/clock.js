/** The phone's time, corrected by the last known offset from the server's. */
import { MINUTE } from "@awning/core/base/days.js";

const TOLERANCE = 1000;

export function createClock(deviceNow, { offset, syncedAt, lastStamp }) {
	// A flat battery can set a clock back by years, and a sale dated then would be in no report.
	const now = () => Math.max(deviceNow() + offset, syncedAt);
	return {
		now,
		/** A time for a command, always later than the one before. */
		stamp: () => (lastStamp = Math.max(now(), lastStamp + 1)),

		/** Takes the time from a reply to a call made at `askedAt`, and returns the offset. */
		learn(serverNow, askedAt) {
			const measured = serverNow - deviceNow();
			if (Math.abs(measured - offset) > deviceNow() - askedAt + TOLERANCE) offset = measured;
			syncedAt = serverNow;
			return offset;
		},

		/** With no command waiting, stamps that a fast clock put in the future can be forgotten. */
		rewind() {
			if (lastStamp > now() + MINUTE) lastStamp = 0;
		},
	};
}
