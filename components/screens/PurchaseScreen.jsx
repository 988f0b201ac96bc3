/** One purchase, from the phone's copy or, when it is older, from the server. */
import { useHistoryRecord } from "../../hooks/useHistory.js";
import HistoryStatus from "../shared/HistoryStatus.jsx";
import PurchaseDetail from "../supply/PurchaseDetail.jsx";
import { Screen } from "../ui/index.js";

export default function PurchaseScreen({ route }) {
	const history = useHistoryRecord("purchase", route.params.id);
	if (history.record) return <PurchaseDetail purchase={history.record} />;
	return (
		<Screen>
			<HistoryStatus history={history} />
		</Screen>
	);
}
