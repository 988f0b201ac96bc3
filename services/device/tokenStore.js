/** The session token, or another secret by name, in the phone's keychain. */
import * as SecureStore from "expo-secure-store";

const keyOf = (name = "token") => `awning.v1.${name}`;

// Readable while the phone is locked in a pocket, and never restored onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const tokenStore = {
	read: (name) => SecureStore.getItemAsync(keyOf(name), OPTIONS),
	write: (token, name) => SecureStore.setItemAsync(keyOf(name), token, OPTIONS),
	clear: (name) => SecureStore.deleteItemAsync(keyOf(name), OPTIONS),
};

export default tokenStore;
