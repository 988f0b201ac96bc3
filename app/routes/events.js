/** Markets, events with their plans and results, and a staff member's own shifts. */
import { phrase } from "@awning/core/language/messages.js";
import EventEditorScreen from "../../components/screens/events/EventEditorScreen.jsx";
import EventScreen from "../../components/screens/events/EventScreen.jsx";
import EventsScreen from "../../components/screens/events/EventsScreen.jsx";
import MarketScreen from "../../components/screens/events/MarketScreen.jsx";
import ShiftsScreen from "../../components/screens/events/ShiftsScreen.jsx";

export default [
	{
		name: "Events",
		title: phrase("common.events"),
		component: EventsScreen,
		right: "owner",
	},
	{
		name: "Event",
		title: phrase("common.event"),
		component: EventScreen,
		right: "owner",
		idParam: "eventId",
		kind: "event",
	},
	{
		name: "EventEditor",
		title: phrase("screens.newEvent"),
		component: EventEditorScreen,
		right: "owner",
		idParam: "eventId?",
		kind: "event",
	},
	{
		name: "Market",
		title: phrase("screens.market"),
		component: MarketScreen,
		right: "owner",
		idParam: "eventId",
		kind: "event",
	},
	{ name: "Shifts", title: phrase("screens.shifts"), component: ShiftsScreen },
];
