/** A list of allergens, chosen in a sheet. Its value is null until someone has checked. */
import { useState } from "react";
import { ALLERGENS, allergenNames } from "@awning/core/catalogue/allergens.js";
import { Button, ChipGroup, FieldButton, Sheet } from "../ui/index.js";

const OPTIONS = Object.entries(ALLERGENS).map(([value, label]) => ({ value, label }));

function AllergenChoices({ title, first, onChange, onClose }) {
	const [chosen, setChosen] = useState(first);
	function finish() {
		onChange(chosen ?? []);
		onClose();
	}
	return (
		<Sheet
			title={title}
			subtitle="Read the label, and tap each one that it contains or may contain."
			dirty={chosen !== first}
			footer={
				<Button label={chosen?.length > 0 ? "Done" : "It has none of these"} onPress={finish} />
			}
			onClose={onClose}
		>
			<ChipGroup
				multiple
				wrap
				label="Contains"
				options={OPTIONS}
				value={chosen}
				onChange={setChosen}
			/>
		</Sheet>
	);
}

export default function AllergenField({ label = "Allergens", value, onChange, hint, error }) {
	const [isChoosing, setChoosing] = useState(false);
	return (
		<FieldButton
			label={label}
			text={value ? allergenNames(value) || "None" : ""}
			placeholder="Not checked"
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
