/** The small changes that this process has just written, which phones are about to pull. */
import { LRUCache } from "lru-cache";
import { MINUTE } from "@awning/core/base/days.js";
import { asStored } from "../../db/tables.js";

const MOST_ROWS_A_CHANGE = 200;
const MOST_CHANGES_A_PULL = 5;

export function createRecentChanges() {
	// Each write is kept under the stamp that it followed.
	const writes = new LRUCache({ maxSize: 4000, maxEntrySize: MOST_ROWS_A_CHANGE, ttl: MINUTE });
	return {
		note(write) {
			const size = Object.values(write.changes).reduce((rows, changed) => rows + changed.size, 0);
			writes.set(write.after, write, { size });
		},

		/** The rows of some kinds that changed between two stamps, or null if not all are here. */
		between(from, to, kinds) {
			const path = [];
			for (let stamp = from; stamp !== to; stamp = path.at(-1).stamp) {
				const write = writes.get(stamp);
				if (!write || path.length === MOST_CHANGES_A_PULL) return null;
				path.push(write);
			}
			const rows = {};
			for (const kind of kinds.filter((kind) => path.some(({ changes }) => changes[kind]))) {
				const latest = new Map(path.flatMap(({ changes }) => [...(changes[kind] ?? [])]));
				rows[kind] = [...latest.values()].filter(Boolean).map((row) => asStored(kind, row));
			}
			return rows;
		},
	};
}
