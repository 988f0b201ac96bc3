/** The one door to storage, which is the phone's or the browser's as the entry point chooses. */
import { formatOf, migrate } from "./stored/formats.js";
import { createStoreStorage } from "./stored/storeStorage.js";

let provide;

// Some stores read as they are imported, which is before the entry point runs.
const provided = new Promise((resolve) => (provide = resolve));

export const provideStorage = (chosen) => provide(chosen);

const storage = {
	getAllKeys: async () => (await provided).getAllKeys(),
	getItem: async (key) => (await provided).getItem(key),
	setItem: async (key, value) => (await provided).setItem(key, value),
	removeItem: async (key) => (await provided).removeItem(key),
	multiGet: async (keys) => (await provided).multiGet(keys),
	multiSet: async (pairs) => (await provided).multiSet(pairs),
	multiRemove: async (keys) => (await provided).multiRemove(keys),
};

/** Rejects if the phone can't open its storage just now. */
export const openStorage = () => storage.getItem("awning");

const stores = createStoreStorage(storage);

const storeStorage = {
	// A store whose read failed would keep what it holds, which may be the last user's.
	getItem: (key) => stores.getItem(key).catch(() => null),
	// A full phone must not stop a tap: the store keeps its state, and its next change saves it again.
	setItem: (key, value) => stores.setItem(key, value).catch(() => {}),
};

/** Options for zustand's `persist`, which keep a store under its name in `stored/formats.js`. */
export const persistedAs = (name) => ({
	name: `awning/store/${name}`,
	version: formatOf(name),
	migrate: (state, format) => migrate(name, state, format),
	storage: storeStorage,
});

export default storage;
