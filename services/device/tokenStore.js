/** The session token, in the phone's keychain. */
import * as SecureStore from "expo-secure-store";

const KEY = "awning.v1.token";

// Readable while the phone is locked in a pocket, and never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const tokenStore = {
	read: () => SecureStore.getItemAsync(KEY, OPTIONS),
	write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
	clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};

export default tokenStore;
