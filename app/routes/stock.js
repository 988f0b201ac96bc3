/** Items, movements, counts and the stock reports. */
import { phrase } from "@awning/core/language/messages.js";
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
	{
		name: "Item",
		title: phrase("common.item"),
		component: ItemScreen,
		idParam: "itemId",
		kind: "item",
	},
	{
		name: "Movements",
		title: phrase("screens.movements"),
		component: MovementsScreen,
		idParam: "itemId?",
		kind: "item",
	},
	{ name: "StockCount", title: phrase("screens.count"), component: StockCountScreen },
	{ name: "PastCounts", title: phrase("screens.pastCounts"), component: PastCountsScreen },
	{ name: "PastCount", title: phrase("screens.count"), component: PastCountScreen, idParam: "id" },
	{ name: "StockReports", title: phrase("screens.stockReports"), component: StockReportsScreen },
	{ name: "LowStock", title: phrase("screens.lowStock"), component: LowStockScreen },
	{ name: "StockValue", title: phrase("screens.stockValue"), component: StockValueScreen },
	{ name: "StockPeriod", title: phrase("screens.stockPeriod"), component: StockPeriodScreen },
].map((route) => ({ ...route, right: "inventory" }));
