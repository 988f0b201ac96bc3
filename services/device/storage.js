/** The phone's storage. */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createQueue } from "../queue.js";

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

export default storage;
