/** The session token, or another secret by name, in localStorage. */
const keyOf = (name = "token") => `awning-dev.v1.${name}`;

const tokenStore = {
	read: async (name) => localStorage.getItem(keyOf(name)),
	write: async (token, name) => localStorage.setItem(keyOf(name), token),
	clear: async (name) => localStorage.removeItem(keyOf(name)),
};

export default tokenStore;
