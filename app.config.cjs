/** Awning's identity, icons and permissions on iOS and Android. */
const path = require("node:path");
const { version } = require("./package.json");

const NIGHT = "#0C0F17";
const IDENTIFIER = "app.awning.stall";

// Whole paths, because dev/ builds on this config from its own folder.
const image = (name) => path.join(__dirname, "assets/images", name);

module.exports = {
	name: "Awning",
	slug: "awning",
	scheme: "awning",
	version,
	platforms: ["ios", "android"],
	orientation: "default",
	userInterfaceStyle: "automatic",
	backgroundColor: NIGHT,
	icon: image("icon.png"),
	ios: {
		bundleIdentifier: IDENTIFIER,
		buildNumber: "1",
		supportsTablet: true,
		config: { usesNonExemptEncryption: false },
		infoPlist: {
			NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
		},
	},
	android: {
		package: IDENTIFIER,
		versionCode: 1,
		adaptiveIcon: { foregroundImage: image("adaptive-icon.png"), backgroundColor: NIGHT },
		// The server is the backup; a stall's books don't belong in a staff member's Google account.
		allowBackup: false,
		// WRITE_EXTERNAL_STORAGE stays: the camera won't open without it before Android 10.
		blockedPermissions: [
			"android.permission.ACCESS_WIFI_STATE",
			"android.permission.READ_EXTERNAL_STORAGE",
			"android.permission.SYSTEM_ALERT_WINDOW",
		],
	},
	plugins: [
		// Applies `userInterfaceStyle` and `backgroundColor`; no code of ours imports it.
		require.resolve("expo-system-ui/app.plugin.js"),
		["expo-splash-screen", { image: image("splash.png"), imageWidth: 200, backgroundColor: NIGHT }],
		[
			"expo-image-picker",
			{
				cameraPermission:
					"Awning uses the camera to scan your menu and to photograph products, payment codes, receipts and proof of payment.",
				photosPermission:
					"Awning uses the photos you choose to read your menu and to show products, payment codes, receipts and proof of payment.",
				microphonePermission: false,
			},
		],
		[
			"react-native-ble-manager",
			{
				bluetoothAlwaysPermission:
					"Awning uses Bluetooth to print receipts and kitchen tickets on your printer.",
				neverForLocation: true,
			},
		],
		[
			"expo-audio",
			{ microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
		],
		["expo-secure-store", { faceIDPermission: false }],
		// The words are English, so a phone set to Arabic or Hebrew must not mirror the screens.
		["expo-localization", { supportsRTL: false }],
		// An app that is built with the iOS 27 SDK won't launch without the scene life cycle.
		[require.resolve("expo-build-properties/app.plugin.js"), { ios: { enableSceneSupport: true } }],
		require.resolve("./plugins/withNextStorage.cjs"),
	],
};
