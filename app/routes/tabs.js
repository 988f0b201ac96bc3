/** The tabs. A phone that is locked to selling has its own set. */
import MoreScreen from "../../components/screens/MoreScreen.jsx";
import DashboardScreen from "../../components/screens/reports/DashboardScreen.jsx";
import OrdersScreen from "../../components/screens/sales/OrdersScreen.jsx";
import QueueScreen from "../../components/screens/sales/QueueScreen.jsx";
import SellScreen from "../../components/screens/sales/SellScreen.jsx";
import ItemsScreen from "../../components/screens/stock/ItemsScreen.jsx";
import UnlockScreen from "../../components/screens/team/UnlockScreen.jsx";

const SELLING_TABS = [
	{ name: "Sell", icon: "storefront", right: "sales", component: SellScreen },
	{ name: "Queue", icon: "receipt", right: "sales", component: QueueScreen },
];

export const LOCKED_TABS = [
	...SELLING_TABS,
	{ name: "Today", icon: "today", right: "sales", component: OrdersScreen },
	{ name: "Unlock", icon: "lock-closed", component: UnlockScreen },
];

export const TABS = [
	{ name: "Home", icon: "home", right: "owner", component: DashboardScreen },
	...SELLING_TABS,
	{ name: "Stock", icon: "cube", right: "inventory", component: ItemsScreen },
	{ name: "More", icon: "grid", component: MoreScreen },
];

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
