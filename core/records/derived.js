/** Results that screens share. Records never change in place, so the same ones give the same result. */
import { remember } from "../remember.js";
import { ChosenRecords } from "./records.js";

/** Wraps a function of records, or of tables or lists of them, so that it runs once for the same ones. */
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

/**
 * Wraps `compute(records, detail)`, which may read only `kinds`, so that its result for a `detail`
 * is kept until one of those kinds changes.
 */
export function derivedFrom(kinds, compute) {
	const resultsFor = shared((...tables) => {
		const chosen = Object.fromEntries(kinds.map((kind, index) => [kind, tables[index]]));
		return remember((detail) => compute(new ChosenRecords(chosen), detail));
	});
	return (records, detail) => resultsFor(...kinds.map((kind) => records.table(kind)))(detail);
}
