/** Order history, debts, pre-orders and cash-up. */
import CashUpScreen from "../../components/screens/sales/CashUpScreen.jsx";
import DebtorScreen from "../../components/screens/sales/DebtorScreen.jsx";
import OrderScreen from "../../components/screens/sales/OrderScreen.jsx";
import OrdersScreen from "../../components/screens/sales/OrdersScreen.jsx";
import OwedScreen from "../../components/screens/sales/OwedScreen.jsx";
import PreOrderScreen from "../../components/screens/sales/PreOrderScreen.jsx";
import PreOrdersScreen from "../../components/screens/sales/PreOrdersScreen.jsx";
import AuditLogScreen from "../../components/screens/sync/AuditLogScreen.jsx";

export default [
	{ name: "Orders", title: "Orders", component: OrdersScreen, right: "sales" },
	{
		name: "Order",
		title: "Order",
		component: OrderScreen,
		right: "sales",
		whenLocked: true,
		idParam: "orderId",
	},
	{ name: "Owed", title: "Owed", component: OwedScreen, right: "sales", whenLocked: true },
	{ name: "Debtor", title: "Customer", component: DebtorScreen, right: "sales", whenLocked: true },
	{
		name: "PreOrders",
		title: "Pre-orders",
		component: PreOrdersScreen,
		right: "sales",
		whenLocked: true,
	},
	{
		name: "PreOrder",
		title: "Pre-order",
		component: PreOrderScreen,
		right: "sales",
		whenLocked: true,
		idParam: "preOrderId",
	},
	{ name: "CashUp", title: "Cash-up", component: CashUpScreen, right: "sales" },
	{ name: "AuditLog", title: "Audit log", component: AuditLogScreen, right: "owner" },
];
