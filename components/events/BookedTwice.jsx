/** A warning for each of the clashes that `doubleBookings` found. */
import { t } from "@awning/core/language/messages.js";
import { Notice } from "../ui/index.js";
import { listDates } from "./wording.js";

export default function BookedTwice({ clashes }) {
	return clashes.map(({ member, dates, elsewhere }) => (
		<Notice
			key={`${member.id} ${elsewhere.id}`}
			tone="warning"
			title={t("events.clash.memberTwice", { name: member.name })}
			message={t("events.clash.alsoAt", { place: elsewhere.name, days: listDates(dates) })}
		/>
	));
}
