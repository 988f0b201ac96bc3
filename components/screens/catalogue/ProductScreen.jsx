/** Adds or edits a product. A name and a price are enough; switches reveal the rest. */
import { useWatch } from "react-hook-form";
import { t } from "@awning/core/language/messages.js";
import { useProductActions } from "../../../hooks/catalogue/useProductActions.js";
import { useProductForm } from "../../../hooks/catalogue/useProductForm.js";
import { useAfterPhoto } from "../../../hooks/forms/useAfterPhoto.js";
import { useTitle } from "../../../hooks/navigation/useTitle.js";
import CostFields from "../../catalogue/CostFields.jsx";
import GroupList from "../../catalogue/GroupList.jsx";
import ProductActions from "../../catalogue/ProductActions.jsx";
import ProductBasics from "../../catalogue/ProductBasics.jsx";
import ProductFooter from "../../catalogue/ProductFooter.jsx";
import ProductLocations from "../../catalogue/ProductLocations.jsx";
import SwitchCard from "../../catalogue/SwitchCard.jsx";
import TillFields from "../../catalogue/TillFields.jsx";
import VariantList from "../../catalogue/VariantList.jsx";
import { Columns, Notice, Screen, SectionLabel } from "../../ui/index.js";

function ArchivedNotice({ product }) {
	const { restore } = useProductActions(product);
	return (
		<Notice
			tone="warning"
			icon="archive-outline"
			message={t("menu.product.isArchived")}
			action={{ label: t("menu.product.restore"), onPress: restore }}
		/>
	);
}

export default function ProductScreen({ route: { params = {} } }) {
	const { form, product, locations, startVariants } = useProductForm(params);
	const { control } = form;
	const isNew = !product;
	const afterPhoto = useAfterPhoto(form.submit, useWatch({ control, name: "picture" }));
	const saving = { ...form, submit: afterPhoto.run, busy: form.busy || afterPhoto.isWaiting };

	useTitle(isNew ? t("menu.product.new") : t("menu.product.edit"));

	return (
		<Screen spread gap="md" footer={<ProductFooter form={saving} />}>
			{product?.archived ? <ArchivedNotice product={product} /> : null}
			<Columns gap="md">
				<>
					<ProductBasics form={form} isNew={isNew} />

					<CostFields form={form} product={product} />
				</>
				<>
					<SectionLabel>{t("menu.product.choices")}</SectionLabel>
					<SwitchCard
						control={control}
						name="has.variants"
						icon="layers-outline"
						label={t("menu.product.variants")}
						hint={t("menu.product.variantsHint")}
						padded={false}
						onChange={startVariants}
					>
						<VariantList control={control} />
					</SwitchCard>
					<SwitchCard
						control={control}
						name="has.groups"
						icon="options-outline"
						label={t("menu.product.options")}
						hint={t("menu.product.optionsHint")}
						padded={false}
					>
						<GroupList control={control} productId={product?.id} />
					</SwitchCard>

					<TillFields form={form} onPhotoBusy={afterPhoto.onBusy} />

					<SectionLabel>{t("common.locations")}</SectionLabel>
					<ProductLocations control={control} locations={locations} product={product} />

					{product && !product.archived ? (
						<ProductActions product={product} dirty={form.dirty} />
					) : null}
				</>
			</Columns>
		</Screen>
	);
}
