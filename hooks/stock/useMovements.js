/** The movement log, newest first. */
import { useMemo, useState } from "react";
import { movementsOf, undoIdOf } from "@awning/core/stock/stock.js";
import { useHistory } from "../data/useHistory.js";
import { useRecords } from "../data/useRecords.js";

const ENTRIES_AT_A_TIME = 100;

/** `filter` is a history filter. Each row is a movement with its ledger `entry`. */
export function useMovements(filter) {
	const items = useRecords("item");
	const history = useHistory("stockEntry", filter);
	const [reach, setReach] = useState(ENTRIES_AT_A_TIME);
	const { records: entries } = history;
	const { itemId } = filter;
	const rows = useMemo(
		() =>
			entries.slice(0, reach).flatMap((entry) =>
				movementsOf(entry)
					.filter((movement) => !itemId || movement.itemId === itemId)
					// The server may know of an item that this phone has yet to pull.
					.filter((movement) => items.get("item", movement.itemId))
					.map((movement) => ({ ...movement, entry })),
			),
		[entries, reach, itemId, items],
	);
	return {
		rows,
		history,
		isUndone: (entry) => entries.some(({ id }) => id === undoIdOf(entry.id)),
		loadMore() {
			setReach(Math.min(reach, entries.length) + ENTRIES_AT_A_TIME);
			if (reach >= entries.length) history.loadMore();
		},
	};
}
