/** The item form's packs: the named amounts in which an item is bought or counted. */
import { useFieldArray } from "react-hook-form";
import { t } from "@awning/core/language/messages.js";
import { inOwnUnit } from "@awning/core/stock/itemForm.js";
import MeasureField from "../fields/MeasureField.jsx";
import { AddButton, FormField, RemovableCard, Stack } from "../ui/index.js";

export default function ItemPacks({ control, unit }) {
	const { fields, append, remove } = useFieldArray({ control, name: "packs" });
	return (
		<Stack gap="sm">
			{fields.map(({ id }, index) => (
				<RemovableCard
					key={id}
					title={t("menu.item.pack", { number: index + 1 })}
					onRemove={() => remove(index)}
				>
					<FormField
						control={control}
						name={`packs.${index}.name`}
						label={t("menu.item.packName")}
						placeholder={t("menu.item.packExamples")}
						autoCapitalize="none"
					/>
					<FormField
						control={control}
						name={`packs.${index}.qty`}
						as={MeasureField}
						label={t("menu.item.packHolds")}
						item={{ unit, packs: [] }}
					/>
				</RemovableCard>
			))}
			<AddButton
				label={fields.length > 0 ? t("menu.item.addAnotherPack") : t("menu.item.addPack")}
				onPress={() => append({ name: "", qty: inOwnUnit("") })}
			/>
		</Stack>
	);
}
