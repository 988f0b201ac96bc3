/** The recipe of one product, variant, or prepared or finished item. */
import { t } from "@awning/core/language/messages.js";
import { useRecipeForm } from "../../../hooks/catalogue/useRecipeForm.js";
import RecipeFields from "../../catalogue/RecipeFields.jsx";
import RecipeFooter from "../../catalogue/RecipeFooter.jsx";
import { EmptyState, Screen, Stack, Text } from "../../ui/index.js";

export default function RecipeScreen({ navigation, route }) {
	const { form, subject } = useRecipeForm(route.params);
	if (!subject) {
		return (
			<Screen centered>
				<EmptyState
					title={t("recipes.missing")}
					message={t("recipes.missingHint")}
					action={{ label: t("recipes.goBack"), onPress: () => navigation.goBack() }}
				/>
			</Screen>
		);
	}
	const { name, ...recipe } = subject;
	return (
		<Screen footer={<RecipeFooter form={form} {...recipe} />}>
			<Stack gap="xs">
				<Text role="heading" aria-level={2} variant="heading">
					{name}
				</Text>
				<Text tone="secondary">
					{subject.madeItem ? t("recipes.aboutItem") : t("recipes.aboutProduct")}
				</Text>
			</Stack>
			<RecipeFields control={form.control} {...recipe} />
		</Screen>
	);
}
