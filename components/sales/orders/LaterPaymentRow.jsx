/** A payment in the history, on a later day than its order. */
import { useNavigation } from "@react-navigation/native";
import { isNegative } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { methodName, moneyOf } from "@awning/core/sales/payments.js";
import { METHOD_ICONS } from "../../../constants/orderLooks.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { dotted, formatDay } from "../../../utils/format.js";
import { Fact, ListRow } from "../../ui/index.js";

export default function LaterPaymentRow({ order, payment }) {
	const navigation = useNavigation();
	const format = useFormat();
	const soldOn = formatDay(order.day);
	return (
		<ListRow
			title={
				isNegative(payment.amount)
					? t("orders.row.returned", { number: order.number, day: soldOn })
					: t("orders.row.payment", { number: order.number, day: soldOn })
			}
			subtitle={order.customer}
			trailing={format.money(moneyOf(payment), order.currency)}
			onPress={() => navigation.navigate("Order", { orderId: order.id })}
		>
			<Fact icon={METHOD_ICONS[payment.kind]}>
				{dotted([methodName(payment), format.time(payment.at)])}
			</Fact>
		</ListRow>
	);
}
