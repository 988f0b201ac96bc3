/** Names a month, quarter or year, and moves between those that the plan's history reaches. */
import { addDays } from "@awning/core/base/days.js";
import { formatDate } from "@awning/core/language/dates.js";
import { t } from "@awning/core/language/messages.js";
import { useFeature, useHistoryStart, useToday } from "../../hooks/account/useBusiness.js";
import { formatDay } from "../../utils/format.js";
import { IconButton, Row, Stack, Text } from "../ui/index.js";

const PATTERNS = { month: "monthYear", quarter: "quarterYear", year: "year" };

export default function CalendarSteps({ period: { choice, calendar, from, moveTo } }) {
	const today = useToday();
	const earliest = useHistoryStart();
	const { offer } = useFeature("fullHistory");
	const goBack = () => (from === earliest ? offer() : moveTo(addDays(calendar.from, -1)));
	return (
		<Row>
			<IconButton
				filled
				icon="chevron-back"
				label={t("history.period.previous", { span: choice })}
				onPress={goBack}
			/>
			<Stack grow gap="none">
				<Text variant="strong" align="center">
					{formatDate(calendar.from, PATTERNS[choice])}
				</Text>
				{from > calendar.from ? (
					<Text variant="caption" tone="warning" align="center">
						{t("history.period.cutShort", { day: formatDay(from) })}
					</Text>
				) : null}
			</Stack>
			<IconButton
				filled
				icon="chevron-forward"
				label={t("history.period.next", { span: choice })}
				disabled={calendar.to >= today}
				onPress={() => moveTo(addDays(calendar.to, 1))}
			/>
		</Row>
	);
}
