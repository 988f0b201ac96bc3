/** One production run, from the phone's copy or, when it is older, from the server. */
import { useHistoryRecord } from "../../hooks/useHistory.js";
import HistoryStatus from "../shared/HistoryStatus.jsx";
import RunDetail from "../supply/RunDetail.jsx";
import { Screen } from "../ui/index.js";

export default function ProductionRunScreen({ route }) {
	const history = useHistoryRecord("production", route.params.id);
	if (history.record) return <RunDetail run={history.record} />;
	return (
		<Screen>
			<HistoryStatus history={history} />
		</Screen>
	);
}
