/** One pre-order, from the phone's copy or, when it is older, from the server. */
import HistoryRecord from "../../history/HistoryRecord.jsx";
import PreOrderDetail from "../../sales/preOrders/PreOrderDetail.jsx";

// The key closes any sheet once this phone or another has started or cancelled the pre-order.
const render = (preOrder) => <PreOrderDetail key={preOrder.status} preOrder={preOrder} />;

export default function PreOrderScreen({ route }) {
	return <HistoryRecord kind="preOrder" id={route.params.preOrderId} render={render} />;
}
