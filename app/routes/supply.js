/** Production, purchases and expenses. */
import ExpensesScreen from "../../components/screens/expenses/ExpensesScreen.jsx";
import ProductionRunScreen from "../../components/screens/stock/ProductionRunScreen.jsx";
import ProductionScreen from "../../components/screens/stock/ProductionScreen.jsx";
import PurchaseScreen from "../../components/screens/stock/PurchaseScreen.jsx";
import PurchasesScreen from "../../components/screens/stock/PurchasesScreen.jsx";

const right = "inventory";

export default [
	{
		name: "Production",
		title: "Production",
		component: ProductionScreen,
		right,
		idParam: "itemId?",
		kind: "item",
	},
	{
		name: "ProductionRun",
		title: "Production run",
		component: ProductionRunScreen,
		right,
		idParam: "id",
	},
	{ name: "Purchases", title: "Purchases", component: PurchasesScreen, right },
	{ name: "Purchase", title: "Purchase", component: PurchaseScreen, right, idParam: "id" },
	{ name: "Expenses", title: "Expenses", component: ExpensesScreen, right: "expenses" },
];
