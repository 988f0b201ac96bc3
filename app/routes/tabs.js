/** The tabs. A phone that is locked to selling has its own set. */
import { phrase, translated } from "@awning/core/language/messages.js";
import MoreScreen from "../../components/screens/MoreScreen.jsx";
import DashboardScreen from "../../components/screens/reports/DashboardScreen.jsx";
import OrdersScreen from "../../components/screens/sales/OrdersScreen.jsx";
import QueueScreen from "../../components/screens/sales/QueueScreen.jsx";
import SellScreen from "../../components/screens/sales/SellScreen.jsx";
import ItemsScreen from "../../components/screens/stock/ItemsScreen.jsx";
import UnlockScreen from "../../components/screens/team/UnlockScreen.jsx";

const SELLING_TABS = [
	{
		name: "Sell",
		title: phrase("screens.sell"),
		icon: "storefront",
		right: "sales",
		component: SellScreen,
	},
	{
		name: "Queue",
		title: phrase("screens.queue"),
		icon: "receipt",
		right: "sales",
		component: QueueScreen,
	},
];

export const LOCKED_TABS = translated([
	...SELLING_TABS,
	{
		name: "Today",
		title: phrase("common.today"),
		icon: "today",
		right: "sales",
		component: OrdersScreen,
	},
	{ name: "Unlock", title: phrase("screens.unlock"), icon: "lock-closed", component: UnlockScreen },
]);

export const TABS = translated([
	{
		name: "Home",
		title: phrase("screens.home"),
		icon: "home",
		right: "owner",
		component: DashboardScreen,
	},
	...SELLING_TABS,
	{
		name: "Stock",
		title: phrase("screens.stock"),
		icon: "cube",
		right: "inventory",
		component: ItemsScreen,
	},
	{ name: "More", title: phrase("screens.more"), icon: "grid", component: MoreScreen },
]);

/** The screens that a laptop's side bar lists under the tabs, each with its icon. */
export const SIDE_BAR_ICONS = {
	Orders: "list",
	CashUp: "cash",
	Expenses: "wallet",
	Insights: "stats-chart",
	Menu: "restaurant",
	Events: "calendar",
	Staff: "people",
	Settings: "settings",
};
