/** Opens today: the float, and what was made or brought. */
import { useState } from "react";
import { eventOn } from "@awning/core/events/events.js";
import { t } from "@awning/core/language/messages.js";
import { useFeature, useToday } from "../../../hooks/account/useBusiness.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useRecords } from "../../../hooks/data/useRecords.js";
import { useOpenDay, usePlannedForDay } from "../../../hooks/day/useOpenDay.js";
import { formatDay } from "../../../utils/format.js";
import GoodsPage from "../../day/GoodsPage.jsx";
import GuidePage from "../../day/GuidePage.jsx";
import OpeningLine from "../../day/OpeningLine.jsx";
import MoneyField from "../../fields/MoneyField.jsx";
import { ENTRY_LOOKS } from "../../sales/cashUp/entryLooks.js";
import { FormField, Text } from "../../ui/index.js";

function floatHint(earlier, day) {
	if (!earlier) return undefined;
	return earlier.day === day
		? t("day.open.floatSet")
		: t("day.open.floatWas", { day: formatDay(earlier.day) });
}

function StockNotes({ rows }) {
	const { locations } = useLocation();
	const deducts = useFeature("productionDeducts").allowed;
	const notes = [
		!deducts && rows.some(({ isMade }) => isMade) && t("day.open.notDeducted"),
		locations.length > 1 && t("day.open.useTransfer"),
	].filter(Boolean);
	return notes.length > 0 ? (
		<Text variant="caption" tone="muted">
			{notes.join(" ")}
		</Text>
	) : null;
}

function OpenGuide({ place, event, planned }) {
	const { guide, rows, earlierFloat } = useOpenDay(place, planned);
	const page = { guide, finish: t("screens.openDay") };
	if (guide.page === "float") {
		return (
			<GuidePage {...page} title={t("day.open.floatTitle")} about={ENTRY_LOOKS.float.about}>
				<FormField
					control={guide.form.control}
					name="float"
					label={t("day.open.float")}
					as={MoneyField}
					hint={floatHint(earlierFloat, place.day)}
				/>
			</GuidePage>
		);
	}
	const about = rows.some((row) => row.planned !== "0")
		? t("day.open.fromPlan", { event: event.name })
		: t("day.open.goodsAbout");
	return (
		<GoodsPage
			{...page}
			title={t("day.open.goodsTitle")}
			about={about}
			rows={rows}
			Line={OpeningLine}
		>
			<StockNotes rows={rows} />
		</GoodsPage>
	);
}

function PlannedGuide({ place, event }) {
	return <OpenGuide place={place} event={event} planned={usePlannedForDay(event, place.day)} />;
}

function Opening({ locationId }) {
	const events = useRecords("event");
	const [day] = useState(useToday());
	const [event] = useState(() => eventOn(events, locationId, day));
	const Guide = event ? PlannedGuide : OpenGuide;
	return <Guide place={{ locationId, day }} event={event} />;
}

export default function OpenDayScreen() {
	const { id } = useLocation().location;
	return <Opening key={id} locationId={id} />;
}
