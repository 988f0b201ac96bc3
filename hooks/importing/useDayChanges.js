/** Asks the server what each day's imported sales are now, and would be once `rows` are saved. */
import { useQuery } from "@tanstack/react-query";
import { useId } from "react";
import importService from "../../services/importService.js";

/** `changes` is a Map by day of `{ before, after }`, once it is known. Mount it anew for other rows. */
export function useDayChanges(rows, locationId) {
	const { data, error, isFetching, refetch } = useQuery({
		queryKey: ["importPreview", useId(), locationId],
		async queryFn() {
			const days = rows.length > 0 ? await importService.previewSales(rows, locationId) : [];
			return new Map(days.map((change) => [change.day, change]));
		},
		gcTime: 0,
	});
	return { changes: data, error, loading: isFetching, retry: () => refetch() };
}
