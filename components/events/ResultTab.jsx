/** How an event went: its profit, each day against the goal, and its plan against its sales. */
import { useMemo, useState } from "react";
import { phaseOf } from "@awning/core/events/events.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { FREE_HISTORY_DAYS } from "@awning/core/team/plans.js";
import { eventResult, plannedAgainstSold } from "@awning/core/reports/eventResult.js";
import { useToday } from "../../hooks/account/useBusiness.js";
import { useEventTotals } from "../../hooks/events/useEventTotals.js";
import { useRecord, useRecords } from "../../hooks/data/useRecords.js";
import { formatDay } from "../../utils/format.js";
import HistoryStatus from "../history/HistoryStatus.jsx";
import LockedFeature from "../notices/LockedFeature.jsx";
import { EmptyState, List, Screen, SectionLabel, Segments, Stack } from "../ui/index.js";
import ClashNotices from "./ClashNotices.jsx";
import EventFacts from "./EventFacts.jsx";
import { DayRow, PlannedRow } from "./ResultRows.jsx";
import ResultSummary from "./ResultSummary.jsx";
import ShareStatement from "./ShareStatement.jsx";

const VIEWS = translated([
	{ value: "days", label: phrase("events.result.byDay") },
	{ value: "products", label: phrase("events.result.byProduct") },
]);

function Figures({ event, totals }) {
	const records = useRecords("event");
	const today = useToday();
	const saved = useRecord("eventPlan", event.id);
	const [view, setView] = useState("days");
	const result = useMemo(() => eventResult(records, event, totals), [records, event, totals]);
	const products = useMemo(
		() => (saved && view === "products" ? plannedAgainstSold(event, saved, totals) : null),
		[saved, view, event, totals],
	);
	const header = (
		<Stack gap="md">
			<EventFacts event={event} />
			<ClashNotices event={event} />
			<ResultSummary result={result} isRunning={phaseOf(event, today) === "running"} />
			<ShareStatement event={event} totals={totals} />
			{saved ? (
				<Segments
					label={t("events.result.views")}
					options={VIEWS}
					value={view}
					onChange={setView}
				/>
			) : (
				<SectionLabel>{t("events.result.byDay")}</SectionLabel>
			)}
		</Stack>
	);
	const offer = (
		<LockedFeature
			feature="savedPlans"
			title={t("events.result.byProduct")}
			message={t("events.result.pitch")}
		/>
	);
	return (
		<List
			grouped
			data={products ?? result.days}
			keyExtractor={(row) => row.productId ?? row.day}
			renderItem={({ item }) =>
				products ? <PlannedRow row={item} /> : <DayRow row={item} today={today} />
			}
			header={header}
			empty={<EmptyState icon="restaurant-outline" title={t("events.result.empty")} />}
			footer={saved ? null : offer}
		/>
	);
}

export default function ResultTab({ event, footer }) {
	const totals = useEventTotals(event);
	const today = useToday();
	if (phaseOf(event, today) === "upcoming") {
		return (
			<Screen>
				<EmptyState
					icon="hourglass-outline"
					title={t("events.result.starts", { day: formatDay(event.startDate, today) })}
					message={t("events.result.startsHint")}
				/>
			</Screen>
		);
	}
	if (totals.records && !totals.isLocked) {
		return (
			<Screen scroll={false} footer={footer}>
				<Figures event={event} totals={totals.records} />
			</Screen>
		);
	}
	return (
		<Screen footer={footer}>
			<EventFacts event={event} />
			{totals.isLocked ? (
				<LockedFeature
					feature="fullHistory"
					title={t("events.result.locked", { days: FREE_HISTORY_DAYS })}
					message={t("events.result.lockedHint")}
				/>
			) : (
				<HistoryStatus history={totals} />
			)}
		</Screen>
	);
}
