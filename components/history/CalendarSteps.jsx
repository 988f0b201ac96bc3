/** Names a month, quarter or year, and moves between those that the plan's history reaches. */
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { addDays } from "@awning/core/base/days.js";
import { useFeature, useHistoryStart, useToday } from "../../hooks/account/useBusiness.js";
import { formatDay } from "../../utils/format.js";
import { IconButton, Row, Stack, Text } from "../ui/index.js";

const NAMES = { month: "MMMM yyyy", quarter: "QQQ yyyy", year: "yyyy" };

export default function CalendarSteps({ period: { choice, calendar, from, moveTo } }) {
	const today = useToday();
	const earliest = useHistoryStart();
	const { offer } = useFeature("fullHistory");
	const goBack = () => (from === earliest ? offer() : moveTo(addDays(calendar.from, -1)));
	return (
		<Row>
			<IconButton filled icon="chevron-back" label={`Previous ${choice}`} onPress={goBack} />
			<Stack grow gap="none">
				<Text variant="strong" align="center">
					{format(parseISO(calendar.from), NAMES[choice])}
				</Text>
				{from > calendar.from ? (
					<Text variant="caption" tone="warning" align="center">
						Your plan shows it from {formatDay(from)}.
					</Text>
				) : null}
			</Stack>
			<IconButton
				filled
				icon="chevron-forward"
				label={`Next ${choice}`}
				disabled={calendar.to >= today}
				onPress={() => moveTo(addDays(calendar.to, 1))}
			/>
		</Row>
	);
}
