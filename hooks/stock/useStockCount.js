/** Taking a count at this location. */
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase, t } from "@awning/core/language/messages.js";
import { ITEM_KINDS } from "@awning/core/stock/stock.js";
import { leftOverIds, likelyCountKind, lineAsOfNow } from "@awning/core/stock/countDraft.js";
import useCountStore from "../../src/stores/useCountStore.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useAction } from "../forms/useAction.js";
import { useBusiness, useToday } from "../account/useBusiness.js";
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

/** One item's line as of now, and what was `entered`. `counted` is "" while it is blank. */
export function useCountLine(locationId, itemId) {
	const entered = useCountStore(({ counts }) => counts[locationId]?.lines[itemId]);
	const enter = useCountStore((state) => state.enter);
	return {
		...useSynced(
			useShallow(({ records }) => lineAsOfNow(records, { itemId, locationId }, entered)),
		),
		entered,
		enter: (line) => enter(locationId, itemId, line),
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

const linesToSave = (entered, itemIds) =>
	itemIds.map((itemId) => ({ itemId, counted: entered[itemId].counted, at: entered[itemId].at }));

/** The items whose lines were left unsaved on an earlier day. They never join today's count. */
export function useLeftOverIds(locationId) {
	const business = useBusiness();
	const today = useToday();
	return useCountStore(
		useShallow(({ counts }) => leftOverIds(counts[locationId]?.lines ?? {}, business, today)),
	);
}

/** Saves those lines as a count of their own, or discards them. */
export function useLeftOverCount(locationId, itemIds) {
	const records = useRecords("item");
	const { counts, clear } = useCountStore();
	const { kind, lines: entered } = counts[locationId];
	const lines = linesToSave(
		entered,
		itemIds.filter((id) => entered[id]?.counted && records.get("item", id)),
	);
	const [save, isSaving] = useAction(async () => {
		await send("stock.count", { locationId, kind: kind ?? "closing", lines });
		clear(locationId, itemIds);
		toast(t("count.earlier.saved"));
	});
	async function discard() {
		const question = {
			title: t("count.earlier.discardQuestion"),
			message: t("count.earlier.discardEffect"),
			action: t("count.earlier.discardAction"),
			danger: true,
		};
		if (await confirm(question)) clear(locationId, itemIds);
	}
	const startedAt = Math.min(...Object.values(entered).map(({ at }) => at));
	return { size: lines.length, startedAt, save, isSaving, discard };
}

/** The count as a whole. `save(onSaved)` hands on the saved count's id. */
export function useCountDraft(locationId) {
	const records = useRecords("item");
	const { kind } = useCountKind(locationId);
	const { counts, clear } = useCountStore();
	const entered = counts[locationId]?.lines ?? {};
	const itemIds = Object.keys(entered).filter((itemId) => records.get("item", itemId));

	const [save, isSaving] = useAction(async (onSaved) => {
		const unreadId = itemIds.find((itemId) => entered[itemId].unread);
		if (unreadId) {
			const { name } = records.get("item", unreadId);
			throw new Refusal("invalid", phrase("count.checkFigure", { name }));
		}
		const lines = linesToSave(entered, itemIds);
		const id = await send("stock.count", { locationId, kind, lines });
		clear(locationId);
		onSaved(id);
	});
	async function startOver() {
		const question = {
			title: t("count.startOver.question"),
			message: t("count.startOver.effect"),
			action: t("count.startOver.action"),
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
