/** The events to come, those that are over, and the markets that they are dates of. */
import { useState } from "react";
import { pastEvents, upcomingEvents } from "@awning/core/events/events.js";
import { listMarkets } from "@awning/core/events/markets.js";
import { useToday } from "../../../hooks/account/useBusiness.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { byName } from "../../../utils/format.js";
import EventListRow from "../../events/EventListRow.jsx";
import MarketRow from "../../events/MarketRow.jsx";
import { Button, EmptyState, List, Screen, Segments } from "../../ui/index.js";

const VIEWS = [
	{
		value: "upcoming",
		label: "Upcoming",
		list: upcomingEvents,
		renderItem: ({ item }) => <EventListRow event={item} />,
		title: "No events coming up",
		message: "Add your next market to see what to prepare and buy for it.",
	},
	{
		value: "past",
		label: "Past",
		list: pastEvents,
		renderItem: ({ item }) => <EventListRow isPast event={item} />,
		title: "No past events",
		message: "Add a market that you have already worked to see whether it paid.",
	},
	{
		value: "markets",
		label: "Markets",
		list: (records, today) => listMarkets(records, today).sort(byName),
		renderItem: ({ item }) => <MarketRow market={item} />,
		title: "No markets yet",
		message: "Add an event. Those that share a name are the dates of one market.",
	},
];

export default function EventsScreen({ navigation }) {
	const records = useRecords("event");
	const today = useToday();
	const [view, setView] = useState("upcoming");
	const { list, renderItem, title, message } = VIEWS.find(({ value }) => value === view);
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
				renderItem={renderItem}
				initialNumToRender={8}
				windowSize={3}
				header={<Segments label="Events" options={VIEWS} value={view} onChange={setView} />}
				empty={<EmptyState icon="calendar-outline" title={title} message={message} />}
			/>
		</Screen>
	);
}
