// Stands in for native code under Jest, with each library's own mock where it publishes one.
import { NativeModules } from "react-native";
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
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

// On Android the date picker looks its dialogs up on import. They stay open until a test answers
// them with the helpers in "@react-native-community/datetimepicker/jest".
for (const dialog of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
	NativeModules[`RNC${dialog}Picker`] = {
		open: () => new Promise(() => {}),
		dismiss: async () => true,
	};
}
