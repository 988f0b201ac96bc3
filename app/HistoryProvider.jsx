/** Caches what the signed-in account reads from the server, until a sync says it may be stale. */
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import useSyncStore from "../src/stores/useSyncStore.js";

const queries = { networkMode: "always", retry: false, staleTime: Infinity };
const hasFailed = (query) => query.state.status === "error";

export default function HistoryProvider({ children }) {
	const [client] = useState(() => new QueryClient({ defaultOptions: { queries } }));

	useEffect(() => {
		const unsubscribe = useSyncStore.subscribe((state, before) => {
			if (state.lastSyncAt === null || state.lastSyncAt === before.lastSyncAt) return;
			client.invalidateQueries(
				state.pastRevision === before.pastRevision ? { predicate: hasFailed } : {},
			);
		});
		return () => {
			unsubscribe();
			client.clear();
		};
	}, [client]);

	return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
