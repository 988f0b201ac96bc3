/** A warning for each of the clashes that `doubleBookings` found. */
import { Notice } from "../ui/index.js";
import { listDates } from "./wording.js";

export default function BookedTwice({ clashes }) {
	return clashes.map(({ member, dates, elsewhere }) => (
		<Notice
			key={`${member.id} ${elsewhere.id}`}
			tone="warning"
			title={`${member.name} is booked twice`}
			message={`Also at ${elsewhere.name} on ${listDates(dates)}.`}
		/>
	));
}
