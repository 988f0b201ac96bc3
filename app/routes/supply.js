/** Production, purchases and expenses. */
import ExpensesScreen from "../../components/screens/ExpensesScreen.jsx";
import ProductionRunScreen from "../../components/screens/ProductionRunScreen.jsx";
import ProductionScreen from "../../components/screens/ProductionScreen.jsx";
import PurchaseScreen from "../../components/screens/PurchaseScreen.jsx";
import PurchasesScreen from "../../components/screens/PurchasesScreen.jsx";

const right = "inventory";

export default [
	{ name: "Production", title: "Production", component: ProductionScreen, right },
	{ name: "ProductionRun", title: "Production run", component: ProductionRunScreen, right },
	{ name: "Purchases", title: "Purchases", component: PurchasesScreen, right },
	{ name: "Purchase", title: "Purchase", component: PurchaseScreen, right },
	{ name: "Expenses", title: "Expenses", component: ExpensesScreen, right: "expenses" },
];
