/** Stands where a location's products would be: none match, or the menu is empty. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { EmptyState, NoMatch } from "../../ui/index.js";

export default function NoProducts({ isSearching }) {
	const navigation = useNavigation();
	return isSearching ? (
		<NoMatch />
	) : (
		<EmptyState
			icon="restaurant-outline"
			title={t("team.location.noProducts")}
			message={t("team.location.noProductsAdvice")}
			action={{ label: t("team.location.openMenu"), onPress: () => navigation.navigate("Menu") }}
		/>
	);
}
