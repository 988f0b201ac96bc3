/** The recipe of one product, variant, or prepared or finished item. */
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
					title="This can't be found"
					message="It may not have been saved. The Sync screen shows what was refused."
					action={{ label: "Go back", onPress: () => navigation.goBack() }}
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
					{subject.madeItem
						? "What goes into one batch. This sets its cost wherever it is used."
						: "What goes into one batch. Each sale takes its share from stock."}
				</Text>
			</Stack>
			<RecipeFields control={form.control} {...recipe} />
		</Screen>
	);
}
