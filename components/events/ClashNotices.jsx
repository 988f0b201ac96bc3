/** Warns of other events on the same days and place, and of members who are booked twice. */
import { doubleBookings, overlapsOf } from "@awning/core/events/events.js";
import { t } from "@awning/core/language/messages.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { formatDays } from "../../utils/format.js";
import { Notice } from "../ui/index.js";
import BookedTwice from "./BookedTwice.jsx";

export default function ClashNotices({ event }) {
	const records = useRecords("event", "member", "location");
	return (
		<>
			{overlapsOf(records, event).map(({ other, yields, ...days }) => (
				<Notice
					key={other.id}
					tone="warning"
					title={t("events.clash.overlaps", { name: other.name })}
					message={
						yields
							? t("events.clash.countsForOther", { days: formatDays(days), name: other.name })
							: t("events.clash.countsForThis", { days: formatDays(days) })
					}
				/>
			))}
			<BookedTwice clashes={doubleBookings(records, event)} />
		</>
	);
}
