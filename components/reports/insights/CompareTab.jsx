/** Period against period, locations side by side, the best markets, and event against event. */
import { useNavigation } from "@react-navigation/native";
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
	if (columns.length > 1) return <ProfitComparison label="Every location" columns={columns} />;
	return (
		<>
			<Text tone="secondary">With a second location, you can see which one pays better.</Text>
			<Button
				compact
				variant="secondary"
				label="Open locations"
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
				title="Period against period"
				pitch="See whether this week beat the last."
			>
				<PeriodComparison scope={scope} />
			</Section>
			<>
				<Section
					feature="crossStall"
					title="Locations side by side"
					pitch="Every location's sales, costs and profit in one table."
				>
					<Locations scope={scope} />
				</Section>
				<Section
					feature="comparisons"
					title="Best markets"
					pitch="See which market is worth its fee."
				>
					<MarketRanking />
				</Section>
				<Section
					feature="comparisons"
					title="Event against event"
					pitch="Put any two dates side by side."
				>
					<EventComparison />
				</Section>
			</>
		</Columns>
	);
}
