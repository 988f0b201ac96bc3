/** The signed-in account's records and outbox, as its sync client has them. */
import { create } from "zustand";
import { Records } from "@awning/core/records/records.js";
import { NOTE_COMMAND, noteOf } from "@awning/core/sync/calls.js";
import { commandLabel } from "@awning/core/sync/commands.js";
import { needsPin } from "@awning/core/team/phoneLock.js";
import { watchCalls } from "../../services/api.js";
import { newId } from "../../services/device/ids.js";
import { createHttp } from "../../services/http.js";
import storage from "../../services/storage.js";
import { openSyncClient } from "../../services/sync/client.js";
import { keepInSync } from "../../services/sync/keepInSync.js";
import useLockStore, { requirePin } from "./useLockStore.js";

const CLOSED = {
	records: new Records(),
	pending: [],
	unpulled: [],
	setbacks: [],
	repeating: 0,
	copyDay: null,
	hasPast: true,
	hasToday: true,
	lastPull: null,
	lastSyncAt: null,
	isDateInDoubt: false,
	error: null,
};

let open = null;

/** `isConnected` is the phone's own view of its network. `tick` changes as time passes. */
const useSyncStore = create(() => ({ ...CLOSED, isConnected: true, tick: 0 }));

export async function startSync({ baseUrl, token, account }) {
	// The client has an HTTP client of its own, so an outbox only ever goes out under its author's token.
	const client = await openSyncClient({
		storage,
		http: createHttp({ baseUrl, token }),
		account,
		newId,
	});
	useSyncStore.setState(client.state.getState());
	const unsubscribe = client.state.subscribe((state) => useSyncStore.setState(state));
	open = { client, unsubscribe, ...keepInSync(client, { baseUrl, token }) };
}

export async function stopSync() {
	const closing = open;
	open = null;
	closing?.unsubscribe();
	closing?.stop();
	useSyncStore.setState(CLOSED);
	await closing?.client.close();
}

/** Makes a change, offline too. Resolves to the command's id once it is safe, or throws a `Refusal`. */
export async function send(type, payload, id) {
	if (useLockStore.getState().isLocked && needsPin(type)) await requirePin(commandLabel(type));
	return open.client.send(type, payload, id);
}

/** Syncs, as after a call that changed something on the server. A failure shows in `error`. */
export const syncNow = async () => open?.client.sync().catch(() => {});

export const wakeSync = () => open?.wake();
export const dismissSetbacks = (ids) => open.client.dismissSetbacks(ids);

/** The time by the server's clock, as well as the phone knows it. */
export const now = () => open?.client.now() ?? Date.now();

watchCalls(({ method, url, body }) => {
	const note = noteOf(method.toUpperCase(), url, body);
	// The call has succeeded even if its note is refused, as a staff member's or a full phone's is.
	return note && open?.client.send(NOTE_COMMAND, note).catch(() => {});
});
export const setTime = (moment) => open.client.setTime(moment);

export default useSyncStore;
