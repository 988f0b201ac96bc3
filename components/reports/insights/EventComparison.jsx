/** Any two events that have begun, against each other. It opens on the latest two. */
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { nameKey } from "@awning/core/base/fold.js";
import { groupBy } from "@awning/core/base/groupBy.js";
import { daysOf } from "@awning/core/events/events.js";
import { t } from "@awning/core/language/messages.js";
import { begunEvents, eventFigures } from "@awning/core/reports/eventComparison.js";
import { useEventTotals } from "../../../hooks/events/useEventTotals.js";
import { useToday } from "../../../hooks/account/useBusiness.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { formatDay, formatDays } from "../../../utils/format.js";
import HistoryStatus from "../../history/HistoryStatus.jsx";
import { Button, PickField, Text } from "../../ui/index.js";
import ProfitComparison from "./ProfitComparison.jsx";

/** A market's dates share its name, so each also says when it was. */
function titlesOf(events, today) {
	const byMarket = groupBy(events, ({ name }) => nameKey(name));
	return ({ name, startDate }) =>
		byMarket.get(nameKey(name)).length > 1 ? `${name}, ${formatDay(startDate, today)}` : name;
}

function Figures({ events, titleOf }) {
	const records = useRecords("event");
	const today = useToday();
	const histories = [useEventTotals(events[0]), useEventTotals(events[1])];
	const waiting = histories.find((history) => !history.records);
	if (waiting) return <HistoryStatus history={waiting} />;
	const columns = events.map((event, index) => ({
		id: event.id,
		title: titleOf(event),
		summary: eventFigures(records, event, histories[index].records, today),
	}));
	return <ProfitComparison label={t("reports.events.table")} columns={columns} />;
}

export default function EventComparison() {
	const navigation = useNavigation();
	const records = useRecords("event");
	const today = useToday();
	const [[firstId, secondId], choose] = useState([]);
	const events = begunEvents(records, today);
	if (events.length < 2) {
		return (
			<>
				<Text tone="secondary">{t("reports.events.tooFew")}</Text>
				<Button
					compact
					variant="secondary"
					label={t("reports.events.open")}
					onPress={() => navigation.navigate("Events")}
				/>
			</>
		);
	}
	const first = events.find(({ id }) => id === firstId) ?? events[0];
	const others = events.filter((event) => event !== first);
	const second = others.find(({ id }) => id === secondId) ?? others[0];
	const titleOf = titlesOf(events, today);
	const optionOf = (event) => ({
		value: event.id,
		label: titleOf(event),
		subtitle: formatDays(daysOf(event), today),
	});
	return (
		<>
			<PickField
				label={t("common.event")}
				options={events.map(optionOf)}
				value={first.id}
				onChange={(id) => choose([id, second.id])}
			/>
			<PickField
				label={t("reports.events.against")}
				options={others.map(optionOf)}
				value={second.id}
				onChange={(id) => choose([first.id, id])}
			/>
			<Figures events={[first, second]} titleOf={titleOf} />
		</>
	);
}
