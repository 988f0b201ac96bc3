/** Bringing a menu or past sales in, and taking records out. */
import { phrase } from "@awning/core/language/messages.js";
import ExportScreen from "../../components/screens/importing/ExportScreen.jsx";
import ImportScreen from "../../components/screens/importing/ImportScreen.jsx";
import MenuScanScreen from "../../components/screens/importing/MenuScanScreen.jsx";

export default [
	{
		name: "MenuScan",
		title: phrase("screens.menuScan"),
		component: MenuScanScreen,
		right: "owner",
	},
	{
		name: "Import",
		title: phrase("screens.import"),
		component: ImportScreen,
		right: "owner",
	},
	{
		name: "Export",
		title: phrase("screens.export"),
		component: ExportScreen,
		right: "owner",
	},
];
