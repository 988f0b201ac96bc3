/** Stands where a location's products would be: none match, or the menu is empty. */
import { useNavigation } from "@react-navigation/native";
import { EmptyState, NoMatch } from "../../ui/index.js";

export default function NoProducts({ isSearching }) {
	const navigation = useNavigation();
	return isSearching ? (
		<NoMatch />
	) : (
		<EmptyState
			icon="restaurant-outline"
			title="No products yet"
			message="Build your menu first. Every location starts with all of it."
			action={{ label: "Open the menu", onPress: () => navigation.navigate("Menu") }}
		/>
	);
}
