/** How much to send or ask for at once: less after a failure, and more after a quick answer. */
import { TIMEOUT } from "../http.js";

export const isSignalFault = ({ code }) => code === "timeout" || code === "unreachable";

export function createPace({ least, most, first = most }) {
	let size = first;
	return {
		size: () => size,

		/** Takes the time that an answer took. Twice as much must still come well in time. */
		noteAnswer(duration) {
			if (duration < TIMEOUT / 3) size = Math.min(size * 2, most);
		},

		/** `tried` is how much the call that failed was for. */
		noteFailure(tried = size) {
			size = Math.max(Math.ceil(tried / 4), least);
		},

		/** The next signal may be weaker than the one that the size grew on. */
		startOver() {
			size = Math.min(size, first);
		},
	};
}
