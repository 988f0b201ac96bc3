/** Opening and closing a day. */
import { phrase } from "@awning/core/language/messages.js";
import CloseDayScreen from "../../components/screens/day/CloseDayScreen.jsx";
import OpenDayScreen from "../../components/screens/day/OpenDayScreen.jsx";

export default [
	{ name: "OpenDay", title: phrase("screens.openDay"), component: OpenDayScreen, right: "owner" },
	{
		name: "CloseDay",
		title: phrase("screens.closeDay"),
		component: CloseDayScreen,
		right: "owner",
	},
];
