/** One order in the history, under its day's name when it is the day's first. */
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { t } from "@awning/core/language/messages.js";
import { givenBackOf } from "@awning/core/sales/orders.js";
import { methodNames, paymentsOf } from "@awning/core/sales/payments.js";
import { GIVEN_BACK_LOOKS, METHOD_ICONS } from "../../../constants/orderLooks.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { dotted } from "../../../utils/format.js";
import { listLines } from "../../../src/documents/receipt.js";
import { Icon, ListRow, Pill, Row, Text } from "../../ui/index.js";
import DebtPill from "../owed/DebtPill.jsx";

function OrderRow({ order }) {
	const navigation = useNavigation();
	const format = useFormat();
	const givenBack = givenBackOf(order);
	const payments = paymentsOf(order);
	const icon = payments.length > 0 ? METHOD_ICONS[order.payMethod] : "time-outline";
	return (
		<ListRow
			title={dotted([order.number, order.customer]) || t("screens.order")}
			trailing={format.money(order.total, order.currency)}
			onPress={() => navigation.navigate("Order", { orderId: order.id })}
		>
			<Text variant="caption" tone="secondary" lines={1}>
				{listLines(order.lines)}
			</Text>
			<Row gap="xs">
				<Icon name={icon} size={14} tone="muted" />
				<Text variant="caption" tone="muted">
					{dotted([
						methodNames(payments),
						format.time(order.soldAt),
						order.proofPhotoId && t("orders.row.photo"),
					])}
				</Text>
			</Row>
			{givenBack ? <Pill {...GIVEN_BACK_LOOKS[givenBack]} /> : null}
			<DebtPill order={order} />
		</ListRow>
	);
}

export default memo(OrderRow);
