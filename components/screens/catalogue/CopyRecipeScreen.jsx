/** Copies a product's recipe and its sizes' to other products, swapping an ingredient in each. */
import { recipesToCopy } from "@awning/core/catalogue/recipeCopy.js";
import { useRecipeCopy } from "../../../hooks/catalogue/useRecipeCopy.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { plural } from "../../../utils/format.js";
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

const SWAP_LABEL = "Which ingredient differs?";

function Heading({ copying: { source, swapped, swap, menu, shown, areTicked, toggle } }) {
	const options = [
		{ value: null, label: "None" },
		...source.items.map(({ id, name }) => ({ value: id, label: name })),
	];
	const all = { label: areTicked(shown) ? "Untick all" : "Tick all", onPress: () => toggle(shown) };
	return (
		<>
			<Stack gap="xs">
				<Text role="heading" aria-level={2} variant="heading">
					{source.product.name}
				</Text>
				{source.sizes.length > 0 ? (
					<Text tone="secondary">Variants with the same name are copied too.</Text>
				) : null}
			</Stack>
			<FieldFrame label={SWAP_LABEL}>
				<ChipGroup
					wrap
					label={SWAP_LABEL}
					options={options}
					value={swapped?.id ?? null}
					onChange={swap}
				/>
			</FieldFrame>
			<MenuFilters menu={menu} />
			<SectionLabel action={shown.length > 0 ? all : undefined}>Copy to</SectionLabel>
		</>
	);
}

function Targets({ product }) {
	const copying = useRecipeCopy(product);
	const { count, busy, save } = copying;
	const label = count > 0 ? `Copy to ${plural(count, "product")}` : "Choose products";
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
					<NoMatch
						title="No products to copy to"
						message="Try another search or category, or add the products to your menu first."
					/>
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
				title="There is no recipe to copy"
				message="It may have been removed on another phone."
				action={{ label: "Go back", onPress: () => navigation.goBack() }}
			/>
		</Screen>
	);
}
