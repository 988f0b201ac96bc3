/** The way to each stock report. */
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useLowStock } from "../../../hooks/stock/useLowStock.js";
import { useStockValue } from "../../../hooks/stock/useStockReports.js";
import { plural } from "../../../utils/format.js";
import { ListRow, RowGroup, Screen, SectionLabel } from "../../ui/index.js";

export default function StockReportsScreen({ navigation }) {
	const format = useFormat();
	const { location } = useLocation();
	const { length: low } = useLowStock();
	const { total } = useStockValue();
	const toRestock = low > 0 ? `${plural(low, "item")} to buy or make` : "Nothing is running low";
	const reports = [
		["LowStock", "Low stock", toRestock, "trending-down"],
		["StockValue", "Stock value", `${format.money(total)} on hand`, "wallet-outline"],
		["StockPeriod", "Stock in and out", "From opening to closing, by item", "repeat-outline"],
		["PastCounts", "Past counts", "What was missing, and its cost", "clipboard-outline"],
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
