/** Leads from a product that has a recipe to copying it, as it was last saved. */
import { useNavigation } from "@react-navigation/native";
import { recipesToCopy } from "@awning/core/catalogue/recipeCopy.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { Button, FieldFrame } from "../ui/index.js";

export default function CopyRecipeButton({ product, dirty }) {
	const navigation = useNavigation();
	const { items } = recipesToCopy(useRecords("recipe", "item"), product);
	if (items.length === 0) return null;
	return (
		<FieldFrame
			hint={
				dirty
					? "Save your changes before you copy."
					: "Swap one ingredient in each, such as the syrup."
			}
		>
			<Button
				variant="secondary"
				icon="git-branch-outline"
				label="Copy to other products"
				disabled={dirty}
				onPress={() => navigation.navigate("CopyRecipe", { productId: product.id })}
			/>
		</FieldFrame>
	);
}
