/** Items, movements, counts and the stock reports. */
import ItemScreen from "../../components/screens/ItemScreen.jsx";
import LowStockScreen from "../../components/screens/LowStockScreen.jsx";
import MovementsScreen from "../../components/screens/MovementsScreen.jsx";
import PastCountScreen from "../../components/screens/PastCountScreen.jsx";
import PastCountsScreen from "../../components/screens/PastCountsScreen.jsx";
import StockCountScreen from "../../components/screens/StockCountScreen.jsx";
import StockPeriodScreen from "../../components/screens/StockPeriodScreen.jsx";
import StockReportsScreen from "../../components/screens/StockReportsScreen.jsx";
import StockValueScreen from "../../components/screens/StockValueScreen.jsx";

export default [
	{ name: "Item", title: "Item", component: ItemScreen },
	{ name: "Movements", title: "Movements", component: MovementsScreen },
	{ name: "StockCount", title: "Count", component: StockCountScreen },
	{ name: "PastCounts", title: "Past counts", component: PastCountsScreen },
	{ name: "PastCount", title: "Count", component: PastCountScreen },
	{ name: "StockReports", title: "Stock reports", component: StockReportsScreen },
	{ name: "LowStock", title: "Low stock", component: LowStockScreen },
	{ name: "StockValue", title: "Stock value", component: StockValueScreen },
	{ name: "StockPeriod", title: "Stock in and out", component: StockPeriodScreen },
].map((route) => ({ ...route, right: "inventory" }));
