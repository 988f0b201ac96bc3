/** Items' names, which are unique within a kind among those that aren't archived. */
import { isSameName } from "../base/fold.js";
import { LIMITS } from "../base/limits.js";

export const itemInUseNamed = (records, { name, kind }) =>
	records
		.all("item")
		.find((item) => !item.archived && item.kind === kind && isSameName(item.name, name));

/** An archived item's own name or, if another item has taken that, "Milk (2)". */
export function nameToRestore(records, { name, kind }) {
	let candidate = name;
	for (let count = 2; itemInUseNamed(records, { name: candidate, kind }); count++) {
		const mark = ` (${count})`;
		candidate = name.slice(0, LIMITS.nameLength - mark.length) + mark;
	}
	return candidate;
}
