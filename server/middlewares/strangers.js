/** What people with no account may ask of this process. Counted in memory, it costs no query. */
import { finished } from "node:stream";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { LIMITS } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";

const tooMany = () => new Refusal("tooOften", phrase("customerPage.busyAdvice"));

export function limitRate() {
	const limiter = new RateLimiterMemory({ points: LIMITS.pageRequestsAMinute, duration: 60 });
	return ({ ip }, response, next) =>
		limiter.consume(ip).then(
			() => next(),
			() => next(tooMany()),
		);
}

/** Holds a place for each open page, until it closes. */
export function limitOpenPages() {
	const open = new Map();
	function count(holders, change) {
		for (const holder of holders) {
			const total = (open.get(holder) ?? 0) + change;
			if (total > 0) open.set(holder, total);
			else open.delete(holder);
		}
	}
	return ({ ip, params }, response, next) => {
		const room = {
			process: LIMITS.pagesPerProcess,
			[`page ${params.key}`]: LIMITS.pagesPerLocation,
			[`address ${ip}`]: LIMITS.pagesPerAddress,
		};
		const holders = Object.keys(room);
		if (holders.some((holder) => open.get(holder) >= room[holder])) throw tooMany();
		count(holders, 1);
		finished(response, () => count(holders, -1));
		next();
	};
}
