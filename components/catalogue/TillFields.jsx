/** How a product is rung up and shown: its asked price, weight, photo and allergens. */
import { WEIGHT_UNITS } from "@awning/core/catalogue/units.js";
import { t } from "@awning/core/language/messages.js";
import { ChipGroup, FormField, RowGroup, SectionLabel, SwitchRow } from "../ui/index.js";
import AllergenField from "./AllergenField.jsx";
import PictureField from "./PictureField.jsx";
import SwitchCard from "./SwitchCard.jsx";

const UNIT_OPTIONS = Object.keys(WEIGHT_UNITS).map((value) => ({ value, label: value }));

export default function TillFields({ form: { control, clearErrors }, onPhotoBusy }) {
	return (
		<>
			<SectionLabel>{t("menu.till.title")}</SectionLabel>
			<RowGroup>
				<FormField
					control={control}
					name="asksPrice"
					as={SwitchRow}
					icon="keypad-outline"
					label={t("menu.till.askPrice")}
					hint={t("menu.till.askPriceHint")}
					onChange={() => clearErrors("basePrice")}
				/>
				<FormField
					control={control}
					name="skipsQueue"
					as={SwitchRow}
					icon="flash-outline"
					label={t("menu.till.handOver")}
					hint={t("menu.till.handOverHint")}
				/>
			</RowGroup>
			<SwitchCard
				control={control}
				name="has.weight"
				icon="scale-outline"
				label={t("menu.till.byWeight")}
				hint={t("menu.till.byWeightHint")}
			>
				<FormField
					control={control}
					name="weightUnit"
					as={ChipGroup}
					wrap
					label={t("menu.till.weightUnit")}
					options={UNIT_OPTIONS}
					hint={t("menu.till.weightUnitHint")}
				/>
			</SwitchCard>
			<FormField
				control={control}
				name="picture"
				as={PictureField}
				label={t("menu.photo.label")}
				onBusy={onPhotoBusy}
			/>
			<FormField
				control={control}
				name="allergens"
				as={AllergenField}
				label={t("menu.allergens.own")}
				hint={t("menu.allergens.ownHint")}
			/>
		</>
	);
}
