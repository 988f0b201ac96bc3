/** Caching for pure functions that are slow, such as formatting with Intl or compiling a schema. */
const MOST_KEPT = 20_000;

/** Wraps a function of one argument, so that it works each result out once. */
export function remember(compute) {
	const results = new Map();
	return (input) => {
		if (!results.has(input)) {
			if (results.size >= MOST_KEPT) results.clear();
			results.set(input, compute(input));
		}
		return results.get(input);
	};
}
