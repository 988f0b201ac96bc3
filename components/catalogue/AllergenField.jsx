/** A list of allergens, chosen in a sheet. Its value is null until someone has checked. */
import { useState } from "react";
import { ALLERGENS, allergenNames } from "@awning/core/catalogue/allergens.js";
import { t } from "@awning/core/language/messages.js";
import { nameOptions } from "../../utils/options.js";
import { Button, ChipGroup, FieldButton, Sheet } from "../ui/index.js";

function AllergenChoices({ title, first, onChange, onClose }) {
	const [chosen, setChosen] = useState(first);
	function finish() {
		onChange(chosen ?? []);
		onClose();
	}
	return (
		<Sheet
			title={title}
			subtitle={t("menu.allergens.howTo")}
			dirty={chosen !== first}
			footer={
				<Button
					label={chosen?.length > 0 ? t("common.done") : t("menu.allergens.hasNone")}
					onPress={finish}
				/>
			}
			onClose={onClose}
		>
			<ChipGroup
				multiple
				wrap
				label={t("menu.allergens.containsLabel")}
				options={nameOptions(ALLERGENS)}
				value={chosen}
				onChange={setChosen}
			/>
		</Sheet>
	);
}

export default function AllergenField({
	label = t("menu.allergens.label"),
	value,
	onChange,
	hint,
	error,
}) {
	const [isChoosing, setChoosing] = useState(false);
	return (
		<FieldButton
			label={label}
			text={value ? allergenNames(value) || t("menu.none") : ""}
			placeholder={t("menu.allergens.notChecked")}
			hint={hint}
			error={error}
			onPress={() => setChoosing(true)}
			onClear={() => onChange(null)}
		>
			{isChoosing ? (
				<AllergenChoices
					title={label}
					first={value}
					onChange={onChange}
					onClose={() => setChoosing(false)}
				/>
			) : null}
		</FieldButton>
	);
}
