/** How a product is rung up and shown: its asked price, weight, photo and allergens. */
import { WEIGHT_UNITS } from "@awning/core/catalogue/units.js";
import { ChipGroup, FormField, RowGroup, SectionLabel, SwitchRow } from "../ui/index.js";
import AllergenField from "./AllergenField.jsx";
import PictureField from "./PictureField.jsx";
import SwitchCard from "./SwitchCard.jsx";

const UNIT_OPTIONS = Object.keys(WEIGHT_UNITS).map((value) => ({ value, label: value }));

export default function TillFields({ form: { control, clearErrors }, onPhotoBusy }) {
	return (
		<>
			<SectionLabel>At the till</SectionLabel>
			<RowGroup>
				<FormField
					control={control}
					name="asksPrice"
					as={SwitchRow}
					icon="keypad-outline"
					label="Ask the price"
					hint="Type it in for each sale"
					onChange={() => clearErrors("basePrice")}
				/>
				<FormField
					control={control}
					name="skipsQueue"
					as={SwitchRow}
					icon="flash-outline"
					label="Hand over at once"
					hint="It skips the queue"
				/>
			</RowGroup>
			<SwitchCard
				control={control}
				name="has.weight"
				icon="scale-outline"
				label="Sold by weight"
				hint="Type in what the scale shows"
			>
				<FormField
					control={control}
					name="weightUnit"
					as={ChipGroup}
					wrap
					label="Unit of weight"
					options={UNIT_OPTIONS}
					hint="The price is for one of this unit, and the recipe's yield is in it."
				/>
			</SwitchCard>
			<FormField
				control={control}
				name="picture"
				as={PictureField}
				label="Photo on its tile"
				onBusy={onPhotoBusy}
			/>
			<FormField
				control={control}
				name="allergens"
				as={AllergenField}
				label="Its own allergens"
				hint="Only for what no ingredient covers. Those of its recipe and options are added by themselves."
			/>
		</>
	);
}
