/** One purchase in the history. */
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { t } from "@awning/core/language/messages.js";
import { UNKNOWN_ITEM } from "../../../constants/unknownItem.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { ListRow, Pill, Text } from "../../ui/index.js";
import { undoneLook } from "./wording.js";

function PurchaseRow({ record: purchase }) {
	const { id, supplier, lines, total, undone } = purchase;
	const navigation = useNavigation();
	const format = useFormat();
	const records = useRecords("item");
	const names = lines.map(({ itemId }) => (records.get("item", itemId) ?? UNKNOWN_ITEM).name);
	return (
		<ListRow
			title={supplier || t("common.purchase")}
			trailing={format.money(total)}
			onPress={() => navigation.navigate("Purchase", { id })}
		>
			<Text variant="caption" tone="secondary" lines={2}>
				{names.join(", ")}
			</Text>
			{undone ? <Pill {...undoneLook(purchase)} /> : null}
		</ListRow>
	);
}

export default memo(PurchaseRow);
