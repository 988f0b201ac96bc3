/** `Map.groupBy`, which Hermes lacks: a Map from each key to the values that have it. */
export function groupBy(values, keyOf) {
	const groups = new Map();
	for (const value of values) {
		const key = keyOf(value);
		if (groups.has(key)) groups.get(key).push(value);
		else groups.set(key, [value]);
	}
	return groups;
}
