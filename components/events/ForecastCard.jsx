/** What a plan goes by: the estimate or, where it differs, the suggestion. And the buffer on top. */
import { countDays } from "@awning/core/base/days.js";
import { roundUp, sum } from "@awning/core/base/decimal.js";
import { BASIS_DAYS } from "@awning/core/events/forecast.js";
import { hasRealTrade } from "@awning/core/events/outlook.js";
import { useToday } from "../../hooks/account/useBusiness.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { plural } from "../../utils/format.js";
import { ChoiceRow, ListRow, Notice, RowGroup, Spinner, Stack, Stepper } from "../ui/index.js";
import { describeBasis, describeReason } from "./wording.js";

const MOST_BUFFER = "500";

/** Says when the forecast lacks sales that it should go by. */
function MissingSales({ basis, history: { loading, error, retry } }) {
	if (loading) return <Spinner label="Fetching older sales" />;
	if (error) {
		const message = basis
			? `These figures go by the last ${BASIS_DAYS} days alone. Connect to count the earlier dates too.`
			: `This phone has no sales from the last ${BASIS_DAYS} days. Connect to estimate from earlier ones, or enter your own quantities.`;
		return (
			<Notice
				icon="cloud-offline-outline"
				title={error.details?.status ? error.message : "Older sales need a connection"}
				message={message}
				action={{ label: "Try again", onPress: retry }}
			/>
		);
	}
	if (basis && hasRealTrade(basis.totals)) return null;
	return (
		<Notice
			title={basis ? "Very few sales to estimate from" : "No sales to estimate from yet"}
			message="Enter how many of each product you expect to sell, and the rest is worked out."
		/>
	);
}

function ForecastChoice({ event, place, forecast, basisText, onPick }) {
	const format = useFormat();
	const { expected, reason, planBy } = forecast;
	const choice = (name, unitsOf) => ({
		trailing: format.number(sum(expected.map((row) => roundUp(unitsOf(row))))),
		selected: planBy === name,
		onPress: () => onPick(name),
	});
	return (
		<Stack role="radiogroup" aria-label="Products to plan for" gap="sm">
			<ChoiceRow
				title="Suggestion"
				subtitle={describeReason(reason, event, place)}
				{...choice("suggestion", (row) => row.suggestion.qty)}
			/>
			<ChoiceRow
				title="Estimate"
				subtitle={basisText}
				{...choice("estimate", (row) => row.estimate)}
			/>
		</Stack>
	);
}

export default function ForecastCard({ event, planner }) {
	const { forecast, history, choices, reestimate, pickForecast } = planner;
	const { bufferPercent } = choices;
	const { basis } = forecast.estimate;
	const place = useRecord("location", event.locationId).name;
	const today = useToday();
	const missing = <MissingSales basis={basis} history={history} />;
	if (!basis) return missing;
	const basisText = describeBasis(basis, place, today);
	return (
		<>
			{missing}
			{forecast.reason ? (
				<ForecastChoice
					event={event}
					place={place}
					forecast={forecast}
					basisText={basisText}
					onPick={pickForecast}
				/>
			) : null}
			<RowGroup>
				{forecast.reason ? null : (
					<ListRow
						title={`Estimate for ${plural(countDays(event.startDate, event.endDate), "day")}`}
						subtitle={basisText}
					/>
				)}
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
