/** The menu and its editors. */
import CopyRecipeScreen from "../../components/screens/catalogue/CopyRecipeScreen.jsx";
import MenuScreen from "../../components/screens/catalogue/MenuScreen.jsx";
import ProductScreen from "../../components/screens/catalogue/ProductScreen.jsx";
import RecipeScreen from "../../components/screens/catalogue/RecipeScreen.jsx";
import DealsScreen from "../../components/screens/sales/DealsScreen.jsx";

export default [
	{ name: "Menu", title: "Menu", component: MenuScreen, right: "owner" },
	{
		name: "Product",
		title: "Product",
		component: ProductScreen,
		right: "owner",
		idParam: "productId?",
		kind: "product",
	},
	{
		name: "CopyRecipe",
		title: "Copy recipe",
		component: CopyRecipeScreen,
		right: "owner",
		idParam: "productId",
	},
	{ name: "Recipe", title: "Recipe", component: RecipeScreen, right: "owner", idParam: "targetId" },
	{ name: "Deals", title: "Deals and discounts", component: DealsScreen, right: "owner" },
];
