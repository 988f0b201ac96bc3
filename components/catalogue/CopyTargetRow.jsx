/** A product that a recipe may be copied to. Once ticked, it shows its ingredient and its new cost. */
import { hasCosting } from "@awning/core/catalogue/recipeCopy.js";
import { shownUnit } from "@awning/core/catalogue/units.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { dotted } from "../../utils/format.js";
import { ChoiceRow, Stack, Text } from "../ui/index.js";
import ItemField from "./ItemField.jsx";
import { marginWords } from "./wording.js";

export default function CopyTargetRow({ product, copying }) {
	const format = useFormat();
	const { records, source, swapped, choices } = copying;
	const isTicked = choices.has(product.id);
	const itemId = choices.get(product.id);
	const isCosted = hasCosting(records, product);
	const preview = isTicked ? copying.previewOf(product) : null;
	const words = preview && marginWords(preview.margins, format);
	const standing = isCosted ? t("recipes.copy.alreadyCosted") : t("common.noCostYet");
	const warnings = [
		isTicked && isCosted && t("recipes.copy.replaces"),
		...(preview?.unmatched ?? []).map(({ name }) =>
			t("recipes.copy.unmatched", { product: source.product.name, variant: name }),
		),
	].filter(Boolean);
	return (
		<Stack gap="xs">
			<ChoiceRow
				multiple
				title={product.name}
				subtitle={dotted(words ? [words.cost, words.margin] : [product.category, standing])}
				selected={isTicked}
				onPress={() => copying.toggle([product])}
			/>
			{isTicked && swapped ? (
				<ItemField
					hideLabel
					label={t("recipes.copy.takes", { product: product.name })}
					placeholder={t("recipes.inPlaceOf", { item: swapped.name })}
					standsInFor={swapped}
					value={itemId}
					error={
						itemId && !preview
							? t("recipes.copy.otherMeasure", { unit: shownUnit(swapped.unit) })
							: undefined
					}
					onChange={(chosen) => copying.choose(product, chosen)}
				/>
			) : null}
			{warnings.length > 0 ? (
				<Text variant="caption" tone="accent">
					{warnings.join(" ")}
				</Text>
			) : null}
		</Stack>
	);
}
