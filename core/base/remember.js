/** Caching for small pure functions. A stall works with the same few prices and quantities all day. */
const MOST_KEPT = 20_000;

/** Wraps a function of one or two arguments, so that it works each result out once. */
export function remember(compute) {
	const alone = new Map();
	const bySecond = new Map();
	let kept = 0;
	return (a, b) => {
		let known = b === undefined ? alone : bySecond.get(b);
		let result = known?.get(a);
		if (result === undefined) {
			result = compute(a, b);
			if (!known) bySecond.set(b, (known = new Map()));
			known.set(a, result);
			if (++kept % MOST_KEPT === 0) for (const results of [alone, bySecond]) results.clear();
		}
		return result;
	};
}
