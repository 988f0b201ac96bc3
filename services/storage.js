/** The one door to the phone's storage. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { formatOf, migrate } from "./stored/formats.js";
import { createStoreStorage } from "./stored/storeStorage.js";

const stores = createStoreStorage(AsyncStorage);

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

export default AsyncStorage;
