/** AsyncStorage's own mock, taught to fail as each platform's native half does. */
import mock from "@react-native-async-storage/async-storage/jest/async-storage-mock";
import { Platform } from "react-native";

const SQLITE_VARIABLES = 999;

export const disk = { isFull: false };

const { multiGet, multiSet, multiRemove } = mock;

function needRoom() {
	if (disk.isFull) throw new Error("No space left on device");
}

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
			multiGet: inOneStatement(multiGet),
			multiSet: inTransaction(multiSet),
			multiRemove: inOneStatement(multiRemove),
		},
		ios: { multiSet: throughManifest(multiSet), multiRemove: throughManifest(multiRemove) },
	}),
);
