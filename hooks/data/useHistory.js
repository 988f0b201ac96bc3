/** History within the plan's window: recent days from the phone's copy, the rest from the server. */
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { addDays } from "@awning/core/base/days.js";
import { matchesFilter } from "@awning/core/sync/history.js";
import { historyStart } from "@awning/core/team/plans.js";
import { localStart, newestFirst } from "@awning/core/records/kinds.js";
import historyService from "../../services/historyService.js";
import { useBusiness, useToday } from "../account/useBusiness.js";
import { useAll, useRecord, useSynced } from "./useRecords.js";

const firstHeldDay =
	(kind) =>
	({ copyDay, hasPast, hasToday }) => {
		if (hasPast) return localStart(kind, copyDay);
		return hasToday ? copyDay : addDays(copyDay, 1);
	};

/** The matching records that the phone holds, and the filter for the older part, if there is one. */
function useSplit(kind, filter) {
	const planStart = historyStart(useBusiness(), useToday());
	const heldFrom = useSynced(firstHeldDay(kind));
	const records = useAll(kind);
	const filterText = JSON.stringify(filter, (key, value) => value || undefined);
	return useMemo(() => {
		const asked = JSON.parse(filterText);
		const from = [asked.from, planStart].filter(Boolean).sort().pop();
		const [to] = [asked.to, addDays(heldFrom, -1)].filter(Boolean).sort();
		// For an older day, the phone's total has only its unsent changes, so the server's is used.
		const isWhole = (record) => !record.figures || record.day >= heldFrom;
		const inWindow = { ...asked, from };
		return {
			local: records.filter((record) => isWhole(record) && matchesFilter(record, inWindow)),
			older: !from || from <= to ? { ...inWindow, to } : null,
		};
	}, [records, filterText, planStart, heldFrom]);
}

function merge(local, older = []) {
	const byId = new Map([...older, ...local].map((record) => [record.id, record]));
	return [...byId.values()].sort(newestFirst);
}

/**
 * A list, newest first, that `loadMore` extends. `filter` follows `historyFilterSchema`. `loading`
 * and `error` are about the older part only: `records` always has what the phone holds.
 */
export function useHistory(kind, filter) {
	const { local, older } = useSplit(kind, filter);
	const { data, error, isFetching, hasNextPage, fetchNextPage, isFetchNextPageError, refetch } =
		useInfiniteQuery({
			queryKey: ["history", kind, "pages", older],
			queryFn: ({ pageParam }) => historyService.page(kind, older, pageParam),
			initialPageParam: null,
			getNextPageParam: (page) => page.next,
			enabled: Boolean(older),
		});
	const records = useMemo(
		() =>
			merge(
				local,
				data?.pages.flatMap((page) => page.records),
			),
		[local, data],
	);
	return {
		records,
		loading: isFetching,
		error,
		loadMore: () => hasNextPage && !isFetching && !error && fetchNextPage(),
		retry: () => (isFetchNextPageError ? fetchNextPage() : refetch()),
	};
}

/** Every match, for adding up. `records` is null while any is missing or out of date. */
export function useWholeHistory(kind, filter) {
	const { local, older } = useSplit(kind, filter);
	const { data, error, isStale, refetch } = useQuery({
		queryKey: ["history", kind, "all", older],
		queryFn: () => historyService.all(kind, older),
		enabled: Boolean(older),
	});
	const isWhole = !older || !isStale;
	const records = useMemo(() => (isWhole ? merge(local, data) : null), [isWhole, local, data]);
	return {
		records,
		loading: !isWhole && !error,
		error: isWhole ? null : error,
		retry: () => refetch(),
	};
}

/** Several histories as one, for a `HistoryStatus`. */
export const statusOfAll = (histories) => ({
	loading: histories.some(({ loading }) => loading),
	error: histories.find(({ error }) => error)?.error ?? null,
	retry: () => Promise.all(histories.map(({ retry }) => retry())),
});

/** One record, wherever it is. An older one that has changed is withheld until it is read again. */
export function useHistoryRecord(kind, id) {
	const local = useRecord(kind, id);
	const { data, error, isStale, refetch } = useQuery({
		queryKey: ["history", kind, "one", id],
		queryFn: () => historyService.record(kind, id),
		enabled: !local,
	});
	const record = local ?? (isStale ? undefined : data);
	return {
		record,
		loading: !record && !error,
		error: record ? null : error,
		retry: () => refetch(),
	};
}
