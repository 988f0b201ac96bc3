/** The markets to come, and those that are over. */
import { useState } from "react";
import { pastEvents, upcomingEvents } from "@awning/core/events/events.js";
import { useToday } from "../../../hooks/account/useBusiness.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import EventListRow from "../../events/EventListRow.jsx";
import { Button, EmptyState, List, Screen, Segments } from "../../ui/index.js";

const VIEWS = [
	{
		value: "upcoming",
		label: "Upcoming",
		list: upcomingEvents,
		title: "No events coming up",
		message: "Add your next market to see what to prepare and buy for it.",
	},
	{
		value: "past",
		label: "Past",
		list: pastEvents,
		title: "No past events",
		message: "Add a market that you have already worked to see whether it paid.",
	},
];

export default function EventsScreen({ navigation }) {
	const records = useRecords("event");
	const today = useToday();
	const [view, setView] = useState("upcoming");
	const { list, title, message } = VIEWS.find(({ value }) => value === view);
	return (
		<Screen
			scroll={false}
			footer={
				<Button icon="add" label="New event" onPress={() => navigation.navigate("EventEditor")} />
			}
		>
			<List
				grouped
				data={list(records, today)}
				renderItem={({ item }) => <EventListRow event={item} isPast={view === "past"} />}
				initialNumToRender={8}
				windowSize={3}
				header={<Segments label="Events" options={VIEWS} value={view} onChange={setView} />}
				empty={<EmptyState icon="calendar-outline" title={title} message={message} />}
			/>
		</Screen>
	);
}
