/** Chooses the other products that share an option group. */
import { useState } from "react";
import { useMenu } from "../../hooks/catalogue/useMenu.js";
import { plural } from "../../utils/format.js";
import { Button, ChoiceRow, FieldButton, List, NoMatch, SectionLabel, Sheet } from "../ui/index.js";
import MenuFilters from "./MenuFilters.jsx";

const LABEL = "Shared with";

function ProductChoices({ productId, value, onChange, onClose }) {
	const menu = useMenu();
	const shown = menu.rows.flatMap(({ product }) =>
		product && product.id !== productId ? product : [],
	);
	const shownIds = shown.map(({ id }) => id);
	const areChosen = (ids) => ids.every((id) => value.includes(id));
	const toggle = (ids) =>
		onChange(
			areChosen(ids) ? value.filter((id) => !ids.includes(id)) : [...new Set([...value, ...ids])],
		);
	const all = {
		label: areChosen(shownIds) ? "Untick all" : "Tick all",
		onPress: () => toggle(shownIds),
	};

	return (
		<Sheet
			title={LABEL}
			onClose={onClose}
			scroll={false}
			padded={false}
			footer={<Button label="Done" onPress={onClose} />}
		>
			<List
				data={shown}
				extraData={value}
				header={
					<>
						<MenuFilters menu={menu} />
						<SectionLabel
							action={shown.length > 0 ? all : undefined}
						>{`${value.length} chosen`}</SectionLabel>
					</>
				}
				empty={<NoMatch title="No other products here" message="Try another search or category." />}
				renderItem={({ item }) => (
					<ChoiceRow
						multiple
						title={item.name}
						subtitle={item.category}
						selected={value.includes(item.id)}
						onPress={() => toggle([item.id])}
					/>
				)}
			/>
		</Sheet>
	);
}

export default function SharedWithField({ productId, value, onChange, error }) {
	const [isChoosing, setChoosing] = useState(false);
	return (
		<FieldButton
			label={LABEL}
			text={value.length > 0 ? plural(value.length, "other product") : ""}
			placeholder="None"
			hint="A change here changes it for all of them. It replaces any group of the same name, and unticking a product takes it off."
			error={error}
			onPress={() => setChoosing(true)}
		>
			{isChoosing ? (
				<ProductChoices
					productId={productId}
					value={value}
					onChange={onChange}
					onClose={() => setChoosing(false)}
				/>
			) : null}
		</FieldButton>
	);
}
