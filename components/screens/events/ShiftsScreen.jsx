/** Where and when a staff member is on: their assignments and event shifts. */
import { t } from "@awning/core/language/messages.js";
import { dutiesFrom, hasBegun } from "@awning/core/team/rights.js";
import { SIZE } from "../../../constants/scales.js";
import { useMember, useToday } from "../../../hooks/account/useBusiness.js";
import { useRecord, useRecords } from "../../../hooks/data/useRecords.js";
import { formatDay, formatDays } from "../../../utils/format.js";
import DateTile from "../../events/DateTile.jsx";
import { EmptyState, IconTile, List, ListRow, Pill, Screen } from "../../ui/index.js";

function describeDates({ from, to }, today) {
	if (from && to) return formatDays({ from, to });
	if (to) return t("events.shifts.until", { day: formatDay(to) });
	return from && from > today
		? t("events.shifts.from", { day: formatDay(from, today) })
		: t("events.shifts.anyDay");
}

function DutyRow({ duty, today }) {
	const location = useRecord("location", duty.locationId);
	const event = useRecord("event", duty.eventId);
	const isOn = hasBegun(duty, today);
	const tone = isOn ? "success" : "accent";
	const dates = describeDates(duty, today);
	return (
		<ListRow
			leading={
				event ? (
					<DateTile day={duty.from} tone={tone} />
				) : (
					<IconTile icon="storefront-outline" tone={tone} size={SIZE.control} />
				)
			}
			title={(event ?? location).name}
			subtitle={event ? `${dates} · ${location.name}` : dates}
		>
			{isOn ? (
				<Pill tone="success" icon="radio-button-on" label={t("events.shifts.today")} />
			) : null}
		</ListRow>
	);
}

export default function ShiftsScreen() {
	const records = useRecords("event", "location");
	const member = useMember();
	const today = useToday();
	const duties = dutiesFrom(records, member, today).filter(
		({ locationId }) => records.get("location", locationId)?.active,
	);
	return (
		<Screen scroll={false}>
			<List
				grouped
				data={duties}
				keyExtractor={(_, index) => String(index)}
				renderItem={({ item }) => <DutyRow duty={item} today={today} />}
				empty={
					<EmptyState
						icon="calendar-outline"
						title={t("events.shifts.empty")}
						message={t("events.shifts.emptyHint")}
					/>
				}
			/>
		</Screen>
	);
}
