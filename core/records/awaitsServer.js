/** Only the server can change a record that is older than a phone's copy. */
const subjectOf = ({ payload }) => payload.orderId ?? payload.replaces ?? payload.id;

/**
 * Whether one of the `unpulled` commands changes a record in a way that the phone can't show yet.
 * `namedAs` is the id that commands know the record by.
 */
export const awaitsServer = ({ records, unpulled }, kind, id, namedAs = id) =>
	!records.get(kind, id) && unpulled.some((command) => subjectOf(command) === namedAs);
