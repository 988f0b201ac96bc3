/** The owner's reports. */
import { phrase } from "@awning/core/language/messages.js";
import InsightsScreen from "../../components/screens/reports/InsightsScreen.jsx";

export default [
	{
		name: "Insights",
		title: phrase("common.insights"),
		component: InsightsScreen,
		right: "owner",
	},
];
