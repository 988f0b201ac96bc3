/** Where a pre-order stands. */
import { phrase, translated } from "@awning/core/language/messages.js";
import { useToday } from "../../../hooks/account/useBusiness.js";
import { useSynced } from "../../../hooks/data/useRecords.js";
import { now } from "../../../src/stores/useSyncStore.js";
import { Pill } from "../../ui/index.js";

const LOOKS = translated({
	booked: { label: phrase("preOrders.status.booked"), tone: "info", icon: "calendar-outline" },
	due: { label: phrase("preOrders.status.due"), tone: "accent", icon: "time-outline" },
	overdue: { label: phrase("preOrders.status.overdue"), tone: "error", icon: "alert-circle" },
	started: { label: phrase("preOrders.status.started"), tone: "success", icon: "checkmark-done" },
	cancelled: { label: phrase("preOrders.status.cancelled"), tone: "neutral", icon: "ban-outline" },
});

export default function StatusPill({ preOrder: { status, pickupAt, pickupDay } }) {
	const isOverdue = useSynced(() => pickupAt < now());
	const toCome = pickupDay === useToday() ? "due" : "booked";
	const whileOpen = isOverdue ? "overdue" : toCome;
	return <Pill {...LOOKS[status === "open" ? whileOpen : status]} />;
}
