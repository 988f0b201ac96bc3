/** Order history and cash-up. */
import CashUpScreen from "../../components/screens/CashUpScreen.jsx";
import OrderScreen from "../../components/screens/OrderScreen.jsx";
import OrdersScreen from "../../components/screens/OrdersScreen.jsx";

export default [
	{ name: "Orders", title: "Orders", component: OrdersScreen, right: "sales" },
	{ name: "Order", title: "Order", component: OrderScreen, right: "sales" },
	{ name: "CashUp", title: "Cash-up", component: CashUpScreen, right: "sales" },
];
