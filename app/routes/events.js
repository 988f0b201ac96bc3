/** Markets, events with their plans and results, and a staff member's own shifts. */
import EventEditorScreen from "../../components/screens/events/EventEditorScreen.jsx";
import EventScreen from "../../components/screens/events/EventScreen.jsx";
import EventsScreen from "../../components/screens/events/EventsScreen.jsx";
import MarketScreen from "../../components/screens/events/MarketScreen.jsx";
import ShiftsScreen from "../../components/screens/events/ShiftsScreen.jsx";

export default [
	{ name: "Events", title: "Events", component: EventsScreen, right: "owner" },
	{
		name: "Event",
		title: "Event",
		component: EventScreen,
		right: "owner",
		idParam: "eventId",
		kind: "event",
	},
	{
		name: "EventEditor",
		title: "New event",
		component: EventEditorScreen,
		right: "owner",
		idParam: "eventId?",
		kind: "event",
	},
	{
		name: "Market",
		title: "Market",
		component: MarketScreen,
		right: "owner",
		idParam: "eventId",
		kind: "event",
	},
	{ name: "Shifts", title: "My shifts", component: ShiftsScreen },
];
