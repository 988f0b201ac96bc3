/** A row of the events list: what needs a look before an event, and what it made afterwards. */
import { isNegative } from "@awning/core/base/decimal.js";
import { doubleBookings, overlapsOf } from "@awning/core/events/events.js";
import { endsRepeat } from "@awning/core/events/repeats.js";
import { t } from "@awning/core/language/messages.js";
import { eventResult } from "@awning/core/reports/eventResult.js";
import { useEventTotals } from "../../hooks/events/useEventTotals.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import EventRow from "./EventRow.jsx";
import { Pill, Row, Text } from "../ui/index.js";

const WARNING = { tone: "warning", icon: "warning-outline" };

function Flags({ event }) {
	const records = useRecords("event", "eventPlan", "member", "location");
	const flags = [
		overlapsOf(records, event).length > 0 && { ...WARNING, label: t("events.list.overlaps") },
		doubleBookings(records, event).length > 0 && {
			...WARNING,
			label: t("events.list.bookedTwice"),
		},
		endsRepeat(records, event) && {
			tone: "neutral",
			icon: "repeat",
			label: t("events.list.lastRepeat"),
		},
		records.get("eventPlan", event.id) && {
			tone: "info",
			icon: "checkmark",
			label: t("events.list.planned"),
		},
	].filter(Boolean);
	if (flags.length === 0) return null;
	return (
		<Row wrap gap="xs">
			{flags.map((flag) => (
				<Pill key={flag.label} {...flag} />
			))}
		</Row>
	);
}

function Profit({ event }) {
	const records = useRecords("event");
	const totals = useEventTotals(event);
	const format = useFormat();
	if (!totals.records || totals.isLocked) return null;
	const { profit } = eventResult(records, event, totals.records).summary;
	return (
		<Text variant="label" tone={isNegative(profit) ? "error" : "accent"}>
			{t("events.list.profit", { amount: format.money(profit) })}
		</Text>
	);
}

export default function EventListRow({ event, isPast }) {
	return (
		<EventRow event={event}>{isPast ? <Profit event={event} /> : <Flags event={event} />}</EventRow>
	);
}
