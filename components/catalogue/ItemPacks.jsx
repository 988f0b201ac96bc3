/** The item form's packs: the named amounts in which an item is bought or counted. */
import { useFieldArray } from "react-hook-form";
import { inOwnUnit } from "@awning/core/stock/itemForm.js";
import MeasureField from "../fields/MeasureField.jsx";
import { AddButton, FormField, RemovableCard, Stack } from "../ui/index.js";

export default function ItemPacks({ control, unit }) {
	const { fields, append, remove } = useFieldArray({ control, name: "packs" });
	return (
		<Stack gap="sm">
			{fields.map(({ id }, index) => (
				<RemovableCard key={id} title={`Pack ${index + 1}`} onRemove={() => remove(index)}>
					<FormField
						control={control}
						name={`packs.${index}.name`}
						label="Pack name"
						placeholder="sack, case, tray"
						autoCapitalize="none"
					/>
					<FormField
						control={control}
						name={`packs.${index}.qty`}
						as={MeasureField}
						label="One pack holds"
						item={{ unit, packs: [] }}
					/>
				</RemovableCard>
			))}
			<AddButton
				label={fields.length > 0 ? "Add another pack" : "Add a pack, like a sack"}
				onPress={() => append({ name: "", qty: inOwnUnit("") })}
			/>
		</Stack>
	);
}
