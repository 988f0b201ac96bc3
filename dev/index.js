/** Dev entry: the same app with a fake store and printer and, in a browser, stand-ins for the phone's services. */
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import App from "../app/App.jsx";
import DatePicker from "../components/fields/DatePicker.jsx";
import device from "../services/device/index.js";
import browser from "./standIns/browser/index.js";
import DevPanel from "./DevPanel.jsx";
import fakeBilling from "./standIns/fakeBilling.js";
import PrintedPaper from "./standIns/PrintedPaper.jsx";
import screenPrinter from "./standIns/screenPrinter.js";

const inBrowser = Platform.OS === "web";

// A phone stops drawing the tabs that are out of sight. A browser has to be asked to.
enableScreens();

// A browser test names its own server before the page loads.
const testApiUrl = globalThis.AWNING_API_URL;

// The dev server runs on the machine that served this bundle.
function devServerUrl() {
	const { hostname } = inBrowser ? location : new URL(`http://${Constants.expoConfig.hostUri}`);
	return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? 4000}`;
}

const services = {
	...device,
	DatePicker,
	...(inBrowser && browser),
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

registerRootComponent(Root);
