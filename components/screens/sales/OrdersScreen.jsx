/** The order history, newest first, with search and filters. */
import { useOrders } from "../../../hooks/sales/useOrders.js";
import LaterPaymentRow from "../../sales/orders/LaterPaymentRow.jsx";
import OrderFilters from "../../sales/orders/OrderFilters.jsx";
import OrderRow from "../../sales/orders/OrderRow.jsx";
import RefundRow from "../../sales/orders/RefundRow.jsx";
import DayLog from "../../history/DayLog.jsx";
import HistoryFooter from "../../history/HistoryFooter.jsx";
import { EmptyState, NoMatch, Screen } from "../../ui/index.js";

function renderRow({ order, refund, payment }) {
	if (refund) return <RefundRow order={order} refund={refund} />;
	return payment ? <LaterPaymentRow order={order} payment={payment} /> : <OrderRow order={order} />;
}

export default function OrdersScreen({ navigation }) {
	const { history, rows, filters, isFiltered, clear } = useOrders();
	const where = history.error ? " on this phone" : "";
	const empty = isFiltered ? (
		<NoMatch
			title={`No orders match${where}`}
			message="Search by order number, customer, product or note, or widen the filters."
			action={{ label: "Clear filters", variant: "secondary", onPress: clear }}
		/>
	) : (
		<EmptyState
			icon="receipt-outline"
			title={`No orders${where || " to show"}`}
			message="Each sale lands here with its receipt, ready to share, correct or refund."
			action={{
				label: "Start selling",
				onPress: () => navigation.popTo("Tabs", { screen: "Sell" }),
			}}
		/>
	);
	return (
		<Screen aside scroll={false}>
			<DayLog
				records={rows}
				renderRecord={renderRow}
				onEndReached={history.loadMore}
				loading={history.loading}
				header={<OrderFilters filters={filters} />}
				empty={empty}
				footer={<HistoryFooter history={history} />}
			/>
		</Screen>
	);
}
