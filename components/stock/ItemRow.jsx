/** An item in the Stock tab: its unit cost, what is on hand here, and its flag. */
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { onHand } from "@awning/core/stock.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useSynced } from "../../hooks/useRecords.js";
import { ListRow, Stack, Text } from "../ui/index.js";
import StockFlag from "./StockFlag.jsx";
import { costEach } from "./wording.js";

function ItemRow({ item, unitCost, locationId }) {
	const [navigation, format] = [useNavigation(), useFormat()];
	const qty = useSynced(({ records }) => onHand(records, item.id, locationId));
	return (
		<ListRow
			title={item.name}
			subtitle={costEach(format, unitCost, item.unit)}
			chevron={false}
			trailing={
				<Stack gap="xs" align="end">
					<Text variant="subtitle" align="right">
						{format.qty(qty, item.unit)}
					</Text>
					<StockFlag item={item} qty={qty} />
				</Stack>
			}
			onPress={() => navigation.navigate("Item", { itemId: item.id })}
		/>
	);
}

export default memo(ItemRow);
