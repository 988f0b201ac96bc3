/** Asks Android for leave to use Bluetooth. iOS asks by itself. */
import { PermissionsAndroid, Platform } from "react-native";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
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
	throw new Refusal(
		"printer",
		needsLocation ? phrase("device.printer.allowLocation") : NOT_ALLOWED,
	);
}
