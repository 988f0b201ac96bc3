/** One purchase, from the phone's copy or, when it is older, from the server. */
import HistoryRecord from "../shared/HistoryRecord.jsx";
import PurchaseDetail from "../supply/PurchaseDetail.jsx";

export default function PurchaseScreen({ route }) {
	return (
		<HistoryRecord
			kind="purchase"
			id={route.params.id}
			render={(purchase) => <PurchaseDetail purchase={purchase} />}
		/>
	);
}
