/** Production entry: hands the phone's services to the app. */
import { registerRootComponent } from "expo";
import BleManager from "react-native-ble-manager";
import App from "./app/App.jsx";
import DatePicker from "./components/fields/DatePicker.jsx";
import billing from "./services/billing.js";
import { requireBluetoothPermission } from "./services/device/bluetoothPermission.js";
import { createBluetoothPrinter } from "./services/device/bluetoothPrinter.js";
import device from "./services/device/index.js";
import { provideStorage } from "./services/storage.js";
import { readApiUrl } from "./src/config/api.js";
import { readPrivacyUrl } from "./src/config/privacy.js";

const services = {
	...device,
	DatePicker,
	billing,
	printers: createBluetoothPrinter(BleManager, requireBluetoothPermission),
	apiUrl: readApiUrl(),
	privacyUrl: readPrivacyUrl(),
};

function Root() {
	return <App services={services} />;
}

provideStorage(services.storage);
registerRootComponent(Root);
