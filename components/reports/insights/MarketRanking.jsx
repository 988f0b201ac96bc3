/** The last year's markets, ranked by what a day or an hour at each earned. */
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { isRanked, marketFigures } from "@awning/core/reports/marketRanking.js";
import { largestFirst } from "@awning/core/reports/ranking.js";
import { useToday } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useWholeHistory } from "../../../hooks/data/useHistory.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { marketRoute } from "../../events/MarketRow.jsx";
import HistoryStatus from "../../history/HistoryStatus.jsx";
import { RankedBars, Segments, Text } from "../../ui/index.js";

const MEASURES = translated([
	{ value: "dailyProfit", label: phrase("reports.figure.dailyProfit") },
	{ value: "hourlyProfit", label: phrase("reports.figure.hourlyProfit") },
]);

export default function MarketRanking() {
	const navigation = useNavigation();
	const records = useRecords("event");
	const today = useToday();
	const format = useFormat();
	const [measure, setMeasure] = useState("dailyProfit");
	const starts = records
		.all("event")
		.flatMap((event) => (isRanked(event, today) ? event.startDate : []));
	const history = useWholeHistory("dayTotal", { from: starts.sort()[0] ?? today });
	const figures = useMemo(
		() => history.records && marketFigures(records, history.records, today),
		[records, history.records, today],
	);
	if (!figures) return <HistoryStatus history={history} />;
	if (figures.length === 0) {
		return <Text tone="secondary">{t("reports.markets.empty")}</Text>;
	}
	const known = figures.filter((row) => row[measure] !== null);
	const rows = largestFirst(known, measure).map((row) => ({
		id: row.id,
		label: row.name,
		value: row[measure],
		text: format.money(row[measure]),
		hint: t("reports.markets.daysWorked", { count: row.days }),
		tone: "success",
		onPress: () => navigation.navigate("Market", marketRoute(row)),
	}));
	return (
		<>
			<Segments
				label={t("reports.markets.rankBy")}
				options={MEASURES}
				value={measure}
				onChange={setMeasure}
			/>
			<RankedBars label={t("markets.title")} rows={rows} />
			{known.length < figures.length ? (
				<Text variant="caption" tone="secondary">
					{t("reports.markets.noHours")}
				</Text>
			) : null}
		</>
	);
}
