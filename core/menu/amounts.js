/** Checks each price against the rest of the menu, and mends the slips that OCR makes in numbers. */
import { median, shareOf } from "./geometry.js";

/** Gives a function from an entry's prices to the same, mended, each marked `doubtful` or not. */
export function priceChecker(allPrices) {
	const usual = median(allPrices.map((price) => price.amount));
	const usesCents = shareOf(allPrices, (price) => price.decimals === 2) > 0.6;
	const usesMarks = shareOf(allPrices, (price) => !price.bare) > 0.8;
	const isNear = (amount, times) => amount < usual * times && amount > usual / times;

	function readings({ amount, bare, decimals, number, inThousands }, next) {
		// "10-12k"
		if (bare && next?.inThousands && amount < 1000) return [amount * 1000];
		if (isNear(amount, 12) || inThousands) return [amount];
		// A currency sign after the cents, read as a digit.
		if (usesCents && /^\d+[.,]\d{3}$/.test(number)) return [Math.floor(amount / 10) / 100];
		// A decimal point too small to see.
		if (usesCents && decimals === 0 && isNear(amount / 100, 5)) return [amount / 100];
		// Two sizes' prices so close that they read as one.
		const halves = [number.slice(0, number.length >> 1), number.slice(number.length >> 1)];
		if (bare && halves.every((half) => /^[1-9]\d/.test(half) && isNear(Number(half), 5)))
			return halves.map(Number);
		// A year, a house number or a page number.
		if (bare && (usesMarks || !isNear(amount, 40))) return [];
		return [amount];
	}

	return (prices) =>
		prices.flatMap((price, index) =>
			readings(price, prices[index + 1]).map((amount, part, { length }) => {
				const share = (price.right - price.left) / length;
				return {
					...price,
					amount,
					left: price.left + part * share,
					right: price.left + (part + 1) * share,
					doubtful: amount !== price.amount || !isNear(amount, 8) || (price.bare && usesMarks),
				};
			}),
		);
}
