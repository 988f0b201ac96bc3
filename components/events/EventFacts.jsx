/** When and where an event is, its goal and terms, and who is on. */
import { daysOf, scheduledStaff } from "@awning/core/events/events.js";
import { countDays } from "@awning/core/base/days.js";
import { t } from "@awning/core/language/messages.js";
import { useToday } from "../../hooks/account/useBusiness.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { dotted, formatDays } from "../../utils/format.js";
import { Fact, Stack, Text } from "../ui/index.js";
import MarketFacts from "./MarketFacts.jsx";
import { listDates } from "./wording.js";

export default function EventFacts({ event }) {
	const records = useRecords("location", "member");
	const today = useToday();
	const format = useFormat();
	const length = countDays(event.startDate, event.endDate);
	const staff = scheduledStaff(records, event).map(({ member, dates }) =>
		dates.length === length ? member.name : `${member.name} (${listDates(dates)})`,
	);
	return (
		<Stack gap="xs">
			<Text variant="subtitle">{formatDays(daysOf(event), today)}</Text>
			<Fact icon="storefront-outline">
				{dotted([
					records.get("location", event.locationId).name,
					event.dailyGoal > 0 && t("events.goalADay", { amount: format.money(event.dailyGoal) }),
				])}
			</Fact>
			<MarketFacts event={event} />
			{staff.length > 0 ? <Fact icon="people-outline">{staff.join(", ")}</Fact> : null}
		</Stack>
	);
}
