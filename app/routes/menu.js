/** The menu and its editors. */
import { phrase } from "@awning/core/language/messages.js";
import CopyRecipeScreen from "../../components/screens/catalogue/CopyRecipeScreen.jsx";
import MenuScreen from "../../components/screens/catalogue/MenuScreen.jsx";
import ProductScreen from "../../components/screens/catalogue/ProductScreen.jsx";
import RecipeScreen from "../../components/screens/catalogue/RecipeScreen.jsx";
import DealsScreen from "../../components/screens/sales/DealsScreen.jsx";

export default [
	{
		name: "Menu",
		title: phrase("common.menu"),
		component: MenuScreen,
		right: "owner",
	},
	{
		name: "Product",
		title: phrase("common.product"),
		component: ProductScreen,
		right: "owner",
		idParam: "productId?",
		kind: "product",
	},
	{
		name: "CopyRecipe",
		title: phrase("screens.copyRecipe"),
		component: CopyRecipeScreen,
		right: "owner",
		idParam: "productId",
	},
	{
		name: "Recipe",
		title: phrase("common.recipe"),
		component: RecipeScreen,
		right: "owner",
		idParam: "targetId",
	},
	{ name: "Deals", title: phrase("screens.deals"), component: DealsScreen, right: "owner" },
];
