/** The one door to the phone's storage. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createQueue } from "./queue.js";
import { formatOf, migrate } from "./stored/formats.js";
import { createStoreStorage } from "./stored/storeStorage.js";

// Android reads or removes keys in one SQL statement, which takes no more than this.
const KEYS_PER_CALL = 999;

// Android also runs calls side by side, so a later write could land before an earlier one.
const inTurn = createQueue();

async function inBatches(keys, call) {
	const results = [];
	for (let start = 0; start < keys.length; start += KEYS_PER_CALL) {
		results.push(await call(keys.slice(start, start + KEYS_PER_CALL)));
	}
	return results.flat();
}

const storage = {
	getAllKeys: () => inTurn(() => AsyncStorage.getAllKeys()),
	getItem: (key) => inTurn(() => AsyncStorage.getItem(key)),
	setItem: (key, value) => inTurn(() => AsyncStorage.setItem(key, value)),
	removeItem: (key) => inTurn(() => AsyncStorage.removeItem(key)),
	multiGet: (keys) => inTurn(() => inBatches(keys, AsyncStorage.multiGet)),
	multiSet: (pairs) => inTurn(() => AsyncStorage.multiSet(pairs)),
	multiRemove: (keys) => inTurn(() => inBatches(keys, AsyncStorage.multiRemove)),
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
