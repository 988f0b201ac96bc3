/** Reading the phone's records. A screen that is out of sight catches up when it comes back. */
import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useMemo, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { ChosenRecords } from "@awning/core/records/records.js";
import useSyncStore from "../../src/stores/useSyncStore.js";

export function useSynced(selector) {
	const navigation = use(NavigationContext);
	const subscribe = useCallback(
		(notify) => {
			const stopWatching = useSyncStore.subscribe(
				() => (navigation?.isFocused() ?? true) && notify(),
			);
			const stopListening = navigation?.addListener("focus", notify);
			return () => {
				stopWatching();
				stopListening?.();
			};
		},
		[navigation],
	);
	return useSyncExternalStore(subscribe, () => selector(useSyncStore.getState()));
}

/** The business and the named kinds, for `core`'s functions. The same object until one changes. */
export function useRecords(...kinds) {
	const tables = useSynced(
		useShallow(({ records }) =>
			Object.fromEntries(["business", ...kinds].map((kind) => [kind, records.table(kind)])),
		),
	);
	return useMemo(() => new ChosenRecords(tables), [tables]);
}

/** Every record of a kind, in no set order. */
export const useAll = (kind) => useSynced(({ records }) => records.all(kind));

export const useRecord = (kind, id) => useSynced(({ records }) => records.get(kind, id));
