/** Home: whether today is paying, what is running low, and what comes next. */
import { t } from "@awning/core/language/messages.js";
import { useDashboard } from "../../../hooks/reports/useDashboard.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { heldWords } from "../../../utils/heldWords.js";
import DayButtons from "../../day/DayButtons.jsx";
import FirstSteps from "../../reports/dashboard/FirstSteps.jsx";
import LowStockRow from "../../reports/dashboard/LowStockRow.jsx";
import ProfitNotes from "../../reports/dashboard/ProfitNotes.jsx";
import TodayCard from "../../reports/dashboard/TodayCard.jsx";
import UpcomingEvents from "../../reports/dashboard/UpcomingEvents.jsx";
import ClosedNotice from "../../notices/ClosedNotice.jsx";
import EventListRow from "../../events/EventListRow.jsx";
import StepsChart from "../../figures/StepsChart.jsx";
import {
	Card,
	Columns,
	EmptyState,
	FigureStrip,
	Notice,
	RowGroup,
	Screen,
	SectionLabel,
	Stack,
} from "../../ui/index.js";

export default function DashboardScreen({ navigation }) {
	const {
		hasToday,
		summary,
		week,
		trend,
		goal,
		uses,
		low,
		events,
		lastEvent,
		steps,
		held,
		canAddCosts,
	} = useDashboard();
	const format = useFormat();
	const addCosts = { label: t("home.uncosted.add"), onPress: () => navigation.navigate("Menu") };
	const seeInsights = {
		label: t("home.week.insights"),
		onPress: () => navigation.navigate("Insights"),
	};
	const profitTone = { 1: "success", "-1": "error" }[Math.sign(summary.profit)];
	if (!hasToday) {
		return (
			<Screen>
				<EmptyState
					icon="cloud-download-outline"
					title={t("home.loading.title")}
					message={t("home.loading.message")}
					action={{ label: t("home.loading.sell"), onPress: () => navigation.navigate("Sell") }}
				/>
			</Screen>
		);
	}
	return (
		<Screen spread>
			<ClosedNotice />
			{held.length > 0 ? (
				<Notice
					tone="warning"
					title={t("home.held.title", { held: heldWords(held), count: held.length })}
					message={t("home.held.message")}
					action={{ label: t("home.held.review"), onPress: () => navigation.navigate("HeldSales") }}
				/>
			) : null}
			{steps && !steps.sale ? <FirstSteps steps={steps} /> : null}
			<Columns>
				<>
					{!steps || steps.menu ? <DayButtons hasSold={summary.orders > 0} /> : null}
					<Stack gap="sm">
						<TodayCard summary={summary} trend={trend} goal={goal} />
						<FigureStrip
							figures={[
								{
									label: t("ui.ledger.stockUsed"),
									value: format.money(summary.cogs),
									hint: t("home.estimatedCogs"),
								},
								{ label: t("common.expenses"), value: format.money(summary.expenses) },
								{
									label: t("reports.figure.estimatedProfit"),
									value: format.money(summary.profit),
									tone: profitTone,
									hint:
										summary.fees > 0
											? t("home.profit.afterFees", { amount: format.money(summary.fees) })
											: undefined,
								},
							]}
						/>
						<ProfitNotes summary={summary} />
					</Stack>
					{uses.stock ? <LowStockRow low={low} /> : null}
					{summary.uncostedPercent > 0 ? (
						<Notice
							title={t("home.uncosted.title", { percent: format.percent(summary.uncostedPercent) })}
							message={canAddCosts ? t("home.uncosted.products") : t("home.uncosted.otherAmount")}
							action={canAddCosts ? addCosts : undefined}
						/>
					) : null}
				</>
				<>
					{steps?.sale ? <FirstSteps steps={steps} /> : null}
					{lastEvent ? (
						<Stack>
							<SectionLabel>{t("home.events.last")}</SectionLabel>
							<RowGroup>
								<EventListRow event={lastEvent} isPast />
							</RowGroup>
						</Stack>
					) : null}
					{uses.events ? <UpcomingEvents events={events} /> : null}
					{week.some((step) => step.summary.sales !== "0") ? (
						<Stack>
							<SectionLabel action={seeInsights}>{t("home.week.title")}</SectionLabel>
							<Card padding="md">
								<StepsChart label={t("home.week.chart")} steps={week} figure="sales" />
							</Card>
						</Stack>
					) : null}
				</>
			</Columns>
		</Screen>
	);
}
