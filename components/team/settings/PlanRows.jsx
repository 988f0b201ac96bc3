/** The business's locations, their prices, and its plan. */
import { t } from "@awning/core/language/messages.js";
import { planOf } from "@awning/core/team/plans.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { RowSection } from "../../ui/index.js";
import LinkRow from "./LinkRow.jsx";

export default function PlanRows() {
	const plan = planOf(useBusiness());
	const { locations } = useLocation();
	return (
		<RowSection title={t("settings.locationsAndPlan")}>
			<LinkRow
				to="Locations"
				icon="storefront-outline"
				title={t("common.locations")}
				subtitle={t("settings.openLocations", { count: locations.length })}
			/>
			<LinkRow
				to="LocationPrices"
				icon="pricetags-outline"
				title={t("common.pricesPerLocation")}
				subtitle={t("settings.pricesHint")}
			/>
			<LinkRow to="Plan" icon="ribbon-outline" title={t("screens.plan")} subtitle={plan.name} />
		</RowSection>
	);
}
