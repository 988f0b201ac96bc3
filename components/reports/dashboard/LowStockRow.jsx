/** How many items are low here, and the first few by name. It opens the low-stock report. */
import { useNavigation } from "@react-navigation/native";
import { plural } from "../../../utils/format.js";
import { Card, ListRow, Text } from "../../ui/index.js";

const MOST_NAMED = 3;

export default function LowStockRow({ low }) {
	const navigation = useNavigation();
	const isLow = low.length > 0;
	const names = low
		.slice(0, MOST_NAMED)
		.map(({ item }) => item.name)
		.join(", ");
	const others = low.length > MOST_NAMED ? ` and ${low.length - MOST_NAMED} more` : "";
	return (
		<Card padding="none" stripe={isLow ? "warning" : undefined}>
			<ListRow
				title={`Low stock: ${plural(low.length, "item")}`}
				icon={isLow ? "alert-circle-outline" : "checkmark-circle-outline"}
				tone={isLow ? "warning" : "success"}
				onPress={() => navigation.navigate("LowStock")}
			>
				{isLow ? (
					<Text variant="caption" tone="secondary" lines={2}>
						{names + others}
					</Text>
				) : null}
			</ListRow>
		</Card>
	);
}
