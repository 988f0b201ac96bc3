/** Order history and cash-up. */
import CashUpScreen from "../../components/screens/sales/CashUpScreen.jsx";
import OrderScreen from "../../components/screens/sales/OrderScreen.jsx";
import OrdersScreen from "../../components/screens/sales/OrdersScreen.jsx";
import AuditLogScreen from "../../components/screens/sync/AuditLogScreen.jsx";

export default [
	{ name: "Orders", title: "Orders", component: OrdersScreen, right: "sales" },
	{ name: "Order", title: "Order", component: OrderScreen, right: "sales" },
	{ name: "CashUp", title: "Cash-up", component: CashUpScreen, right: "sales" },
	{ name: "AuditLog", title: "Audit log", component: AuditLogScreen, right: "owner" },
];
