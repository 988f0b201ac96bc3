/** What a plan goes by: the estimate or, where it differs, the suggestion. And the buffer on top. */
import { countDays } from "@awning/core/base/days.js";
import { roundUp, sum } from "@awning/core/base/decimal.js";
import { BASIS_DAYS } from "@awning/core/events/forecast.js";
import { hasRealTrade } from "@awning/core/events/outlook.js";
import { t } from "@awning/core/language/messages.js";
import { useToday } from "../../hooks/account/useBusiness.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { ChoiceRow, ListRow, Notice, RowGroup, Spinner, Stack, Stepper } from "../ui/index.js";
import { describeBasis, describeReason } from "./wording.js";

const MOST_BUFFER = "500";

/** Says when the forecast lacks sales that it should go by. */
function MissingSales({ basis, history: { loading, error, retry } }) {
	if (loading) return <Spinner label={t("eventPlan.forecast.fetching")} />;
	if (error) {
		const message = basis
			? t("eventPlan.forecast.onlyRecent", { days: BASIS_DAYS })
			: t("eventPlan.forecast.noneRecent", { days: BASIS_DAYS });
		return (
			<Notice
				icon="cloud-offline-outline"
				title={error.details?.status ? error.message : t("eventPlan.forecast.offline")}
				message={message}
				action={{ label: t("common.tryAgain"), onPress: retry }}
			/>
		);
	}
	if (basis && hasRealTrade(basis.totals)) return null;
	return (
		<Notice
			title={basis ? t("eventPlan.forecast.fewSales") : t("eventPlan.forecast.noSales")}
			message={t("eventPlan.forecast.enterOwn")}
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
		<Stack role="radiogroup" aria-label={t("eventPlan.forecast.choice")} gap="sm">
			<ChoiceRow
				title={t("eventPlan.forecast.suggestion")}
				subtitle={describeReason(reason, event, place)}
				{...choice("suggestion", (row) => row.suggestion.qty)}
			/>
			<ChoiceRow
				title={t("eventPlan.forecast.estimate")}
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
						title={t("eventPlan.forecast.estimateFor", {
							count: countDays(event.startDate, event.endDate),
						})}
						subtitle={basisText}
					/>
				)}
				<ListRow
					title={t("eventPlan.buffer.title")}
					subtitle={t("eventPlan.buffer.extra", { percent: bufferPercent })}
					trailing={
						<Stepper
							whole
							label={t("eventPlan.buffer.percent")}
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
