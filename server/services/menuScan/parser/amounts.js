/** Checks each price against the rest of the menu, and mends the slips that OCR makes in numbers. */
import { LIMITS } from "@awning/core/base/limits.js";
import { median, shareOf, width } from "./geometry.js";

const isAlone = (price) => price.line.text === price.number;

/** How this menu writes its prices, and about how large they are. */
export function priceHabits(prices) {
	const usual = median(prices.map((price) => price.amount));
	const alone = prices.filter(isAlone);
	return {
		usesCents: shareOf(prices, (price) => price.decimals === 2) > 0.6,
		knowsCents: prices.filter((price) => price.decimals === 2).length > 1,
		usesMarks: shareOf(prices, (price) => !price.bare) > 0.8,
		usesDollars: shareOf(prices, (price) => /^[$S]/.test(price.text)) > 0.3,
		// The model mostly skips a currency sign that it doesn't know, which leaves a blank in the box.
		hasSignAsDigit: (price) =>
			isAlone(price) &&
			price.confidence < 0.97 &&
			price.amount > 1.5 * usual &&
			alone.filter(
				(other) =>
					other.number.length === price.number.length - 1 &&
					other.size < 1.12 * price.size &&
					Math.abs(Math.log(width(other.line) / width(price.line))) < 0.07,
			).length > 1,
		isNear: (amount, times) => amount < usual * times && amount > usual / times,
	};
}

/** The amounts that a price stands for: none, one or two. */
function readings(price, next, habits) {
	const { usesCents, knowsCents, usesMarks, usesDollars, hasSignAsDigit, isNear } = habits;
	const { amount, bare, decimals, number } = price;
	// "10-12k"
	if (bare && next?.inThousands && amount < 1000) return [amount * 1000];
	// "₹99" as "299"
	if (/^[235678][1-9]\d*\.?\d\d?$/.test(number) && hasSignAsDigit(price))
		return [Number(number.slice(1))];
	if (isNear(amount, 4) || price.inThousands) return [amount];
	// "$380" as "5380"
	if (usesDollars && /^5[1-9]/.test(price.text) && isNear(Number(number.slice(1)), 3))
		return [Number(number.slice(1))];
	// A currency sign read as an unsure digit.
	const unsigned = [number.replace(/[068]$/, ""), number.replace(/^[235678]/, "")].map(Number);
	if (price.confidence < 0.85 && unsigned.some((value) => isNear(value, 3)))
		return [unsigned.find((value) => isNear(value, 3))];
	// ".50", "50c" or "50p"
	const isCents =
		/^\d\d[cp¢](?!\w)/.test(price.text) ||
		(/^\d\d$/.test(price.text) &&
			/(?<![.\p{L}])[.,] ?$/u.test(price.line.text.slice(0, price.start)));
	if (usesCents && isCents) return [amount / 100];
	if (isNear(amount, 12)) return [amount];
	// A currency sign after the cents, read as a third decimal.
	if (usesCents && /^\d+[.,]\d{3}$/.test(number)) return [Math.floor(amount / 10) / 100];
	// A decimal point too small to see.
	if (knowsCents && decimals === 0 && isNear(amount / 100, 5)) return [amount / 100];
	// "19.000" with a zero lost.
	if (!usesCents && decimals > 0 && isNear(amount * 1000, 5)) return [Math.round(amount * 1000)];
	// Two sizes' prices so close that they read as one.
	const halves = [number.slice(0, number.length >> 1), number.slice(number.length >> 1)];
	if (bare && halves.every((half) => /^[1-9]\d/.test(half) && isNear(Number(half), 5)))
		return halves.map(Number);
	// A year, a house number or a page number.
	return bare && (usesMarks || !isNear(amount, 40)) ? [] : [amount];
}

/** "8 25" is 8.25 with its point lost, or with its cents raised. */
function joinCents(prices, { knowsCents }) {
	const [whole, cents] = prices;
	const isSplit =
		prices.length === 2 &&
		whole.line === cents.line &&
		whole.line.text.slice(whole.end, cents.start) === " " &&
		/^\d\d?$/.test(whole.number) &&
		/^\d[059]$/.test(cents.text) &&
		cents.amount > (knowsCents ? 2 : 4) * whole.amount;
	return isSplit
		? [{ ...whole, amount: Number(`${whole.number}.${cents.number}`), doubtful: true }]
		: prices;
}

/** One item's prices, mended, each marked `doubtful` if it was changed or is out of line. */
export function checkPrices(found, habits) {
	const prices = joinCents(found, habits);
	return prices
		.flatMap((price, index) =>
			readings(price, prices[index + 1], habits).map((amount, part, { length }) => ({
				...price,
				amount,
				left: price.left + (part * width(price)) / length,
				right: price.left + ((part + 1) * width(price)) / length,
				doubtful:
					price.doubtful ||
					amount !== price.amount ||
					!habits.isNear(amount, 6) ||
					(price.bare && habits.usesMarks),
			})),
		)
		.filter((price) => price.amount > 0 && price.amount <= LIMITS.amount);
}
