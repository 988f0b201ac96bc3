/** Leads from a product that has a recipe to copying it, as it was last saved. */
import { useNavigation } from "@react-navigation/native";
import { recipesToCopy } from "@awning/core/catalogue/recipeCopy.js";
import { t } from "@awning/core/language/messages.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { Button, FieldFrame } from "../ui/index.js";

export default function CopyRecipeButton({ product, dirty }) {
	const navigation = useNavigation();
	const { items } = recipesToCopy(useRecords("recipe", "item"), product);
	if (items.length === 0) return null;
	return (
		<FieldFrame hint={dirty ? t("recipes.copy.saveFirst") : t("recipes.copy.hint")}>
			<Button
				variant="secondary"
				icon="git-branch-outline"
				label={t("recipes.copy.open")}
				disabled={dirty}
				onPress={() => navigation.navigate("CopyRecipe", { productId: product.id })}
			/>
		</FieldFrame>
	);
}
