/** The business's locations and its plan. Prices per location wait for a second location. */
import { planOf } from "@awning/core/team/plans.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { RowSection } from "../../ui/index.js";
import LinkRow from "./LinkRow.jsx";

export default function PlanRows() {
	const plan = planOf(useBusiness());
	const { locations } = useLocation();
	return (
		<RowSection title="Locations and plan">
			<LinkRow
				to="Locations"
				icon="storefront-outline"
				title="Locations"
				subtitle={`${locations.length} open`}
			/>
			{locations.length > 1 ? (
				<LinkRow
					to="LocationPrices"
					icon="pricetags-outline"
					title="Prices per location"
					subtitle="What each location charges"
				/>
			) : null}
			<LinkRow to="Plan" icon="ribbon-outline" title="Plan" subtitle={plan.name} />
		</RowSection>
	);
}
