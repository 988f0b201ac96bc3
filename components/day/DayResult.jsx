/** How a closed day went: its profit, and how the cash count came out. */
import { useNavigation } from "@react-navigation/native";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useReport } from "../../hooks/reports/useInsights.js";
import { dayReportOf } from "../../src/documents/dayReport.js";
import { dotted, formatDay } from "../../utils/format.js";
import ProfitLedger from "../figures/ProfitLedger.jsx";
import HistoryStatus from "../history/HistoryStatus.jsx";
import ShareSummary from "../reports/insights/ShareSummary.jsx";
import { Button, Card, ListRow, Notice, Row, RowGroup, Screen, Stack, Text } from "../ui/index.js";

function Profit({ summary, day }) {
	const profit = useFormat().money(summary.profit);
	return (
		<Card>
			<Stack accessible role="group" aria-label={t("day.result.profitLabel", { profit })} gap="xs">
				<Text variant="overline" tone="secondary">
					{t("day.result.profit")}
				</Text>
				<Text variant="hero" tone={summary.profit < 0 ? "error" : "success"} fit>
					{profit}
				</Text>
			</Stack>
			<Text variant="label" tone="secondary">
				{dotted([formatDay(day), t("common.orderCount", { count: summary.orders })])}
			</Text>
		</Card>
	);
}

/** `figures` and `caveat` are the day's cash-up's. */
export default function DayResult({ place: { locationId, day }, figures, caveat, onCloseAgain }) {
	const navigation = useNavigation();
	const format = useFormat();
	const scope = { locationId, from: day, to: day };
	const { history, totals, summary } = useReport(scope);
	const verdict = figures && dayReportOf(figures, format).verdict;
	const footer = (
		<Row wrap>
			{totals ? <ShareSummary grow scope={scope} totals={totals} /> : null}
			<Button grow label={t("common.done")} onPress={navigation.goBack} />
		</Row>
	);
	return (
		<Screen footer={footer}>
			{summary ? <Profit summary={summary} day={day} /> : <HistoryStatus history={history} />}
			<RowGroup>
				<ListRow
					icon={verdict?.icon ?? "calculator-outline"}
					tone={verdict?.tone ?? "neutral"}
					title={verdict?.label ?? t("day.result.notCounted")}
					subtitle={
						verdict
							? t("day.result.counted", { amount: format.money(figures.box.counted) })
							: undefined
					}
					onPress={() => navigation.navigate("CashUp")}
				/>
			</RowGroup>
			{summary ? <ProfitLedger summary={summary} /> : null}
			{caveat ? <Notice icon="cloud-offline-outline" message={caveat} /> : null}
			<Button
				variant="ghost"
				icon="refresh"
				label={t("day.result.closeAgain")}
				onPress={onCloseAgain}
			/>
		</Screen>
	);
}
