/** The movement log at this location, newest first. */
import { useMemo, useState } from "react";
import { movementsOf, undoIdOf } from "@awning/core/stock.js";
import { useHistory } from "./useHistory.js";
import { useLocation } from "./useLocation.js";

const ENTRIES_AT_A_TIME = 100;

/** `filter` has `itemId`, `type`, `from` and `to`. Each row is a movement with its ledger `entry`. */
export function useMovements(filter) {
	const { location } = useLocation();
	const history = useHistory("stockEntry", { ...filter, locationId: location.id });
	const [reach, setReach] = useState(ENTRIES_AT_A_TIME);
	const [{ records: entries }, { itemId }] = [history, filter];
	const rows = useMemo(
		() =>
			entries.slice(0, reach).flatMap((entry) =>
				movementsOf(entry)
					.filter((movement) => !itemId || movement.itemId === itemId)
					.map((movement) => ({ ...movement, entry })),
			),
		[entries, reach, itemId],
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
