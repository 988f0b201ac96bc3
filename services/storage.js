/** The one door to the phone's storage. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage } from "zustand/middleware";

/** Options for zustand's `persist`, which keep a store under a name and a format version. */
export const persistedAs = (name, version = 1) => ({
	name: `awning/store/${name}`,
	version,
	storage: createJSONStorage(() => AsyncStorage),
});

export default AsyncStorage;
