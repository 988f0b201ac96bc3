/** An item in the Stock tab: its unit cost, what is on hand here, and its flag. */
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { isCostOnly } from "@awning/core/catalogue/finishedItems.js";
import { t } from "@awning/core/language/messages.js";
import { onHand } from "@awning/core/stock/stock.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useSynced } from "../../hooks/data/useRecords.js";
import FigureRow from "./FigureRow.jsx";
import StockFlag from "./StockFlag.jsx";
import { costEach } from "./wording.js";

function ItemRow({ item, unitCost, locationId }) {
	const navigation = useNavigation();
	const format = useFormat();
	const qty = useSynced(({ records }) => onHand(records, item.id, locationId));
	return (
		<FigureRow
			title={item.name}
			details={[costEach(format, unitCost, item)]}
			figure={isCostOnly(item) ? t("stock.notCounted") : format.qty(qty, item.unit)}
			onPress={() => navigation.navigate("Item", { itemId: item.id })}
		>
			<StockFlag item={item} qty={qty} />
		</FigureRow>
	);
}

export default memo(ItemRow);
