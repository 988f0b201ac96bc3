/** A pre-order in a list, under its pickup day. */
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { isPositive } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { depositOn } from "@awning/core/sales/preOrders.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { listLines } from "../../../src/documents/receipt.js";
import { dotted } from "../../../utils/format.js";
import { ListRow, Text } from "../../ui/index.js";
import StatusPill from "./StatusPill.jsx";

function PreOrderRow({ preOrder }) {
	const { id, customer, currency, locationId, pickupAt, status } = preOrder;
	const navigation = useNavigation();
	const records = useRecords("location");
	const format = useFormat();
	const held = depositOn(preOrder);
	const deposit = format.money(held, currency);
	const facts = dotted([
		isPositive(held) &&
			(status === "cancelled"
				? t("preOrders.row.kept", { deposit })
				: t("preOrders.row.deposit", { deposit })),
		records.all("location").length > 1 && records.get("location", locationId)?.name,
	]);
	return (
		<ListRow
			title={dotted([format.time(pickupAt), customer])}
			subtitle={listLines(preOrder.agreed.lines)}
			trailing={format.money(preOrder.total, currency)}
			onPress={() => navigation.navigate("PreOrder", { preOrderId: id })}
		>
			{facts ? (
				<Text variant="caption" tone="muted">
					{facts}
				</Text>
			) : null}
			<StatusPill preOrder={preOrder} />
		</ListRow>
	);
}

export default memo(PreOrderRow);
