/** Telling time that has passed from a clock that was changed, with no server to ask. */
import { DAY, HOUR, MINUTE } from "@awning/core/base/days.js";

const DRIFT = 10 * MINUTE;
/** A clock that is out by this much can change the date. */
const FAR_OUT = 6 * HOUR;
/** A longer pause may as well be a clock that was set ahead. */
const LONGEST_PAUSE = 36 * HOUR;

const isPause = (span) => span > -DRIFT && span < LONGEST_PAUSE;

/** A date that is set wrongly is out by whole days, unless that would reach back before the leap. */
function sizeOfLeap(fall, sinceLeap) {
	const wholeDays = Math.ceil((fall - DRIFT) / DAY) * DAY;
	return wholeDays <= sinceLeap ? wholeDays : fall;
}

/**
 * Null while the device's time follows from when it was last `seenAt`. Otherwise it gives the
 * likeliest `offset`, whether it `isSure` of that, and the size of a `leap` that was taken back.
 */
export function judgeJump(deviceTime, { offset, seenAt, doubtedSince }) {
	const passed = deviceTime + offset - seenAt;
	const passedIfSetRight = deviceTime - seenAt;
	const mayBeSetRight = Math.abs(offset) > FAR_OUT && isPause(passedIfSetRight);
	if (isPause(passed)) return mayBeSetRight && passed > HOUR ? { offset, isSure: false } : null;
	if (passed > 0) return { offset: mayBeSetRight ? 0 : offset, isSure: false };

	const sinceLeap = seenAt - (doubtedSince ?? seenAt);
	if (!isPause(sinceLeap) && isPause(sinceLeap + passed)) {
		return { offset, isSure: true, leap: sizeOfLeap(-passed, sinceLeap) };
	}
	if (passedIfSetRight > -DRIFT) return { offset: 0, isSure: isPause(passedIfSetRight) };
	// A flat battery can set a clock back by years. Time goes on from where it was.
	return { offset: offset - passed, isSure: false };
}
