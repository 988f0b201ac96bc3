/** The half-done stock count at each location, kept through a restart. */
import { copyById } from "@awning/core/records/copyById.js";
import { createAccountStore } from "./accountStore.js";
import { now } from "./useSyncStore.js";

/** A count is `{ kind, lines }`, with `{ counted, at }` by item id. A blank item has no line. */
export default createAccountStore("counts", (set) => {
	const change = (locationId, edit) =>
		set(({ counts }) => {
			const count = counts[locationId] ?? { kind: null, lines: {} };
			return { counts: { ...counts, [locationId]: { ...count, ...edit(count) } } };
		});
	return {
		counts: {},
		setKind: (locationId, kind) => change(locationId, () => ({ kind })),
		enter: (locationId, itemId, counted) =>
			change(locationId, (count) => {
				const lines = copyById(count.lines);
				delete lines[itemId];
				if (counted) lines[itemId] = { counted, at: now() };
				return { lines };
			}),
		clear: (locationId) => change(locationId, () => ({ kind: null, lines: {} })),
	};
});
