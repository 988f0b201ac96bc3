/** The menu and its editors. */
import MenuScreen from "../../components/screens/owner/MenuScreen.jsx";
import ProductScreen from "../../components/screens/owner/ProductScreen.jsx";
import RecipeScreen from "../../components/screens/owner/RecipeScreen.jsx";

export default [
	{ name: "Menu", title: "Menu", component: MenuScreen, right: "owner" },
	{ name: "Product", title: "Product", component: ProductScreen, right: "owner" },
	{ name: "Recipe", title: "Recipe", component: RecipeScreen, right: "owner" },
];
