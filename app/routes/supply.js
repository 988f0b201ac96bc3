/** Production, purchases and expenses. */
import ExpensesScreen from "../../components/screens/expenses/ExpensesScreen.jsx";
import ProductionRunScreen from "../../components/screens/stock/ProductionRunScreen.jsx";
import ProductionScreen from "../../components/screens/stock/ProductionScreen.jsx";
import PurchaseScreen from "../../components/screens/stock/PurchaseScreen.jsx";
import PurchasesScreen from "../../components/screens/stock/PurchasesScreen.jsx";

const right = "inventory";

export default [
	{ name: "Production", title: "Production", component: ProductionScreen, right },
	{ name: "ProductionRun", title: "Production run", component: ProductionRunScreen, right },
	{ name: "Purchases", title: "Purchases", component: PurchasesScreen, right },
	{ name: "Purchase", title: "Purchase", component: PurchaseScreen, right },
	{ name: "Expenses", title: "Expenses", component: ExpensesScreen, right: "expenses" },
];
