/** The session token, in localStorage. */
const KEY = "awning-dev.v1.token";

const tokenStore = {
	read: async () => localStorage.getItem(KEY),
	write: async (token) => localStorage.setItem(KEY, token),
	clear: async () => localStorage.removeItem(KEY),
};

export default tokenStore;
