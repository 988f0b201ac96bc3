/** The session token, or another secret by name. A browser has no keychain, so they are in its storage. */
import storage from "./storage.js";

const keyOf = (name = "token") => `awning.v1.${name}`;

const tokenStore = {
	read: (name) => storage.getItem(keyOf(name)),
	write: (token, name) => storage.setItem(keyOf(name), token),
	clear: (name) => storage.removeItem(keyOf(name)),
};

export default tokenStore;
