/** One production run, from the phone's copy or, when it is older, from the server. */
import HistoryRecord from "../../history/HistoryRecord.jsx";
import RunDetail from "../../stock/supply/RunDetail.jsx";

export default function ProductionRunScreen({ route }) {
	return (
		<HistoryRecord
			kind="production"
			id={route.params.id}
			render={(run) => <RunDetail run={run} />}
		/>
	);
}
