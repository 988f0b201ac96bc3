/** Rounding and sharing out amounts of a currency. */
import { CURRENCIES } from "./currencies.js";
import {
	add,
	compare,
	divide,
	isZero,
	multiply,
	round,
	subtract,
	sum,
	wholeTimes,
} from "./decimal.js";

export const roundMoney = (amount, currency) => round(amount, CURRENCIES[currency].digits);

/** An amount in the currency's smallest coins. */
export const coinsIn = (amount, currency) => multiply(amount, 10 ** CURRENCIES[currency].digits);

/** Shares `amount` out in proportion to `weights`, by largest remainder, so no coin is lost. */
export function spread(amount, weights, currency) {
	if (isZero(amount)) return weights.map(() => "0");
	const coinsPerUnit = coinsIn(1, currency);
	const coins = coinsIn(amount, currency);
	const whole = sum(weights);
	const shares = weights.map((weight, index) => {
		const scaled = multiply(coins, weight);
		const share = wholeTimes(scaled, whole);
		return { index, coins: share, remainder: subtract(scaled, multiply(share, whole)) };
	});
	const spare = Number(subtract(coins, sum(shares.map((share) => share.coins))));
	const byRemainder = [...shares].sort(
		(a, b) => compare(b.remainder, a.remainder) || a.index - b.index,
	);
	for (const share of byRemainder.slice(0, spare)) share.coins = add(share.coins, 1);
	return shares.map((share) => divide(share.coins, coinsPerUnit));
}
