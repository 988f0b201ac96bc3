/** One production run, from the phone's copy or, when it is older, from the server. */
import HistoryRecord from "../shared/HistoryRecord.jsx";
import RunDetail from "../supply/RunDetail.jsx";

export default function ProductionRunScreen({ route }) {
	return (
		<HistoryRecord
			kind="production"
			id={route.params.id}
			render={(run) => <RunDetail run={run} />}
		/>
	);
}
