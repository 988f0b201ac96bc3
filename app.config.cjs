/** Awning's identity, icons, languages and permissions on iOS and Android. */
const path = require("node:path");
const english = require("./core/language/catalogues/en.json");
const spanish = require("./core/language/catalogues/es.json");
const indonesian = require("./core/language/catalogues/id.json");
const portuguese = require("./core/language/catalogues/pt.json");
const { version } = require("./package.json");

const NIGHT = "#0C0F17";
const IDENTIFIER = "app.awning.stall";

// Whole paths, because dev/ builds on this config from its own folder.
const image = (name) => path.join(__dirname, "assets/images", name);

const CATALOGUES = { en: english, es: spanish, "pt-BR": portuguese, id: indonesian };

// iOS shows these itself, in the phone's language. Android words its own.
const permissionTexts = (catalogue) => ({
	ios: {
		NSCameraUsageDescription: catalogue["permissions.camera"],
		NSPhotoLibraryUsageDescription: catalogue["permissions.photos"],
		NSBluetoothAlwaysUsageDescription: catalogue["permissions.bluetooth"],
	},
});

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
	locales: Object.fromEntries(
		Object.entries(CATALOGUES).map(([locale, catalogue]) => [locale, permissionTexts(catalogue)]),
	),
	ios: {
		bundleIdentifier: IDENTIFIER,
		buildNumber: "2",
		supportsTablet: true,
		config: { usesNonExemptEncryption: false },
		infoPlist: {
			CFBundleAllowMixedLocalizations: true,
			NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
		},
	},
	android: {
		package: IDENTIFIER,
		versionCode: 2,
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
				cameraPermission: english["permissions.camera"],
				photosPermission: english["permissions.photos"],
				microphonePermission: false,
			},
		],
		[
			"react-native-ble-manager",
			{
				bluetoothAlwaysPermission: english["permissions.bluetooth"],
				neverForLocation: true,
			},
		],
		[
			"expo-audio",
			{ microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
		],
		["expo-secure-store", { faceIDPermission: false }],
		// Our languages read left to right, so a phone set to Arabic must not mirror the screens.
		["expo-localization", { supportedLocales: Object.keys(CATALOGUES), supportsRTL: false }],
		// An app that is built with the iOS 27 SDK won't launch without the scene life cycle.
		[require.resolve("expo-build-properties/app.plugin.js"), { ios: { enableSceneSupport: true } }],
		require.resolve("./plugins/withNextStorage.cjs"),
	],
};
