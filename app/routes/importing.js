/** Bringing a menu or past sales in, and taking records out. */
import ExportScreen from "../../components/screens/owner/ExportScreen.jsx";
import ImportScreen from "../../components/screens/owner/ImportScreen.jsx";
import MenuScanScreen from "../../components/screens/owner/MenuScanScreen.jsx";

export default [
	{ name: "MenuScan", title: "Scan a menu", component: MenuScanScreen, right: "owner" },
	{ name: "Import", title: "Import", component: ImportScreen, right: "owner" },
	{ name: "Export", title: "Export", component: ExportScreen, right: "owner" },
];
