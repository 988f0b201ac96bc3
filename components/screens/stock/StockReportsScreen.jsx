/** The way to each stock report. */
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useLowStock } from "../../../hooks/stock/useLowStock.js";
import { useStockValue } from "../../../hooks/stock/useStockReports.js";
import { ListRow, RowGroup, Screen, SectionLabel } from "../../ui/index.js";

export default function StockReportsScreen({ navigation }) {
	const format = useFormat();
	const { location } = useLocation();
	const { length: low } = useLowStock();
	const { total } = useStockValue();
	const toRestock = low > 0 ? t("stock.reports.toRestock", { count: low }) : t("stock.low.empty");
	const reports = [
		["LowStock", t("screens.lowStock"), toRestock, "trending-down"],
		[
			"StockValue",
			t("screens.stockValue"),
			t("stock.onHand", { amount: format.money(total) }),
			"wallet-outline",
		],
		["StockPeriod", t("screens.stockPeriod"), t("stock.reports.periodHint"), "repeat-outline"],
		["PastCounts", t("screens.pastCounts"), t("stock.reports.countsHint"), "clipboard-outline"],
	];
	return (
		<Screen gap="md">
			<SectionLabel>{location.name}</SectionLabel>
			<RowGroup>
				{reports.map(([route, title, subtitle, icon]) => (
					<ListRow
						key={route}
						icon={icon}
						title={title}
						subtitle={subtitle}
						onPress={() => navigation.navigate(route)}
					/>
				))}
			</RowGroup>
		</Screen>
	);
}
