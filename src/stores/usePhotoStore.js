/** The signed-in account's photos that are `waiting` to upload, and those that were `refused`. */
import { create } from "zustand";
import { newId } from "../../services/device/ids.js";
import { createHttp } from "../../services/http.js";
import storage from "../../services/storage.js";
import { openPhotoQueue } from "../../services/sync/photoQueue.js";
import useSyncStore, { now } from "./useSyncStore.js";

const CLOSED = { waiting: [], refused: [] };

let open = null;

const usePhotoStore = create(() => CLOSED);

/** Call it before sync starts, so that it sees every command that is still in the outbox. */
export async function startPhotos({ baseUrl, token, account, files }) {
	const queue = await openPhotoQueue({
		storage,
		files,
		// As with the outbox, photos only ever go out under their author's token.
		http: createHttp({ baseUrl, token }),
		account,
		newId,
		now,
		mustYield: () => useSyncStore.getState().pending.length > 0,
	});
	usePhotoStore.setState(queue.state.getState());
	open = { queue, unsubscribe: queue.state.subscribe((state) => usePhotoStore.setState(state)) };
}

export function stopPhotos() {
	open?.unsubscribe();
	open?.queue.close();
	open = null;
	usePhotoStore.setState(CLOSED);
}

// Photos follow each sync that gets through, so they share its retries and go after the sales.
useSyncStore.subscribe(({ pending, lastSyncAt }, before) => {
	if (!open) return;
	if (pending !== before.pending) open.queue.attach(pending);
	if (lastSyncAt === before.lastSyncAt) return;
	open.queue.flush();
	// A file that can't be erased now is tried again after the next sync.
	open.queue.sweep().catch(() => {});
});

/** Keeps a picked photo and resolves to its id. It uploads once a command carries that id. */
export const keepPhoto = (uri) => open.queue.add(uri);

export const localPhotoUri = async (id) => open?.queue.uriOf(id) ?? null;
export const uploadPhotos = async () => open?.queue.flush();
export const dismissPhotos = (ids) => open.queue.dismiss(ids);

export default usePhotoStore;
