/** Caches what the signed-in account reads from the server, until a sync says it may be stale. */
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import useSyncStore from "../src/stores/useSyncStore.js";

const queries = { networkMode: "always", retry: false, staleTime: Infinity };
const hasFailed = (query) => query.state.status === "error";

function mayHaveChanged({ queryKey: [, kind, shape, id] }, { reset, removed }) {
	return reset || Boolean(shape === "one" ? removed[kind]?.includes(id) : removed[kind]?.length);
}

export default function HistoryProvider({ children }) {
	const [client] = useState(() => new QueryClient({ defaultOptions: { queries } }));

	useEffect(() => {
		const unsubscribe = useSyncStore.subscribe(({ lastPull }, before) => {
			if (!lastPull || lastPull === before.lastPull) return;
			const hasChanged = (query) => mayHaveChanged(query, lastPull);
			// An answer that is on its way may be from before the change.
			client.cancelQueries({ predicate: hasChanged });
			client.invalidateQueries({ predicate: (query) => hasChanged(query) || hasFailed(query) });
		});
		return () => {
			unsubscribe();
			client.clear();
		};
	}, [client]);

	return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
