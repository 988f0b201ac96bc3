/** One purchase, from the phone's copy or, when it is older, from the server. */
import HistoryRecord from "../../history/HistoryRecord.jsx";
import PurchaseDetail from "../../stock/supply/PurchaseDetail.jsx";

export default function PurchaseScreen({ route }) {
	return (
		<HistoryRecord
			kind="purchase"
			id={route.params.id}
			render={(purchase) => <PurchaseDetail purchase={purchase} />}
		/>
	);
}
