/** Where a product is sold, and its price at each location. */
import { t } from "@awning/core/language/messages.js";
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
			hint={isSold ? null : t("menu.locations.noneChosen")}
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
					label={t("menu.locations.onlySome")}
					hint={t("menu.locations.onlySomeHint")}
				>
					<FormField
						control={control}
						name="availableAt"
						as={LocationChips}
						label={t("menu.locations.soldAt")}
						locations={locations}
					/>
				</SwitchCard>
			) : null}
			{localPrices.allowed ? (
				<SwitchCard
					control={control}
					name="has.prices"
					icon="pricetags-outline"
					label={t("common.pricesPerLocation")}
					hint={t("menu.locations.pricesHint")}
				>
					{locations.map(({ id, name }, index) => (
						<FormField
							key={id}
							control={control}
							name={`prices.${index}.price`}
							label={t("menu.locations.priceAt", { location: name })}
							placeholder={t("menu.locations.usualPrice")}
							as={MoneyField}
						/>
					))}
				</SwitchCard>
			) : (
				<LockedFeature
					feature="locationPrices"
					title={t("common.pricesPerLocation")}
					message={t("menu.locations.pricesLocked")}
				/>
			)}
		</>
	);
}
