/** Where a pre-order stands. */
import { useToday } from "../../../hooks/account/useBusiness.js";
import { useSynced } from "../../../hooks/data/useRecords.js";
import { now } from "../../../src/stores/useSyncStore.js";
import { Pill } from "../../ui/index.js";

const LOOKS = {
	booked: { label: "Booked", tone: "info", icon: "calendar-outline" },
	due: { label: "Due today", tone: "accent", icon: "time-outline" },
	overdue: { label: "Overdue", tone: "error", icon: "alert-circle" },
	started: { label: "Started", tone: "success", icon: "checkmark-done" },
	cancelled: { label: "Cancelled", tone: "neutral", icon: "ban-outline" },
};

export default function StatusPill({ preOrder: { status, pickupAt, pickupDay } }) {
	const isOverdue = useSynced(() => pickupAt < now());
	const toCome = pickupDay === useToday() ? "due" : "booked";
	const whileOpen = isOverdue ? "overdue" : toCome;
	return <Pill {...LOOKS[status === "open" ? whileOpen : status]} />;
}
