/** Bringing a menu or past sales in, and taking records out. */
import ExportScreen from "../../components/screens/importing/ExportScreen.jsx";
import ImportScreen from "../../components/screens/importing/ImportScreen.jsx";
import MenuScanScreen from "../../components/screens/importing/MenuScanScreen.jsx";

export default [
	{ name: "MenuScan", title: "Scan a menu", component: MenuScanScreen, right: "owner" },
	{ name: "Import", title: "Import", component: ImportScreen, right: "owner" },
	{ name: "Export", title: "Export", component: ExportScreen, right: "owner" },
];
