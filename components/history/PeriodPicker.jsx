/** Chooses a run of days: a recent or a calendar one by a chip, or any that the plan allows by its dates. */
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { useHistoryStart, useToday } from "../../hooks/account/useBusiness.js";
import { ChipGroup, DateField, Row, Stack } from "../ui/index.js";
import CalendarSteps from "./CalendarSteps.jsx";

const CHOICES = translated([
	{ value: "all", label: phrase("history.period.anyDay") },
	{ value: 1, label: phrase("common.today") },
	{ value: 7, label: phrase("history.period.week") },
	{ value: 31, label: phrase("history.period.recentMonth") },
	{ value: "month", label: phrase("history.period.month") },
	{ value: "quarter", label: phrase("history.period.quarter") },
	{ value: "year", label: phrase("history.period.year") },
	{ value: "dates", label: phrase("history.period.dates") },
]);

/** `period` comes from `usePeriod`. A list can offer `withAnyDay`, where a report needs an end. */
export default function PeriodPicker({ period, withAnyDay, wrap }) {
	const today = useToday();
	const earliest = useHistoryStart();
	const { choice, from, to, choose, setDates } = period;
	return (
		<Stack gap="sm">
			<ChipGroup
				label={t("history.period.label")}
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
						label={t("history.period.from")}
						value={from}
						min={earliest}
						max={to}
						onChange={(day) => setDates({ from: day, to })}
					/>
					<DateField
						grow
						label={t("history.period.to")}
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
