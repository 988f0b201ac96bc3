/**
 * The service worker's copy of the app, which starts with no connection. A new version is fetched
 * in the background and waits for the next start, so an open app is never reloaded.
 */
import { createStore } from "zustand/vanilla";
import { HOUR } from "@awning/core/base/days.js";
import { restartTab, tabState } from "./tab.js";

// After this long the old version opens, rather than keep a seller waiting.
const SWITCH_MS = 3000;

export const versionState = createStore(() => ({ isNewOneReady: false }));

async function fetchLatest() {
	const registration = await navigator.serviceWorker.register("/sw.js");
	const noteWaiting = () =>
		versionState.setState({ isNewOneReady: Boolean(registration.active && registration.waiting) });
	registration.onupdatefound = () =>
		registration.installing?.addEventListener("statechange", noteWaiting);
	registration.onupdatefound();
	noteWaiting();
	await registration.update();
}

export function keepForOffline() {
	// Some private windows have no service workers. There the app needs a connection to start.
	if (!navigator.serviceWorker) return;
	// Old code must not open what a new version may have stored.
	navigator.serviceWorker.addEventListener("controllerchange", () => {
		if (tabState.getState().status !== "open") restartTab();
	});
	// With no connection, the next check will do.
	const check = () => fetchLatest().catch(() => {});
	check();
	setInterval(check, HOUR);
	window.addEventListener("online", check);
}

/** Call it before the app opens. If a new version is waiting, the page reloads into it. */
export async function takeWaitingVersion() {
	const registration = await navigator.serviceWorker?.getRegistration();
	if (!registration?.waiting) return;
	registration.waiting.postMessage({ type: "SKIP_WAITING" });
	await new Promise((resolve) => setTimeout(resolve, SWITCH_MS));
}
