/** The page of one record, which waits for the server when the phone doesn't hold it. */
import { useHistoryRecord } from "../../hooks/data/useHistory.js";
import { Screen } from "../ui/index.js";
import HistoryStatus from "./HistoryStatus.jsx";

export default function HistoryRecord({ kind, id, render }) {
	const history = useHistoryRecord(kind, id);
	if (history.record) return render(history.record);
	return (
		<Screen>
			<HistoryStatus history={history} />
		</Screen>
	);
}
