/** What a count found: each line's variance, valued at the unit cost that held when it was taken. */
import { absolute, compare, isNegative, isPositive, multiply, sum } from "../base/decimal.js";
import { roundMoney } from "../base/money.js";
import { varianceOf } from "../stock/countDraft.js";

/**
 * Lines come with the largest difference first, without those that were removed. `missing` is
 * negative, and `net` adds `extra` to it.
 */
export function countResult(count, currency) {
	const lines = count.lines
		.filter((line) => !line.removed)
		.map((line) => {
			const variance = line.isFirst ? "0" : varianceOf(line);
			return { ...line, variance, value: roundMoney(multiply(variance, line.unitCost), currency) };
		});
	const differing = lines
		.filter((line) => line.variance !== "0")
		.sort((a, b) => compare(absolute(b.value), absolute(a.value)));
	const values = differing.map((line) => line.value);
	return {
		lines: [...differing, ...lines.filter((line) => line.variance === "0")],
		differing: differing.length,
		missing: sum(values.filter(isNegative)),
		extra: sum(values.filter(isPositive)),
		net: sum(values),
	};
}
