/** The half-done stock count at each location, kept through a restart. */
import { copyById } from "@awning/core/records/copyById.js";
import { createAccountStore } from "./accountStore.js";
import { now } from "./useSyncStore.js";

/**
 * A count is `{ kind, lines }`, with `{ counted, at }` by item id. A blank item has no line. A line
 * may also have the `parts` that it was typed in or, in place of a figure, text that is `unread`.
 */
export default createAccountStore("counts", (set) => {
	const change = (locationId, edit) =>
		set(({ counts }) => {
			const count = counts[locationId] ?? { kind: null, lines: {} };
			return { counts: { ...counts, [locationId]: { ...count, ...edit(count) } } };
		});
	return {
		counts: {},
		setKind: (locationId, kind) => change(locationId, () => ({ kind })),
		enter: (locationId, itemId, line) =>
			change(locationId, (count) => {
				const lines = copyById(count.lines);
				delete lines[itemId];
				if (line.counted || line.unread) lines[itemId] = { ...line, at: now() };
				return { lines };
			}),
		clear: (locationId, itemIds) =>
			change(locationId, (count) => {
				const lines = itemIds ? copyById(count.lines) : {};
				for (const itemId of itemIds ?? []) delete lines[itemId];
				return { kind: null, lines };
			}),
	};
});
