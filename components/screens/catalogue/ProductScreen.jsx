/** Adds or edits a product. A name and a price are enough; switches reveal the rest. */
import { useWatch } from "react-hook-form";
import { productBase } from "@awning/core/catalogue/productForm.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useProductActions } from "../../../hooks/catalogue/useProductActions.js";
import { useProductForm } from "../../../hooks/catalogue/useProductForm.js";
import { useAfterPhoto } from "../../../hooks/forms/useAfterPhoto.js";
import { useTitle } from "../../../hooks/navigation/useTitle.js";
import GroupList from "../../catalogue/GroupList.jsx";
import ProductActions from "../../catalogue/ProductActions.jsx";
import ProductBasics from "../../catalogue/ProductBasics.jsx";
import ProductFooter from "../../catalogue/ProductFooter.jsx";
import ProductLocations from "../../catalogue/ProductLocations.jsx";
import RecipeFields from "../../catalogue/RecipeFields.jsx";
import SwitchCard from "../../catalogue/SwitchCard.jsx";
import TillFields from "../../catalogue/TillFields.jsx";
import VariantList from "../../catalogue/VariantList.jsx";
import ItemField from "../../catalogue/ItemField.jsx";
import { Columns, FormField, Notice, Screen, SectionLabel } from "../../ui/index.js";

const FINISHED = ["finished"];

function ArchivedNotice({ product }) {
	const { restore } = useProductActions(product);
	return (
		<Notice
			tone="warning"
			icon="archive-outline"
			message="This product is archived, so it isn't on sale."
			action={{ label: "Restore", onPress: restore }}
		/>
	);
}

function ProductRecipe({ form: { control, setValue } }) {
	const format = useFormat();
	const price = useWatch({ control, compute: (typed) => productBase(typed).price });
	const taxRateId = useWatch({ control, name: "taxRateId" });
	const soldItemId = useWatch({ control, compute: (typed) => productBase(typed).soldItemId });
	const weightUnit = useWatch({ control, compute: (typed) => productBase(typed).weightUnit });
	const setPrice = (needed) =>
		setValue("basePrice", format.typed(needed), { shouldDirty: true, shouldValidate: true });
	return (
		<RecipeFields
			control={control}
			prefix="recipe."
			price={price}
			taxRateId={taxRateId}
			soldItemId={soldItemId}
			weightUnit={weightUnit}
			onUsePrice={setPrice}
		/>
	);
}

export default function ProductScreen({ route: { params = {} } }) {
	const { form, product, locations, startVariants } = useProductForm(params);
	const { control } = form;
	const isNew = !product;
	const afterPhoto = useAfterPhoto(form.submit, useWatch({ control, name: "picture" }));
	const saving = { ...form, submit: afterPhoto.run, busy: form.busy || afterPhoto.isWaiting };

	useTitle(isNew ? "New product" : "Edit product");

	return (
		<Screen spread gap="md" footer={<ProductFooter form={saving} />}>
			{product?.archived ? <ArchivedNotice product={product} /> : null}
			<Columns gap="md">
				<>
					<ProductBasics form={form} isNew={isNew} />

					<SectionLabel>Cost and stock</SectionLabel>
					<SwitchCard
						control={control}
						name="has.recipe"
						icon="restaurant-outline"
						label="Recipe"
						hint="Each sale uses its ingredients"
					>
						<ProductRecipe form={form} />
					</SwitchCard>
					<SwitchCard
						control={control}
						name="has.item"
						icon="cube-outline"
						label="Sell a finished item"
						hint="Made ahead or bought in"
					>
						<FormField
							control={control}
							name="itemId"
							as={ItemField}
							kinds={FINISHED}
							label="Finished item"
							hint="Each sale takes one from stock. Use the recipe only for what you add when serving, such as a bag."
						/>
					</SwitchCard>
				</>
				<>
					<SectionLabel>Choices</SectionLabel>
					<SwitchCard
						control={control}
						name="has.variants"
						icon="layers-outline"
						label="Variants"
						hint="Sizes or flavours"
						padded={false}
						onChange={startVariants}
					>
						<VariantList control={control} />
					</SwitchCard>
					<SwitchCard
						control={control}
						name="has.groups"
						icon="options-outline"
						label="Options and add-ons"
						hint="Toppings, sauces, spice"
						padded={false}
					>
						<GroupList control={control} productId={product?.id} />
					</SwitchCard>

					<TillFields form={form} onPhotoBusy={afterPhoto.onBusy} />

					<SectionLabel>Locations</SectionLabel>
					<ProductLocations control={control} locations={locations} product={product} />

					{product && !product.archived ? (
						<ProductActions product={product} dirty={form.dirty} />
					) : null}
				</>
			</Columns>
		</Screen>
	);
}
