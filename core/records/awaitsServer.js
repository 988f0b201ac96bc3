/** Only the server can change a record that is older than a phone's copy. */
import { localStart } from "./kinds.js";

const subjectOf = ({ payload }) => payload.orderId ?? payload.replaces ?? payload.id;

/**
 * Whether one of the `unpulled` commands changes a record in a way that the phone can't show yet.
 * `namedAs` is the id that commands know the record by.
 */
export const awaitsServer = ({ records, unpulled }, kind, id, namedAs = id) =>
	!records.get(kind, id) && unpulled.some((command) => subjectOf(command) === namedAs);

const KINDS_IN_TOTALS = ["order", "preOrder", "expense", "purchase", "production"];

/** Whether totals that reach back `from` a day may lack a change that this phone has yet to sync. */
export function totalsAwaitServer({ records, unpulled, copyDay }, from) {
	const firstDay = localStart("dayTotal", copyDay);
	if (unpulled.length === 0 || from >= firstDay) return false;
	const changesOlder = (command) => {
		const [kind] = command.type.split(".");
		const id = subjectOf(command);
		return KINDS_IN_TOTALS.includes(kind) && Boolean(id) && !records.get(kind, id);
	};
	const addsToOlder = ({ day }) => day < firstDay && day >= (from ?? "");
	return records.all("dayTotal").some(addsToOlder) || unpulled.some(changesOlder);
}
