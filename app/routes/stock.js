/** Items, movements, counts and the stock reports. */
import ItemScreen from "../../components/screens/stock/ItemScreen.jsx";
import LowStockScreen from "../../components/screens/stock/LowStockScreen.jsx";
import MovementsScreen from "../../components/screens/stock/MovementsScreen.jsx";
import PastCountScreen from "../../components/screens/stock/PastCountScreen.jsx";
import PastCountsScreen from "../../components/screens/stock/PastCountsScreen.jsx";
import StockCountScreen from "../../components/screens/stock/StockCountScreen.jsx";
import StockPeriodScreen from "../../components/screens/stock/StockPeriodScreen.jsx";
import StockReportsScreen from "../../components/screens/stock/StockReportsScreen.jsx";
import StockValueScreen from "../../components/screens/stock/StockValueScreen.jsx";

export default [
	{ name: "Item", title: "Item", component: ItemScreen, idParam: "itemId", kind: "item" },
	{
		name: "Movements",
		title: "Movements",
		component: MovementsScreen,
		idParam: "itemId?",
		kind: "item",
	},
	{ name: "StockCount", title: "Count", component: StockCountScreen },
	{ name: "PastCounts", title: "Past counts", component: PastCountsScreen },
	{ name: "PastCount", title: "Count", component: PastCountScreen, idParam: "id" },
	{ name: "StockReports", title: "Stock reports", component: StockReportsScreen },
	{ name: "LowStock", title: "Low stock", component: LowStockScreen },
	{ name: "StockValue", title: "Stock value", component: StockValueScreen },
	{ name: "StockPeriod", title: "Stock in and out", component: StockPeriodScreen },
].map((route) => ({ ...route, right: "inventory" }));
