/** Opens today: the float, and what was made or brought. */
import { useState } from "react";
import { eventOn } from "@awning/core/events/events.js";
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
		? "This is already set for today."
		: `This was your float on ${formatDay(earlier.day)}.`;
}

function StockNotes({ rows }) {
	const { locations } = useLocation();
	const deducts = useFeature("productionDeducts").allowed;
	const notes = [
		!deducts &&
			rows.some(({ isMade }) => isMade) &&
			"On your plan, the materials of what you made aren't deducted.",
		locations.length > 1 && "For stock from another location, make a transfer instead.",
	].filter(Boolean);
	return notes.length > 0 ? (
		<Text variant="caption" tone="muted">
			{notes.join(" ")}
		</Text>
	) : null;
}

function OpenGuide({ place, event, planned }) {
	const { guide, rows, earlierFloat } = useOpenDay(place, planned);
	const page = { guide, finish: "Open the day" };
	if (guide.page === "float") {
		return (
			<GuidePage {...page} title="What is your float?" about={ENTRY_LOOKS.float.about}>
				<FormField
					control={guide.form.control}
					name="float"
					label="Float"
					as={MoneyField}
					hint={floatHint(earlierFloat, place.day)}
				/>
			</GuidePage>
		);
	}
	const about = rows.some((row) => row.planned !== "0")
		? `This is filled in from the plan for ${event.name}, and is added to your stock.`
		: "What you enter is added to your stock.";
	return (
		<GoodsPage
			{...page}
			title="What did you make or bring?"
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
