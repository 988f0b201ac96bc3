/** Calling the cook to the queue. */
import { useCallback, useEffect } from "react";
import { hasQueueNews } from "@awning/core/sales/queue.js";
import * as haptics from "../../services/device/haptics.js";
import useChimeStore from "../../src/stores/useChimeStore.js";
import useLocationStore from "../../src/stores/useLocationStore.js";
import useSyncStore, { now } from "../../src/stores/useSyncStore.js";
import { useServices } from "../data/useServices.js";

/** Returns a function that chimes and buzzes. A phone that can't make the sound still buzzes. */
export function useChime() {
	const { chime } = useServices();
	return useCallback(() => {
		haptics.success();
		chime.play().catch(() => {});
	}, [chime]);
}

/** Chimes for what a pull brings. This phone's own orders were here before it, so they are quiet. */
export function useQueueChime() {
	const chime = useChime();
	useEffect(
		() =>
			useSyncStore.subscribe(({ records, lastPull }, before) => {
				const isFirstSync = !before.hasToday;
				if (lastPull === before.lastPull || isFirstSync || !useChimeStore.getState().isOn) return;
				const locationId = useLocationStore.getState().chosenId;
				if (hasQueueNews(records, before.records, { locationId, now: now() })) chime();
			}),
		[chime],
	);
}
