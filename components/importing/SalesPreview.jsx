/** A sales file day by day, before and after, with the days that have sales from Awning's till marked. */
import { useMemo } from "react";
import { countUntotalled } from "@awning/core/importing/csv/sales.js";
import { FREE_HISTORY_DAYS } from "@awning/core/team/plans.js";
import { useFeature, useHistoryStart, useToday } from "../../hooks/account/useBusiness.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useWholeHistory } from "../../hooks/data/useHistory.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { useDayChanges } from "../../hooks/importing/useDayChanges.js";
import { formatDay, formatDays, plural } from "../../utils/format.js";
import ClosedNotice from "../notices/ClosedNotice.jsx";
import HistoryStatus from "../history/HistoryStatus.jsx";
import { FigureStrip, ListRow, Notice, Pill, Stack, Text } from "../ui/index.js";
import PreviewList from "./PreviewList.jsx";
import { counted } from "./wording.js";

function HiddenDaysNotice({ days }) {
	const shownFrom = useHistoryStart();
	const { planName, offer } = useFeature("fullHistory");
	const hidden = shownFrom ? days.filter(({ day }) => day < shownFrom).length : 0;
	if (hidden === 0) return null;
	return (
		<Notice
			icon="lock-closed-outline"
			title={`${plural(hidden, "older day is", "older days are")} kept but not shown`}
			message={`Free shows the last ${FREE_HISTORY_DAYS} days. The rest appear when you upgrade.`}
			action={{ label: `See ${planName}`, onPress: offer }}
		/>
	);
}

function DayRow({ day, qty, total, change, isRungUp }) {
	const format = useFormat();
	const today = useToday();
	const isSame = change?.before === change?.after;
	const trailing = change ? (
		<Stack gap="none" align="end">
			<Text variant="strong">{format.money(change.after)}</Text>
			<Text variant="caption" tone={isSame || change.before === "0" ? "muted" : "info"}>
				{isSame ? "No change" : `Was ${format.money(change.before)}`}
			</Text>
		</Stack>
	) : null;
	return (
		<ListRow
			title={formatDay(day, today)}
			subtitle={`${format.number(qty)} sold for ${format.money(total)} in this file`}
			trailing={trailing}
		>
			{isRungUp ? <Pill tone="warning" label="Has Awning sales" /> : null}
		</ListRow>
	);
}

export default function SalesPreview({ flow }) {
	const format = useFormat();
	const today = useToday();
	const { location, closedReason } = useLocation();
	const { rows, days, total, rowCount, created, leftOut } = flow.preview;
	const { changes, error, loading, retry } = useDayChanges(rows, location.id);
	const revised = [...(changes?.values() ?? [])].filter(({ before }) => before !== "0").length;
	const period = { from: days[days.length - 1]?.day ?? today, to: days[0]?.day ?? today };
	const tills = useWholeHistory("tillTotal", { locationId: location.id, ...period });
	const rungUp = useMemo(
		() => new Set(tills.records?.filter(({ figures }) => figures.orders).map(({ day }) => day)),
		[tills.records],
	);
	const overlap = days.filter(({ day }) => rungUp.has(day)).length;
	const untotalled = countUntotalled(flow.skipped);
	const effects = [
		created > 0 && `Adds ${counted(format, created, "product")} to your menu.`,
		leftOut > 0 && `${counted(format, leftOut, "row")} left out.`,
		revised > 0 &&
			`${plural(revised, "day was", "days were")} imported before. Each name in this file replaces its own figure, and the other names stay.`,
	].filter(Boolean);

	const renderDay = ({ item }) => (
		<DayRow {...item} change={changes?.get(item.day)} isRungUp={rungUp.has(item.day)} />
	);
	return (
		<PreviewList
			flow={flow}
			message={days.length > 0 && `${formatDays(period, today)}, at ${location.name}`}
			listName="Days"
			data={days}
			renderItem={renderDay}
			action={{
				label:
					rowCount === 0 && revised > 0
						? `Update ${counted(format, revised, "day")}`
						: `Import ${counted(format, rowCount, "row")}`,
				busy: flow.isSaving || loading,
				disabled: Boolean(closedReason) || !tills.records || !changes || rowCount + revised === 0,
			}}
		>
			<ClosedNotice />
			{error && !closedReason ? (
				<Notice
					tone="error"
					title="These days couldn't be checked"
					message={error.message}
					action={{ label: "Check again", onPress: retry }}
				/>
			) : null}
			<FigureStrip
				figures={[
					{ label: "Sales", value: format.money(total), tone: "accent" },
					{ label: days.length === 1 ? "Day" : "Days", value: format.number(days.length) },
				]}
			/>
			{effects.length > 0 ? <Text tone="secondary">{effects.join(" ")}</Text> : null}
			{untotalled > 0 ? (
				<Notice
					tone="warning"
					title={`No total on ${counted(format, untotalled, "row")}`}
					message="A row without one is skipped, unless you count it at today's price."
					action={{
						label: "Use menu prices",
						onPress: () => flow.answer({ totalsOptional: true }),
					}}
				/>
			) : null}
			<HistoryStatus history={tills} />
			{overlap > 0 ? (
				<Notice
					tone="warning"
					title={`${plural(overlap, "day already has", "days already have")} sales in Awning`}
					message="The file's sales are added on top. If they are the same sales, take those days out of the file first."
				/>
			) : null}
			<HiddenDaysNotice days={days} />
		</PreviewList>
	);
}
