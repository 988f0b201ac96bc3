/** The events to come, those that are over, and the markets that they are dates of. */
import { useState } from "react";
import { pastEvents, upcomingEvents } from "@awning/core/events/events.js";
import { listMarkets } from "@awning/core/events/markets.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { useToday } from "../../../hooks/account/useBusiness.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { byName } from "../../../utils/format.js";
import EventListRow from "../../events/EventListRow.jsx";
import MarketRow from "../../events/MarketRow.jsx";
import { Button, EmptyState, List, Screen, Segments } from "../../ui/index.js";

const VIEWS = translated([
	{
		value: "upcoming",
		label: phrase("events.list.upcoming"),
		list: upcomingEvents,
		renderItem: ({ item }) => <EventListRow event={item} />,
		title: phrase("events.list.noneUpcoming"),
		message: phrase("events.list.noneUpcomingHint"),
	},
	{
		value: "past",
		label: phrase("events.list.past"),
		list: pastEvents,
		renderItem: ({ item }) => <EventListRow isPast event={item} />,
		title: phrase("events.list.nonePast"),
		message: phrase("events.list.nonePastHint"),
	},
	{
		value: "markets",
		label: phrase("markets.title"),
		list: (records, today) => listMarkets(records, today).sort(byName),
		renderItem: ({ item }) => <MarketRow market={item} />,
		title: phrase("markets.empty"),
		message: phrase("markets.emptyHint"),
	},
]);

export default function EventsScreen({ navigation }) {
	const records = useRecords("event");
	const today = useToday();
	const [view, setView] = useState("upcoming");
	const { list, renderItem, title, message } = VIEWS.find(({ value }) => value === view);
	return (
		<Screen
			scroll={false}
			footer={
				<Button
					icon="add"
					label={t("screens.newEvent")}
					onPress={() => navigation.navigate("EventEditor")}
				/>
			}
		>
			<List
				grouped
				data={list(records, today)}
				renderItem={renderItem}
				initialNumToRender={8}
				windowSize={3}
				header={
					<Segments label={t("common.events")} options={VIEWS} value={view} onChange={setView} />
				}
				empty={<EmptyState icon="calendar-outline" title={title} message={message} />}
			/>
		</Screen>
	);
}
