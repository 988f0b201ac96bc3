/** One market: its terms, and its dates to come and gone. */
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useLayoutEffect, useState } from "react";
import { listMarkets } from "@awning/core/events/markets.js";
import { t } from "@awning/core/language/messages.js";
import { useToday } from "../../../hooks/account/useBusiness.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import EventListRow from "../../events/EventListRow.jsx";
import MarketFacts from "../../events/MarketFacts.jsx";
import { Button, EmptyState, IconButton, List, Screen, Segments, Stack } from "../../ui/index.js";

function Market({ market: { name, dates, current }, navigation }) {
	const today = useToday();
	const upcoming = dates.filter(({ endDate }) => endDate >= today);
	const past = dates.filter(({ endDate }) => endDate < today).reverse();
	const [view, setView] = useState(upcoming.length > 0 ? "upcoming" : "past");
	const isPast = view === "past";

	useLayoutEffect(() => {
		const edit = () => navigation.navigate("EventEditor", { eventId: current.id });
		navigation.setOptions({
			title: name,
			headerRight: () => (
				<IconButton icon="create-outline" label={t("markets.edit")} onPress={edit} />
			),
		});
	}, [navigation, name, current.id]);

	const views = [
		{ value: "upcoming", label: t("events.list.upcoming"), count: upcoming.length },
		{ value: "past", label: t("events.list.past"), count: past.length },
	];
	const header = (
		<Stack gap="md">
			<Stack gap="xs">
				<MarketFacts event={current} />
			</Stack>
			<Segments label={t("markets.dates.title")} options={views} value={view} onChange={setView} />
		</Stack>
	);
	const addDate = () => navigation.navigate("EventEditor", { repeatId: dates.at(-1).id });
	return (
		<Screen
			scroll={false}
			footer={<Button icon="add" label={t("markets.dates.add")} onPress={addDate} />}
		>
			<List
				grouped
				data={isPast ? past : upcoming}
				renderItem={({ item }) => <EventListRow event={item} isPast={isPast} />}
				initialNumToRender={8}
				windowSize={3}
				header={header}
				empty={
					<EmptyState
						icon="calendar-outline"
						title={isPast ? t("markets.dates.nonePast") : t("markets.dates.noneUpcoming")}
						message={isPast ? t("markets.dates.nonePastHint") : t("markets.dates.noneUpcomingHint")}
					/>
				}
			/>
		</Screen>
	);
}

export default function MarketScreen({ navigation, route: { params } }) {
	const markets = listMarkets(useRecords("event"), useToday());
	const market =
		markets.find(({ id }) => id === params.marketId) ??
		markets.find(({ dates }) => dates.some(({ id }) => id === params.eventId));
	const isGone = useIsFocused() && !market;
	useEffect(() => {
		if (isGone) navigation.goBack();
	}, [isGone, navigation]);
	return market ? <Market market={market} navigation={navigation} /> : null;
}
