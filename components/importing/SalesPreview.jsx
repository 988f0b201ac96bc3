/** A sales file day by day, before and after, with the days that have sales from Awning's till marked. */
import { useMemo } from "react";
import { t } from "@awning/core/language/messages.js";
import { FREE_HISTORY_DAYS } from "@awning/core/team/plans.js";
import { useFeature, useHistoryStart, useToday } from "../../hooks/account/useBusiness.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useWholeHistory } from "../../hooks/data/useHistory.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { useDayChanges } from "../../hooks/importing/useDayChanges.js";
import { formatDay, formatDays } from "../../utils/format.js";
import ClosedNotice from "../notices/ClosedNotice.jsx";
import HistoryStatus from "../history/HistoryStatus.jsx";
import { FigureStrip, ListRow, Notice, Pill, Stack, Text } from "../ui/index.js";
import PreviewList from "./PreviewList.jsx";

function HiddenDaysNotice({ days }) {
	const shownFrom = useHistoryStart();
	const { planName, offer } = useFeature("fullHistory");
	const hidden = shownFrom ? days.filter(({ day }) => day < shownFrom).length : 0;
	if (hidden === 0) return null;
	return (
		<Notice
			icon="lock-closed-outline"
			title={t("importing.sales.hiddenDays", { count: hidden })}
			message={t("importing.sales.hiddenDaysHint", { days: FREE_HISTORY_DAYS })}
			action={{ label: t("importing.seePlan", { plan: planName }), onPress: offer }}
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
				{isSame
					? t("importing.outcome.unchanged")
					: t("importing.preview.was", { figure: format.money(change.before) })}
			</Text>
		</Stack>
	) : null;
	return (
		<ListRow
			title={formatDay(day, today)}
			subtitle={t("importing.sales.soldInFile", {
				qty: format.number(qty),
				total: format.money(total),
			})}
			trailing={trailing}
		>
			{isRungUp ? <Pill tone="warning" label={t("importing.sales.rungUp")} /> : null}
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
	const { untotalled } = flow;
	const effects = [
		created > 0 && t("importing.sales.addsProducts", { count: created }),
		leftOut > 0 && t("importing.sales.leftOut", { count: leftOut }),
		revised > 0 && t("importing.sales.importedBefore", { count: revised }),
	].filter(Boolean);

	const renderDay = ({ item }) => (
		<DayRow {...item} change={changes?.get(item.day)} isRungUp={rungUp.has(item.day)} />
	);
	return (
		<PreviewList
			flow={flow}
			message={
				days.length > 0 &&
				t("importing.sales.period", { days: formatDays(period, today), location: location.name })
			}
			listName={t("importing.sales.days")}
			data={days}
			renderItem={renderDay}
			action={{
				label:
					rowCount === 0 && revised > 0
						? t("importing.sales.update", { count: revised })
						: t("importing.sales.import", { count: rowCount }),
				busy: flow.isSaving || loading,
				disabled: Boolean(closedReason) || !tills.records || !changes || rowCount + revised === 0,
			}}
		>
			<ClosedNotice />
			{error && !closedReason ? (
				<Notice
					tone="error"
					title={t("importing.sales.checkFailed")}
					message={error.message}
					action={{ label: t("importing.sales.checkAgain"), onPress: retry }}
				/>
			) : null}
			<FigureStrip
				figures={[
					{ label: t("common.sales"), value: format.money(total), tone: "accent" },
					{
						label: t(days.length === 1 ? "importing.sales.day" : "importing.sales.days"),
						value: format.number(days.length),
					},
				]}
			/>
			{effects.length > 0 ? <Text tone="secondary">{effects.join(" ")}</Text> : null}
			{untotalled > 0 ? (
				<Notice
					tone="warning"
					title={t("importing.sales.untotalled", { count: untotalled })}
					message={t("importing.sales.untotalledHint")}
					action={{
						label: t("importing.sales.useMenuPrices"),
						onPress: () => flow.answer({ totalsOptional: true }),
					}}
				/>
			) : null}
			<HistoryStatus history={tills} />
			{overlap > 0 ? (
				<Notice
					tone="warning"
					title={t("importing.sales.overlap", { count: overlap })}
					message={t("importing.sales.overlapHint")}
				/>
			) : null}
			<HiddenDaysNotice days={days} />
		</PreviewList>
	);
}
