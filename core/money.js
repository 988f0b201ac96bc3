/** Rounding and sharing out amounts of a currency. */
import { CURRENCIES } from "./currencies.js";
import { Big, isZero, round, sum } from "./decimal.js";

export const roundMoney = (amount, currency) => round(amount, CURRENCIES[currency].digits);

/** Shares `amount` out in proportion to `weights`, by largest remainder, so no coin is lost. */
export function spread(amount, weights, currency) {
	if (isZero(amount)) return weights.map(() => "0");
	const coinsPerUnit = 10 ** CURRENCIES[currency].digits;
	const coins = Big(amount).times(coinsPerUnit);
	const whole = sum(weights);
	const shares = weights.map((weight, index) => {
		const scaled = coins.times(weight);
		const remainder = scaled.mod(whole);
		return { index, remainder, coins: scaled.minus(remainder).div(whole) };
	});
	const spare = coins.minus(sum(shares.map((share) => share.coins))).toNumber();
	const byRemainder = [...shares].sort((a, b) => b.remainder.cmp(a.remainder) || a.index - b.index);
	for (const share of byRemainder.slice(0, spare)) share.coins = share.coins.plus(1);
	return shares.map((share) => share.coins.div(coinsPerUnit).toFixed());
}
