/** Taking a count at this location. */
import { useMemo } from "react";
import { ITEM_KINDS } from "@awning/core/stock/stock.js";
import { expectedOf, likelyCountKind } from "@awning/core/stock/countDraft.js";
import useCountStore from "../../src/stores/useCountStore.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import { useAction } from "../forms/useAction.js";
import { useToday } from "../account/useBusiness.js";
import { useSortedItems } from "./useItems.js";
import { useLocation } from "../account/useLocation.js";
import { useNameSearch } from "../data/useNameSearch.js";
import { useRecords, useSynced } from "../data/useRecords.js";

/** How many items the half-done count at this location has. */
export function useCountSize() {
	const { location } = useLocation();
	return useCountStore(({ counts }) => Object.keys(counts[location.id]?.lines ?? {}).length);
}

/** The items to count, kind by kind, as `{ item, isFirst, isLast }` within their kind. */
export function useCountRows(locationId) {
	const { query, setQuery, matches } = useNameSearch(useSortedItems());
	const rows = useMemo(() => {
		// An item that was archived after it was counted stays, so that its line can be changed.
		const entered = useCountStore.getState().counts[locationId]?.lines ?? {};
		return Object.keys(ITEM_KINDS).flatMap((kind) =>
			matches
				.filter((item) => item.kind === kind && (!item.archived || item.id in entered))
				.map((item, index, all) => ({
					item,
					isFirst: index === 0,
					isLast: index === all.length - 1,
				})),
		);
	}, [matches, locationId]);
	return { query, setQuery, rows };
}

/** One item's line. `counted` is "" while it is blank. */
export function useCountLine(locationId, itemId) {
	const line = useCountStore(({ counts }) => counts[locationId]?.lines[itemId]);
	const enter = useCountStore((state) => state.enter);
	return {
		counted: line?.counted ?? "",
		expected: useSynced(({ records }) => expectedOf(records, { itemId, locationId, at: line?.at })),
		enter: (counted) => enter(locationId, itemId, counted),
	};
}

/** Whether the count opens or closes the day: as chosen, or else as today's sales suggest. */
export function useCountKind(locationId) {
	const records = useRecords("stockTotal");
	const today = useToday();
	const likely = useMemo(
		() => likelyCountKind(records, locationId, today),
		[records, locationId, today],
	);
	const chosen = useCountStore(({ counts }) => counts[locationId]?.kind);
	const setKind = useCountStore((state) => state.setKind);
	return { kind: chosen ?? likely, setKind: (kind) => setKind(locationId, kind) };
}

/** The count as a whole. `save(onSaved)` hands on the saved count's id. */
export function useCountDraft(locationId) {
	const records = useRecords("item");
	const { kind } = useCountKind(locationId);
	const { counts, clear } = useCountStore();
	const entered = counts[locationId]?.lines ?? {};
	const itemIds = Object.keys(entered).filter((itemId) => records.get("item", itemId));

	const [save, isSaving] = useAction(async (onSaved) => {
		const lines = itemIds.map((itemId) => ({ itemId, ...entered[itemId] }));
		const id = await send("stock.count", { locationId, kind, lines });
		clear(locationId);
		onSaved(id);
	});
	async function startOver() {
		const question = {
			title: "Start this count over?",
			message: "What you have counted so far is cleared. Your stock doesn't change.",
			action: "Clear the count",
			danger: true,
		};
		if (await confirm(question)) clear(locationId);
	}
	return {
		size: itemIds.length,
		startedAt: itemIds.length > 0 ? Math.min(...itemIds.map((id) => entered[id].at)) : null,
		save,
		isSaving,
		startOver,
	};
}
