/** What a plan's estimate rests on, and the two ways to lean on it. */
import { memo } from "react";
import { countDays } from "@awning/core/base/days.js";
import { BASIS_DAYS } from "@awning/core/events/forecast.js";
import { useToday } from "../../hooks/account/useBusiness.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { plural } from "../../utils/format.js";
import { ListRow, Notice, RowGroup, Stepper, SwitchRow } from "../ui/index.js";
import { describeBasis, describeMatching } from "./wording.js";

const MOST_BUFFER = "500";

function NoEstimate({ failure }) {
	if (!failure) {
		return (
			<Notice
				title="No sales to estimate from yet"
				message="Enter how many of each product you expect to sell, and the rest is worked out."
			/>
		);
	}
	const { error, retry } = failure;
	return (
		<Notice
			icon="cloud-offline-outline"
			title={error.details?.status ? error.message : "Older sales need a connection"}
			message={`This phone has no sales from the last ${BASIS_DAYS} days. Connect to estimate from earlier ones, or enter your own quantities.`}
			action={{ label: "Try again", onPress: retry }}
		/>
	);
}

/** `failure` has the `error` that kept older sales away, and a `retry`. */
function EstimateCard({ event, estimate, failure, matchWeekdays, bufferPercent, reestimate }) {
	const location = useRecord("location", event.locationId);
	const today = useToday();
	if (!estimate.basis) return <NoEstimate failure={failure} />;
	return (
		<>
			{failure ? <NoEstimate failure={failure} /> : null}
			<RowGroup>
				<ListRow
					title={`Estimate for ${plural(countDays(event.startDate, event.endDate), "day")}`}
					subtitle={describeBasis(estimate.basis, location.name, today)}
				/>
				<SwitchRow
					label="Match weekdays"
					hint={describeMatching(estimate)}
					value={matchWeekdays}
					onChange={(isOn) => reestimate({ matchWeekdays: isOn })}
				/>
				<ListRow
					title="Buffer"
					subtitle={`${bufferPercent}% extra`}
					trailing={
						<Stepper
							whole
							label="Buffer percent"
							step="5"
							max={MOST_BUFFER}
							value={bufferPercent}
							edited={bufferPercent !== "0"}
							onChange={(percent) => reestimate({ bufferPercent: percent || "0" })}
						/>
					}
				/>
			</RowGroup>
		</>
	);
}

export default memo(EstimateCard);
