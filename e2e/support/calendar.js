/** One clock for a server and its phones, which a test moves through the days. It keeps ticking. */
import { momentOf } from "@awning/core/base/days.js";

export function createCalendar(timeZone) {
	let offset = 0;
	const now = () => Date.now() + offset;
	return {
		now,
		/** What `openPhone` needs to start a phone on this clock. */
		phoneOptions: () => ({ timezoneId: timeZone, now }),

		/** Moves the server and `phones` to a time on the stall's clock. */
		async moveTo(date, time, ...phones) {
			offset = momentOf({ date, time }, { timeZone }) - Date.now();
			for (const phone of phones) {
				await phone.clock.setSystemTime(now());
				// A phone that was put away comes back to the front.
				await phone.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
			}
		},
	};
}
