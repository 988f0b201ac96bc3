/** Chooses a run of days: a recent or a calendar one by a chip, or any that the plan allows by its dates. */
import { useHistoryStart, useToday } from "../../hooks/account/useBusiness.js";
import { ChipGroup, DateField, Row, Stack } from "../ui/index.js";
import CalendarSteps from "./CalendarSteps.jsx";

const CHOICES = [
	{ value: "all", label: "Any day" },
	{ value: 1, label: "Today" },
	{ value: 7, label: "7 days" },
	{ value: 31, label: "31 days" },
	{ value: "month", label: "Month" },
	{ value: "quarter", label: "Quarter" },
	{ value: "year", label: "Year" },
	{ value: "dates", label: "Dates" },
];

/** `period` comes from `usePeriod`. A list can offer `withAnyDay`, where a report needs an end. */
export default function PeriodPicker({ period, withAnyDay, wrap }) {
	const today = useToday();
	const earliest = useHistoryStart();
	const { choice, from, to, choose, setDates } = period;
	return (
		<Stack gap="sm">
			<ChipGroup
				label="Period"
				options={CHOICES.slice(withAnyDay ? 0 : 1)}
				value={choice}
				onChange={choose}
				wrap={wrap}
			/>
			{period.calendar ? <CalendarSteps period={period} /> : null}
			{choice === "dates" ? (
				<Row gap="md" align="start">
					<DateField
						grow
						label="From"
						value={from}
						min={earliest}
						max={to}
						onChange={(day) => setDates({ from: day, to })}
					/>
					<DateField
						grow
						label="To"
						value={to}
						min={from}
						max={today}
						onChange={(day) => setDates({ from, to: day })}
					/>
				</Row>
			) : null}
		</Stack>
	);
}
