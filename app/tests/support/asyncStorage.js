/** AsyncStorage's own mock, taught to fail as each platform's native half does. */
import mock from "@react-native-async-storage/async-storage/jest/async-storage-mock";
import { Platform } from "react-native";

const SQLITE_VARIABLES = 999;

export const disk = { isFull: false, opens: true };

const { multiGet, multiSet, multiRemove } = mock;

function needRoom() {
	if (disk.isFull) throw new Error("No space left on device");
}

const onceOpen = (call) => async (keys) => {
	if (!disk.opens) throw new Error("unable to open database file");
	return call(keys);
};

const inOneStatement = (call) => async (keys) => {
	if (keys.length > SQLITE_VARIABLES) throw new Error("too many SQL variables");
	return call(keys);
};

const inTransaction = (call) => async (pairs) => {
	needRoom();
	await call(pairs);
};

// iOS changes its manifest in memory and then writes it out, so what fails has happened anyway.
const throughManifest = (call) => async (changes) => {
	await call(changes);
	needRoom();
};

export default Object.assign(
	mock,
	Platform.select({
		android: {
			multiGet: onceOpen(inOneStatement(multiGet)),
			multiSet: inTransaction(multiSet),
			multiRemove: inOneStatement(multiRemove),
		},
		ios: {
			multiGet: onceOpen(multiGet),
			multiSet: throughManifest(multiSet),
			multiRemove: throughManifest(multiRemove),
		},
	}),
);
