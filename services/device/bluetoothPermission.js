/** Asks Android for leave to use Bluetooth. iOS asks by itself. */
import { PermissionsAndroid, Platform } from "react-native";
import { NOT_ALLOWED } from "./bluetoothPrinter.js";

export async function requireBluetoothPermission() {
	if (Platform.OS !== "android") return;
	const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
		PermissionsAndroid.PERMISSIONS;
	const needsLocation = Platform.Version < 31;
	const answers = await PermissionsAndroid.requestMultiple(
		needsLocation ? [ACCESS_FINE_LOCATION] : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT],
	);
	if (Object.values(answers).every((answer) => answer === PermissionsAndroid.RESULTS.GRANTED))
		return;
	throw new Error(
		needsLocation
			? "Allow Awning to use location in this phone's settings. Android asks for it to find printers."
			: NOT_ALLOWED,
	);
}
