/** One event: its plan until it ends, and its result. */
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";
import { stepsTaken } from "@awning/core/day/daySteps.js";
import { phaseOf } from "@awning/core/events/events.js";
import { datesNamed } from "@awning/core/events/markets.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { SIZE, SPACE } from "../../../constants/scales.js";
import { useToday } from "../../../hooks/account/useBusiness.js";
import { usePlanEdits } from "../../../hooks/events/useEventPlan.js";
import { useRecord, useRecords } from "../../../hooks/data/useRecords.js";
import PlanTab from "../../events/PlanTab.jsx";
import ResultTab from "../../events/ResultTab.jsx";
import { Button, IconButton, Segments } from "../../ui/index.js";

const TABS = translated([
	{ value: "plan", label: phrase("eventPlan.tab") },
	{ value: "result", label: phrase("events.result.title") },
]);

/** Opens the market's next date if it has one, and otherwise books one. */
function NextDateButton({ event, today }) {
	const navigation = useNavigation();
	const next = datesNamed(useRecords("event"), event.name).find(({ endDate }) => endDate >= today);
	if (!next) {
		const repeat = () => navigation.navigate("EventEditor", { repeatId: event.id });
		return <Button icon="repeat" label={t("events.planAgain")} onPress={repeat} />;
	}
	const open = () => navigation.push("Event", { eventId: next.id });
	return <Button icon="calendar-outline" label={t("events.planNext")} onPress={open} />;
}

function EventTabs({ event, chosenTab, navigation }) {
	const today = useToday();
	const lastDay = { locationId: event.locationId, day: event.endDate };
	const isClosed = stepsTaken(useRecords("dayStep"), "close", lastDay).length > 0;
	const tab = chosenTab ?? (isClosed ? "result" : "plan");
	const planEdits = usePlanEdits();

	useLayoutEffect(() => {
		const edit = () => navigation.navigate("EventEditor", { eventId: event.id });
		navigation.setOptions({
			title: event.name,
			headerRight: () => (
				<IconButton icon="create-outline" label={t("events.editor.edit")} onPress={edit} />
			),
		});
	}, [navigation, event.id, event.name]);

	if (phaseOf(event, today) === "ended") {
		return <ResultTab event={event} footer={<NextDateButton event={event} today={today} />} />;
	}
	return (
		<>
			<View style={styles.tabs}>
				<Segments
					label={t("common.event")}
					options={TABS}
					value={tab}
					onChange={(next) => navigation.setParams({ tab: next })}
				/>
			</View>
			{tab === "plan" ? (
				<PlanTab event={event} planEdits={planEdits} />
			) : (
				<ResultTab event={event} />
			)}
		</>
	);
}

export default function EventScreen({ navigation, route: { params } }) {
	const event = useRecord("event", params.eventId);
	const isDeleted = useIsFocused() && !event;
	useEffect(() => {
		if (isDeleted) navigation.goBack();
	}, [isDeleted, navigation]);
	return event ? (
		<EventTabs key={event.id} event={event} chosenTab={params.tab} navigation={navigation} />
	) : null;
}

const styles = StyleSheet.create({
	tabs: {
		alignSelf: "center",
		width: "100%",
		maxWidth: SIZE.page,
		paddingHorizontal: SPACE.lg,
		paddingTop: SPACE.md,
		paddingBottom: SPACE.sm,
	},
});
