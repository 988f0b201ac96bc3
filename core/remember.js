/** Caching for small pure functions. A stall works with the same few prices and quantities all day. */
const MOST_KEPT = 20_000;

/** Wraps a function of one or two arguments, so that it works each result out once. */
export function remember(compute) {
	const known = new Map();
	let kept = 0;
	return (a, b) => {
		let result = known.get(b)?.get(a);
		if (result === undefined) {
			result = compute(a, b);
			if (++kept % MOST_KEPT === 0) known.clear();
			if (!known.has(b)) known.set(b, new Map());
			known.get(b).set(a, result);
		}
		return result;
	};
}
