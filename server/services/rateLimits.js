/** How often costly or guessable things may be asked for, counted in PostgreSQL. */
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { hash } from "./secrets.js";

const RATES = {
	codesPerEmail: { points: 5, minutes: 15 },
	codesPerKnownDevice: { points: 5, minutes: 15 },
	joinsPerUser: { points: 10, minutes: 15 },
	// A carrier can put a whole market behind one address.
	codesPerAddress: { points: 200, minutes: 15 },
	signInCalls: { points: 1000, minutes: 15 },
	joinsPerAddress: { points: 400, minutes: 15 },
	invitesPerBusiness: { points: 20, minutes: 60 },
	scansPerBusiness: { points: 30, minutes: 60 },
	importsPerBusiness: { points: 60, minutes: 60 },
	importPreviewsPerBusiness: { points: 240, minutes: 60 },
	photosPerBusiness: { points: 1000, minutes: 60 },
	// Room for a full outbox, and no more.
	pushesAfterRemoval: { points: 60, minutes: 365 * 24 * 60 },
};

/**
 * Returns `spend(rate, key)`, which counts one use and refuses when the rate is used up. It resolves
 * to a function that gives the use back.
 */
export function createRateLimits(pool) {
	const limiters = Object.fromEntries(
		Object.entries(RATES).map(([keyPrefix, { points, minutes }]) => [
			keyPrefix,
			new RateLimiterPostgres({
				storeClient: pool,
				storeType: "pool",
				tableName: "rate_limits",
				tableCreated: true,
				clearExpiredByTimeout: false,
				keyPrefix,
				points,
				duration: minutes * 60,
			}),
		]),
	);
	return async (rate, key) => {
		const hashed = hash(String(key));
		try {
			await limiters[rate].consume(hashed);
			return () => limiters[rate].reward(hashed);
		} catch (outcome) {
			if (!(outcome instanceof RateLimiterRes)) throw outcome;
			const minutes = Math.ceil(outcome.msBeforeNext / 60_000);
			throw new Refusal("tooOften", phrase("limits.tooManyTries", { minutes }));
		}
	};
}
