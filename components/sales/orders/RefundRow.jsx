/** A refund in the history, on a later day than its order. */
import { useNavigation } from "@react-navigation/native";
import { negate } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { methodNames, returnedBy } from "@awning/core/sales/payments.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { listPicks } from "../../../src/documents/receipt.js";
import { dotted, formatDay } from "../../../utils/format.js";
import { Fact, ListRow, Text } from "../../ui/index.js";

export default function RefundRow({ order, refund }) {
	const navigation = useNavigation();
	const format = useFormat();
	return (
		<ListRow
			title={t("orders.row.refund", { number: order.number, day: formatDay(order.day) })}
			trailing={format.money(negate(refund.amount), order.currency)}
			onPress={() => navigation.navigate("Order", { orderId: order.id })}
		>
			<Text variant="caption" tone="secondary" lines={1}>
				{listPicks(order.lines, refund.lines)}
			</Text>
			<Fact icon="arrow-undo-outline">
				{dotted([methodNames(returnedBy(refund)), format.time(refund.at)])}
			</Fact>
		</ListRow>
	);
}
