/** Who works which of an event's days. A long event is shown a week at a time. */
import { useState } from "react";
import { addDays, countDays, listDays } from "@awning/core/base/days.js";
import { doubleBookings } from "@awning/core/events/events.js";
import { formatDate } from "@awning/core/language/dates.js";
import { t } from "@awning/core/language/messages.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { formatDays } from "../../utils/format.js";
import { ChipGroup, FieldFrame, IconButton, Row, RowGroup, Stack, Text } from "../ui/index.js";
import BookedTwice from "./BookedTwice.jsx";

export default function ShiftsField({ members, event, value, onChange, error }) {
	const { startDate, endDate } = event;
	const clashes = doubleBookings(useRecords("event", "member", "location"), event);
	const [chosenWeek, setWeek] = useState(0);
	const weeks = Math.ceil(countDays(startDate, endDate) / 7);
	const week = Math.min(chosenWeek, weeks - 1);
	const from = addDays(startDate, week * 7);
	const [to] = [addDays(from, 6), endDate].sort();
	const options = listDays(from, to).map((day) => ({
		value: day,
		label: formatDate(day, "weekdayDay"),
	}));

	const schedule = (memberId, dates) =>
		onChange([
			...value.filter((shift) => shift.memberId !== memberId),
			...dates.map((date) => ({ memberId, date })),
		]);

	return (
		<FieldFrame error={error}>
			<RowGroup>
				{weeks > 1 ? (
					<Row padding="xs">
						<IconButton
							icon="chevron-back"
							label={t("events.shifts.earlier")}
							disabled={week === 0}
							onPress={() => setWeek(week - 1)}
						/>
						<Text variant="label" align="center" grow>
							{formatDays({ from, to })}
						</Text>
						<IconButton
							icon="chevron-forward"
							label={t("events.shifts.later")}
							disabled={week === weeks - 1}
							onPress={() => setWeek(week + 1)}
						/>
					</Row>
				) : null}
				{members.map(({ id, name }) => {
					const dates = value.flatMap((shift) => (shift.memberId === id ? shift.date : []));
					return (
						<Stack key={id} gap="sm" padding="lg">
							<Row>
								<Text variant="strong" grow>
									{name}
								</Text>
								<Text variant="caption" tone="secondary">
									{dates.length > 0
										? t("events.shifts.count", { count: dates.length })
										: t("events.shifts.none")}
								</Text>
							</Row>
							<ChipGroup
								multiple
								wrap
								label={t("events.shifts.ofMember", { name })}
								options={options}
								value={dates}
								onChange={(chosen) => schedule(id, chosen)}
							/>
							<BookedTwice clashes={clashes.filter(({ member }) => member.id === id)} />
						</Stack>
					);
				})}
			</RowGroup>
		</FieldFrame>
	);
}
