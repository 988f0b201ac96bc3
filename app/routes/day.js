/** Opening and closing a day. */
import CloseDayScreen from "../../components/screens/day/CloseDayScreen.jsx";
import OpenDayScreen from "../../components/screens/day/OpenDayScreen.jsx";

export default [
	{ name: "OpenDay", title: "Open the day", component: OpenDayScreen, right: "owner" },
	{ name: "CloseDay", title: "Close the day", component: CloseDayScreen, right: "owner" },
];
