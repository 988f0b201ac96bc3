/** The browser's storage, with the calls of a phone's. */
import { del, delMany, get, getMany, keys, set, setMany } from "idb-keyval";
import { database } from "./database.js";

const storage = {
	getAllKeys: () => keys(database),
	getItem: async (key) => (await get(key, database)) ?? null,
	setItem: (key, value) => set(key, value, database),
	removeItem: (key) => del(key, database),
	async multiGet(wanted) {
		const values = await getMany(wanted, database);
		return wanted.map((key, index) => [key, values[index] ?? null]);
	},
	multiSet: (pairs) => setMany(pairs, database),
	multiRemove: (unwanted) => delMany(unwanted, database),
};

/** Asks the browser not to clear this site's data when it runs short of room. It may refuse. */
export const askForLastingStorage = () => navigator.storage.persist();

export default storage;
