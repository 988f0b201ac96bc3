/** Warns of other events on the same days and place, and of members who are booked twice. */
import { doubleBookings, overlapsOf } from "@awning/core/events/events.js";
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
					title={`Overlaps ${other.name}`}
					message={`Sales and expenses on ${formatDays(days)} count once, for ${yields ? other.name : "this event"}.`}
				/>
			))}
			<BookedTwice clashes={doubleBookings(records, event)} />
		</>
	);
}
