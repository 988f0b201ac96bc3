/** How many items are low here, and the first few by name. It opens the low-stock report. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { Card, ListRow, Text } from "../../ui/index.js";

const MOST_NAMED = 3;

export default function LowStockRow({ low }) {
	const navigation = useNavigation();
	const isLow = low.length > 0;
	const names = low
		.slice(0, MOST_NAMED)
		.map(({ item }) => item.name)
		.join(", ");
	const others = low.length - MOST_NAMED;
	return (
		<Card padding="none" stripe={isLow ? "warning" : undefined}>
			<ListRow
				title={t("home.lowStock.title", { count: low.length })}
				icon={isLow ? "alert-circle-outline" : "checkmark-circle-outline"}
				tone={isLow ? "warning" : "success"}
				onPress={() => navigation.navigate("LowStock")}
			>
				{isLow ? (
					<Text variant="caption" tone="secondary" lines={2}>
						{others > 0 ? t("home.lowStock.namesAndMore", { names, count: others }) : names}
					</Text>
				) : null}
			</ListRow>
		</Card>
	);
}
