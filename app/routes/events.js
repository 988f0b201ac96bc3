/** Events with their plans and results, and a staff member's own shifts. */
import EventEditorScreen from "../../components/screens/owner/EventEditorScreen.jsx";
import EventScreen from "../../components/screens/owner/EventScreen.jsx";
import EventsScreen from "../../components/screens/owner/EventsScreen.jsx";
import ShiftsScreen from "../../components/screens/ShiftsScreen.jsx";

export default [
	{ name: "Events", title: "Events", component: EventsScreen, right: "owner" },
	{ name: "Event", title: "Event", component: EventScreen, right: "owner" },
	{ name: "EventEditor", title: "New event", component: EventEditorScreen, right: "owner" },
	{ name: "Shifts", title: "My shifts", component: ShiftsScreen },
];
