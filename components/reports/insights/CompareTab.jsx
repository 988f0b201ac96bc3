/** Period against period, locations side by side, the best markets, and event against event. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { summariesByStall } from "@awning/core/reports/breakdowns.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { useCostedTotals } from "../../../hooks/events/useCostedTotals.js";
import HistoryStatus from "../../history/HistoryStatus.jsx";
import { Button, Columns, Text } from "../../ui/index.js";
import EventComparison from "./EventComparison.jsx";
import MarketRanking from "./MarketRanking.jsx";
import PeriodComparison from "./PeriodComparison.jsx";
import ProfitComparison from "./ProfitComparison.jsx";
import Section from "./Section.jsx";

function Locations({ scope: { from, to } }) {
	const navigation = useNavigation();
	const records = useRecords("location");
	const history = useCostedTotals({ from, to });
	if (!history.records) return <HistoryStatus history={history} />;
	const columns = summariesByStall(records, history.records).map(({ location, summary }) => ({
		id: location.id,
		title: location.name,
		summary,
	}));
	if (columns.length > 1)
		return <ProfitComparison label={t("reports.locations.table")} columns={columns} />;
	return (
		<>
			<Text tone="secondary">{t("reports.locations.onlyOne")}</Text>
			<Button
				compact
				variant="secondary"
				label={t("reports.locations.open")}
				onPress={() => navigation.navigate("Locations")}
			/>
		</>
	);
}

export default function CompareTab({ scope }) {
	return (
		<Columns>
			<Section
				feature="comparisons"
				title={t("reports.periods.title")}
				pitch={t("reports.periods.pitch")}
			>
				<PeriodComparison scope={scope} />
			</Section>
			<>
				<Section
					feature="crossStall"
					title={t("reports.locations.title")}
					pitch={t("reports.locations.pitch")}
				>
					<Locations scope={scope} />
				</Section>
				<Section
					feature="comparisons"
					title={t("reports.markets.title")}
					pitch={t("reports.markets.pitch")}
				>
					<MarketRanking />
				</Section>
				<Section
					feature="comparisons"
					title={t("reports.events.title")}
					pitch={t("reports.events.pitch")}
				>
					<EventComparison />
				</Section>
			</>
		</Columns>
	);
}
