/** Order history, debts, pre-orders and cash-up. */
import { phrase } from "@awning/core/language/messages.js";
import CashUpScreen from "../../components/screens/sales/CashUpScreen.jsx";
import DebtorScreen from "../../components/screens/sales/DebtorScreen.jsx";
import OrderScreen from "../../components/screens/sales/OrderScreen.jsx";
import OrdersScreen from "../../components/screens/sales/OrdersScreen.jsx";
import OwedScreen from "../../components/screens/sales/OwedScreen.jsx";
import PreOrderScreen from "../../components/screens/sales/PreOrderScreen.jsx";
import PreOrdersScreen from "../../components/screens/sales/PreOrdersScreen.jsx";
import AuditLogScreen from "../../components/screens/sync/AuditLogScreen.jsx";

export default [
	{
		name: "Orders",
		title: phrase("common.orders"),
		component: OrdersScreen,
		right: "sales",
	},
	{
		name: "Order",
		title: phrase("screens.order"),
		component: OrderScreen,
		right: "sales",
		whenLocked: true,
		idParam: "orderId",
	},
	{
		name: "Owed",
		title: phrase("screens.owed"),
		component: OwedScreen,
		right: "sales",
		whenLocked: true,
	},
	{
		name: "Debtor",
		title: phrase("screens.debtor"),
		component: DebtorScreen,
		right: "sales",
		whenLocked: true,
	},
	{
		name: "PreOrders",
		title: phrase("common.preOrders"),
		component: PreOrdersScreen,
		right: "sales",
		whenLocked: true,
	},
	{
		name: "PreOrder",
		title: phrase("common.preOrder"),
		component: PreOrderScreen,
		right: "sales",
		whenLocked: true,
		idParam: "preOrderId",
	},
	{ name: "CashUp", title: phrase("screens.cashUp"), component: CashUpScreen, right: "sales" },
	{
		name: "AuditLog",
		title: phrase("screens.auditLog"),
		component: AuditLogScreen,
		right: "owner",
	},
];
