/** Results that screens share. Records never change in place, so the same ones give the same result. */
import { ChosenRecords } from "./records.js";

/** Caches a function by the identity of its arguments, which are records, tables or lists. */
export function shared(compute) {
	const root = {};
	return (...inputs) => {
		let node = root;
		for (const input of inputs) {
			node.next ??= new WeakMap();
			if (!node.next.has(input)) node.next.set(input, {});
			node = node.next.get(input);
		}
		return (node.result ??= compute(...inputs));
	};
}

/** Wraps `compute(records)`, which may read only `kinds`, so that it runs again only when they change. */
export function derivedFrom(kinds, compute) {
	const resultFor = shared((...tables) => {
		const chosen = kinds.map((kind, index) => [kind, tables[index]]);
		return compute(new ChosenRecords(Object.fromEntries(chosen)));
	});
	return (records) => resultFor(...kinds.map((kind) => records.table(kind)));
}
