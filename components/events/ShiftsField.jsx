/** Who works which of an event's days. A long event is shown a week at a time. */
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { addDays, countDays, listDays } from "@awning/core/base/days.js";
import { doubleBookings } from "@awning/core/events/events.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { formatDays, plural } from "../../utils/format.js";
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
		label: format(parseISO(day), "EEE d"),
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
							label="Earlier days"
							disabled={week === 0}
							onPress={() => setWeek(week - 1)}
						/>
						<Text variant="label" align="center" grow>
							{formatDays({ from, to })}
						</Text>
						<IconButton
							icon="chevron-forward"
							label="Later days"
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
									{dates.length > 0 ? plural(dates.length, "shift") : "Not on"}
								</Text>
							</Row>
							<ChipGroup
								multiple
								wrap
								label={`${name}'s shifts`}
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
