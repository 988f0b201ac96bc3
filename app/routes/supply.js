/** Production, purchases and expenses. */
import { phrase } from "@awning/core/language/messages.js";
import ExpensesScreen from "../../components/screens/expenses/ExpensesScreen.jsx";
import ProductionRunScreen from "../../components/screens/stock/ProductionRunScreen.jsx";
import ProductionScreen from "../../components/screens/stock/ProductionScreen.jsx";
import PurchaseScreen from "../../components/screens/stock/PurchaseScreen.jsx";
import PurchasesScreen from "../../components/screens/stock/PurchasesScreen.jsx";

const right = "inventory";

export default [
	{
		name: "Production",
		title: phrase("common.production"),
		component: ProductionScreen,
		right,
		idParam: "itemId?",
		kind: "item",
	},
	{
		name: "ProductionRun",
		title: phrase("screens.productionRun"),
		component: ProductionRunScreen,
		right,
		idParam: "id",
	},
	{
		name: "Purchases",
		title: phrase("common.purchases"),
		component: PurchasesScreen,
		right,
	},
	{
		name: "Purchase",
		title: phrase("common.purchase"),
		component: PurchaseScreen,
		right,
		idParam: "id",
	},
	{
		name: "Expenses",
		title: phrase("common.expenses"),
		component: ExpensesScreen,
		right: "expenses",
	},
];
