/** Copies a product's recipe and its sizes' to other products, swapping an ingredient in each. */
import { recipesToCopy } from "@awning/core/catalogue/recipeCopy.js";
import { t } from "@awning/core/language/messages.js";
import { useRecipeCopy } from "../../../hooks/catalogue/useRecipeCopy.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import CopyTargetRow from "../../catalogue/CopyTargetRow.jsx";
import MenuFilters from "../../catalogue/MenuFilters.jsx";
import {
	Button,
	ChipGroup,
	EmptyState,
	FieldFrame,
	List,
	NoMatch,
	Screen,
	SectionLabel,
	Stack,
	Text,
} from "../../ui/index.js";

function Heading({ copying: { source, swapped, swap, menu, shown, areTicked, toggle } }) {
	const options = [
		{ value: null, label: t("menu.none") },
		...source.items.map(({ id, name }) => ({ value: id, label: name })),
	];
	const all = {
		label: areTicked(shown) ? t("common.untickAll") : t("common.tickAll"),
		onPress: () => toggle(shown),
	};
	return (
		<>
			<Stack gap="xs">
				<Text role="heading" aria-level={2} variant="heading">
					{source.product.name}
				</Text>
				{source.sizes.length > 0 ? (
					<Text tone="secondary">{t("recipes.copy.variantsToo")}</Text>
				) : null}
			</Stack>
			<FieldFrame label={t("recipes.copy.whichDiffers")}>
				<ChipGroup
					wrap
					label={t("recipes.copy.whichDiffers")}
					options={options}
					value={swapped?.id ?? null}
					onChange={swap}
				/>
			</FieldFrame>
			<MenuFilters menu={menu} />
			<SectionLabel action={shown.length > 0 ? all : undefined}>
				{t("recipes.copy.to")}
			</SectionLabel>
		</>
	);
}

function Targets({ product }) {
	const copying = useRecipeCopy(product);
	const { count, busy, save } = copying;
	const label = count > 0 ? t("recipes.copy.toCount", { count }) : t("recipes.copy.choose");
	return (
		<Screen
			scroll={false}
			footer={<Button label={label} disabled={count === 0} busy={busy} onPress={save} />}
		>
			<List
				data={copying.shown}
				extraData={copying}
				header={<Heading copying={copying} />}
				empty={
					<NoMatch title={t("recipes.copy.noTargets")} message={t("recipes.copy.noTargetsHint")} />
				}
				renderItem={({ item }) => <CopyTargetRow product={item} copying={copying} />}
			/>
		</Screen>
	);
}

export default function CopyRecipeScreen({ navigation, route }) {
	const records = useRecords("product", "recipe", "item");
	const product = records.get("product", route.params?.productId);
	if (product && recipesToCopy(records, product).items.length > 0)
		return <Targets product={product} />;
	return (
		<Screen centered>
			<EmptyState
				title={t("recipes.copy.noRecipe")}
				message={t("recipes.copy.noRecipeHint")}
				action={{ label: t("recipes.goBack"), onPress: () => navigation.goBack() }}
			/>
		</Screen>
	);
}
