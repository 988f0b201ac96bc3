/** Warns that a plan's materials may be short, where production leaves what it used in stock. */
import { useNavigation } from "@react-navigation/native";
import { add, compare } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { undeductedMaterials } from "@awning/core/stock/production.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { Notice } from "../ui/index.js";

export default function UndeductedNotice({ event, materials }) {
	const navigation = useNavigation();
	const used = undeductedMaterials(useRecords("production", "level"), event.locationId);
	const names = materials
		.filter(
			({ item, need, stock }) => used[item.id] && compare(add(need, used[item.id]), stock) > 0,
		)
		.map(({ item }) => item.name);
	if (names.length === 0) return null;
	return (
		<Notice
			tone="warning"
			title={t("eventPlan.undeducted.title")}
			message={t("eventPlan.undeducted.message", { names: names.join(", ") })}
			action={{
				label: t("eventPlan.undeducted.count"),
				onPress: () => navigation.navigate("StockCount"),
			}}
		/>
	);
}
