/** Where a product is sold, and its price at each location. */
import { useFeature } from "../../hooks/account/useBusiness.js";
import LockedFeature from "../notices/LockedFeature.jsx";
import MoneyField from "../fields/MoneyField.jsx";
import { ChipGroup, FormField } from "../ui/index.js";
import SwitchCard from "./SwitchCard.jsx";

function LocationChips({ locations, value, ...field }) {
	const isSold = locations.some(({ id }) => value.includes(id));
	return (
		<ChipGroup
			{...field}
			multiple
			wrap
			value={value}
			options={locations.map(({ id, name }) => ({
				value: id,
				label: name,
				icon: value.includes(id) ? "checkmark" : undefined,
			}))}
			hint={isSold ? null : "With none chosen, it isn't on sale anywhere."}
		/>
	);
}

export default function ProductLocations({ control, locations, product }) {
	const localPrices = useFeature("locationPrices");
	return (
		<>
			{locations.length > 1 || product?.availableAt ? (
				<SwitchCard
					control={control}
					name="has.someLocations"
					icon="storefront-outline"
					label="Only at some locations"
					hint="Otherwise every location sells it"
				>
					<FormField
						control={control}
						name="availableAt"
						as={LocationChips}
						label="Sold at"
						locations={locations}
					/>
				</SwitchCard>
			) : null}
			{localPrices.allowed ? (
				<SwitchCard
					control={control}
					name="has.prices"
					icon="pricetags-outline"
					label="Prices per location"
					hint="Charge more or less at a location"
				>
					{locations.map(({ id, name }, index) => (
						<FormField
							key={id}
							control={control}
							name={`prices.${index}.price`}
							label={`Price at ${name}`}
							placeholder="The usual price"
							as={MoneyField}
						/>
					))}
				</SwitchCard>
			) : (
				<LockedFeature
					feature="locationPrices"
					title="Prices per location"
					message="Charge more or less at a location."
				/>
			)}
		</>
	);
}
