/** Dev entry: the same app with a fake store and printer, on a phone or in a browser. */
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import App from "../app/App.jsx";
import DatePicker from "../components/fields/DatePicker.jsx";
import device from "../services/device/index.js";
import { provideStorage } from "../services/storage.js";
import { startInBrowser } from "../web/startInBrowser.js";
import DevPanel from "./DevPanel.jsx";
import fakeBilling from "./standIns/fakeBilling.js";
import PrintedPaper from "./standIns/PrintedPaper.jsx";
import screenPrinter from "./standIns/screenPrinter.js";

const inBrowser = Platform.OS === "web";

// A browser test names its own server before the page loads.
const testApiUrl = globalThis.AWNING_API_URL;

// The dev server runs on the machine that served this bundle.
function devServerUrl() {
	const { hostname } = inBrowser ? location : new URL(`http://${Constants.expoConfig.hostUri}`);
	return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 4000}`;
}

const services = {
	...(inBrowser ? startInBrowser() : { ...device, DatePicker }),
	billing: fakeBilling,
	printers: screenPrinter,
	apiUrl: testApiUrl ?? devServerUrl(),
	privacyUrl: "https://awning.example/privacy",
};

function Root() {
	const app = (
		<>
			<App services={services} />
			<PrintedPaper />
		</>
	);
	return testApiUrl ? app : <DevPanel apiUrl={services.apiUrl}>{app}</DevPanel>;
}

provideStorage(services.storage);
registerRootComponent(Root);
