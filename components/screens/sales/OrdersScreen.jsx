/** The order history, newest first, with search and filters. */
import { t } from "@awning/core/language/messages.js";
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
	const empty = isFiltered ? (
		<NoMatch
			title={history.error ? t("orders.noMatch.onPhone") : t("orders.noMatch.title")}
			message={t("orders.noMatch.message")}
			action={{ label: t("common.clearFilters"), variant: "secondary", onPress: clear }}
		/>
	) : (
		<EmptyState
			icon="receipt-outline"
			title={history.error ? t("orders.empty.onPhone") : t("orders.empty.title")}
			message={t("orders.empty.message")}
			action={{
				label: t("orders.empty.action"),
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
