/** One order, from the phone's copy or, when it is older, from the server. */
import { t } from "@awning/core/language/messages.js";
import { orderListRows } from "@awning/core/sales/orderList.js";
import { useIsLocked, useToday } from "../../../hooks/account/useBusiness.js";
import { useHistoryRecord } from "../../../hooks/data/useHistory.js";
import { useTitle } from "../../../hooks/navigation/useTitle.js";
import OrderDetail from "../../sales/orders/OrderDetail.jsx";
import { EmptyState, Screen, Spinner } from "../../ui/index.js";
import UnlockScreen from "../team/UnlockScreen.jsx";

const isListedOn = (day, order) => orderListRows([order], { from: day, to: day }).length > 0;

export default function OrderScreen({ route }) {
	const { record: order, error, retry } = useHistoryRecord("order", route.params.orderId);
	const title = order?.number ? t("orders.numbered", { number: order.number }) : t("screens.order");
	const isLocked = useIsLocked();
	const today = useToday();
	useTitle(title);

	// A locked phone lists only today's orders, but an address can name any.
	if (order && isLocked && !isListedOn(today, order)) return <UnlockScreen />;
	if (order) return <OrderDetail order={order} />;
	const isOffline = !error?.details?.status;
	return (
		<Screen centered>
			{error ? (
				<EmptyState
					icon={isOffline ? "cloud-offline-outline" : "receipt-outline"}
					title={t("orders.cannotOpen")}
					message={isOffline ? t("orders.needsConnection") : error.message}
					action={{ label: t("common.tryAgain"), onPress: retry }}
				/>
			) : (
				<Spinner large label={t("orders.loading")} />
			)}
		</Screen>
	);
}
