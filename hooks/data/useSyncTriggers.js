/** Wakes sync when the network or the app comes back, and keeps the business day turning. */
import { useEffect } from "react";
import { AppState } from "react-native";
import { sendFormerWork, sendSignOuts } from "../../src/stores/useSessionStore.js";
import useSyncStore, { wakeSync } from "../../src/stores/useSyncStore.js";
import { useServices } from "./useServices.js";

const TICK = 15_000;
const tick = () => useSyncStore.setState({ tick: Date.now() });

function wake() {
	wakeSync();
	sendSignOuts();
	sendFormerWork();
}

export function useSyncTriggers() {
	const { connection } = useServices();
	useEffect(() => {
		const ticking = setInterval(tick, TICK);
		const stopWatching = connection.watch((isConnected) => {
			const isBack = isConnected && !useSyncStore.getState().isConnected;
			useSyncStore.setState({ isConnected });
			if (isBack) wake();
		});
		const foreground = AppState.addEventListener("change", (state) => {
			if (state !== "active") return;
			tick();
			wake();
		});
		return () => {
			clearInterval(ticking);
			stopWatching();
			foreground.remove();
		};
	}, [connection]);
}
