/** Home: whether today is paying, what is running low, and what comes next. */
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
	const link = (label, route) => ({ label, onPress: () => navigation.navigate(route) });
	const profitTone = { 1: "success", "-1": "error" }[Math.sign(summary.profit)];
	if (!hasToday) {
		return (
			<Screen>
				<EmptyState
					icon="cloud-download-outline"
					title="Today's figures are on their way"
					message="This phone has your menu, so you can sell while the rest arrives."
					action={link("Start selling", "Sell")}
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
					title={`${heldWords(held)} ${held.length > 1 ? "are" : "is"} waiting for you`}
					message="None of it counts in your figures until you accept it."
					action={link("Review held work", "HeldSales")}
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
								{ label: "Stock used", value: format.money(summary.cogs), hint: "Est. COGS" },
								{ label: "Expenses", value: format.money(summary.expenses) },
								{
									label: "Est. profit",
									value: format.money(summary.profit),
									tone: profitTone,
									hint:
										summary.fees > 0 ? `After ${format.money(summary.fees)} in fees` : undefined,
								},
							]}
						/>
						<ProfitNotes summary={summary} />
					</Stack>
					{uses.stock ? <LowStockRow low={low} /> : null}
					{summary.uncostedPercent > 0 ? (
						<Notice
							title={`${format.percent(summary.uncostedPercent)} of today's sales have no cost yet`}
							message={
								canAddCosts
									? "Profit looks higher than it is. Once those products have a cost, their next sales count it."
									: "Profit looks higher than it is, as what is rung up with Other amount has no cost."
							}
							action={canAddCosts ? link("Add their costs", "Menu") : undefined}
						/>
					) : null}
				</>
				<>
					{steps?.sale ? <FirstSteps steps={steps} /> : null}
					{lastEvent ? (
						<Stack>
							<SectionLabel>Last event</SectionLabel>
							<RowGroup>
								<EventListRow event={lastEvent} isPast />
							</RowGroup>
						</Stack>
					) : null}
					{uses.events ? <UpcomingEvents events={events} /> : null}
					{week.some((step) => step.summary.sales !== "0") ? (
						<Stack>
							<SectionLabel action={link("See insights", "Insights")}>Last 7 days</SectionLabel>
							<Card padding="md">
								<StepsChart label="Sales in the last 7 days" steps={week} figure="sales" />
							</Card>
						</Stack>
					) : null}
				</>
			</Columns>
		</Screen>
	);
}
