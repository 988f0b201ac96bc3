/** Stands in for native code under Jest, with each library's own mock where it publishes one. */
import { NativeModules } from "react-native";
import "react-native-gesture-handler/jestSetup";
// axios looks for XMLHttpRequest as it loads, so this comes before any test imports it.
import "./support/network.js";

jest.mock("@react-native-async-storage/async-storage", () => require("./support/asyncStorage.js"));
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => ({
	...require("react-native-reanimated/mock"),
	useReducedMotion: () => false,
}));

// Expo's own mock leaves the bytes at zero, which would give every record the same id.
jest.mock("expo-crypto", () => ({
	getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes),
}));

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-audio", () => {
	const player = { play: jest.fn(), seekTo: async () => {} };
	return { createAudioPlayer: () => player, setAudioModeAsync: async () => {} };
});
jest.mock("expo-constants", () => {
	const actual = jest.requireActual("expo-constants");
	// As in a store's build, where links use the app's own scheme.
	actual.default.executionEnvironment = actual.ExecutionEnvironment.Bare;
	return actual;
});
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
	getPendingResultAsync: jest.fn(async () => null),
	launchCameraAsync: jest.fn(),
	launchImageLibraryAsync: jest.fn(),
	requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-linking", () => ({
	...jest.requireActual("expo-linking"),
	useLinkingURL: jest.fn(),
}));
jest.mock("expo-secure-store", () => {
	const keychain = new Map();
	return {
		getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
		setItemAsync: async (key, value) => keychain.set(key, value),
		deleteItemAsync: async (key) => keychain.delete(key),
	};
});
jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
// It throws on import without its native half.
jest.mock("react-native-ble-manager", () => ({
	start: jest.fn(async () => {}),
	checkState: jest.fn(async () => "off"),
}));
jest.mock("intl-messageformat", () => require("./support/messageFormat.js"));
jest.mock("socket.io-client", () => {
	const socket = { on: () => socket, connect: () => socket, disconnect: () => socket };
	return { io: jest.fn(() => socket) };
});

// On Android the date picker looks its dialogs up on import. They stay open until a test answers
// them with the helpers in "@react-native-community/datetimepicker/jest".
for (const dialog of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
	NativeModules[`RNC${dialog}Picker`] = {
		open: () => new Promise(() => {}),
		dismiss: async () => true,
	};
}
