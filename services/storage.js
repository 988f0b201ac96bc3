/** The one door to the phone's storage. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage } from "zustand/middleware";
import { inPieces } from "./inPieces.js";

const anySize = inPieces(AsyncStorage);

// A full phone must not stop a tap: the store keeps its state, and its next change saves it again.
const storeStorage = createJSONStorage(() => ({
	// A store whose read failed would keep what it holds, which may be the last user's.
	getItem: (key) => anySize.getItem(key).catch(() => null),
	setItem: (key, value) => anySize.setItem(key, value).catch(() => {}),
	removeItem: (key) => AsyncStorage.removeItem(key),
}));

/** Options for zustand's `persist`, which keep a store under a name and a format version. */
export const persistedAs = (name, version = 1) => ({
	name: `awning/store/${name}`,
	version,
	storage: storeStorage,
});

export default AsyncStorage;
