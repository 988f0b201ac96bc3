/** How much of this process one business's unanswered requests may take up. */
import { finished } from "node:stream";
import { LIMITS, megabytes } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { TOO_MANY_REQUESTS } from "../services/turns.js";

const STALLED_AFTER = 20_000;

/** Returns `take(request, amount)`, which refuses the request or holds that much until its reply. */
function createShare(most, reason) {
	const taken = new Map();
	return ({ session, res: response }, amount = 1) => {
		const key = session.businessId ?? session.userId;
		const total = (taken.get(key) ?? 0) + amount;
		if (total > most) throw new Refusal("tooOften", reason);
		taken.set(key, total);
		finished(response, () => {
			const left = taken.get(key) - amount;
			if (left > 0) taken.set(key, left);
			else taken.delete(key);
		});
	};
}

const takePlace = createShare(LIMITS.requestsAtOnce, TOO_MANY_REQUESTS);
export const takePhoto = createShare(
	LIMITS.photosAtOnce,
	phrase("limits.photosAtOnce", { count: LIMITS.photosAtOnce }),
);
export const takeBytes = createShare(
	LIMITS.bodyBytesAtOnce,
	phrase("limits.bytesAtOnce", { size: megabytes(LIMITS.bodyBytesAtOnce) }),
);

export function takeRequest(request) {
	takePlace(request);
	// A phone that loses its signal in mid-upload says nothing, and would keep its shares for minutes.
	request.res.setTimeout(STALLED_AFTER, () => {
		if (!request.complete) request.socket.destroy();
	});
}
