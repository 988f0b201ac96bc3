/** An event in a list, with its dates, its place and who is scheduled. It opens the event. */
import { useNavigation } from "@react-navigation/native";
import { daysOf, phaseOf, scheduledStaff } from "@awning/core/events/events.js";
import { t } from "@awning/core/language/messages.js";
import { useToday } from "../../hooks/account/useBusiness.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { formatDays } from "../../utils/format.js";
import { Fact, ListRow, Pill } from "../ui/index.js";
import DateTile from "./DateTile.jsx";

const TONES = { upcoming: "accent", running: "success", ended: "neutral" };

export default function EventRow({ event, children, ...rest }) {
	const navigation = useNavigation();
	const records = useRecords("location", "member");
	const today = useToday();
	const phase = phaseOf(event, today);
	const names = scheduledStaff(records, event).map(({ member }) => member.name);
	return (
		<ListRow
			leading={<DateTile day={event.startDate} tone={TONES[phase]} />}
			title={event.name}
			subtitle={formatDays(daysOf(event), today)}
			onPress={() => navigation.navigate("Event", { eventId: event.id })}
			{...rest}
		>
			{records.all("location").length > 1 ? (
				<Fact icon="storefront-outline" lines={1}>
					{records.get("location", event.locationId).name}
				</Fact>
			) : null}
			{names.length > 0 && phase !== "ended" ? (
				<Fact icon="people-outline" lines={2}>
					{names.join(", ")}
				</Fact>
			) : null}
			{phase === "running" ? (
				<Pill tone="success" icon="radio-button-on" label={t("events.list.onNow")} />
			) : null}
			{children}
		</ListRow>
	);
}
