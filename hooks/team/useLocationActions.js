/** Deactivating or reopening a location, and choosing what it offers and whether it has a queue. */
import { useCallback } from "react";
import { isOfferedAt } from "@awning/core/catalogue/products.js";
import { bookingsAt } from "@awning/core/events/events.js";
import teamService from "../../services/teamService.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send, syncNow } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { formatDay, plural } from "../../utils/format.js";
import { useToday } from "../account/useBusiness.js";
import { useLocation } from "../account/useLocation.js";
import { useRecords } from "../data/useRecords.js";
import { showFailure, useAction } from "../forms/useAction.js";

function confirmDeactivation({ name }, { events, staff }) {
	const [next] = events;
	const warnings = [
		next &&
			`It has ${plural(events.length, "event")} to come, starting with ${next.name} on ${formatDay(next.startDate)}.`,
		staff.length > 0 && `These staff work there: ${staff.map((member) => member.name).join(", ")}.`,
		"Nobody can sell or move stock there until you reopen it, so transfer any stock that you need first. Its history is kept.",
	];
	return confirm({
		title: `Deactivate ${name}?`,
		message: warnings.filter(Boolean).join("\n\n"),
		action: "Deactivate",
		danger: true,
	});
}

export function useLocationActions(location) {
	const records = useRecords("event", "member");
	const today = useToday();
	const phone = useLocation();
	const [setActive, busy] = useAction(async (active) => {
		const bookings = bookingsAt(records, location.id, today);
		if (!active && !(await confirmDeactivation(location, bookings))) return;
		await teamService.changeLocation(location, { active });
		if (!active && phone.location.id === location.id) {
			phone.choose(phone.locations.find(({ id }) => id !== location.id)?.id);
		}
		await syncNow();
		toast(`${location.name} is ${active ? "open again" : "deactivated"}`);
	});

	const offer = useCallback(
		(productIds, offered) =>
			send("location.offer", { locationId: location.id, productIds, offered }).catch(showFailure),
		[location.id],
	);

	function offerAll(products, offered) {
		const changing = products
			.filter((product) => isOfferedAt(product, location.id) !== offered)
			.map(({ id }) => id);
		offer(changing, offered);
		toast(`${plural(changing.length, "product")} switched ${offered ? "on" : "off"}`, {
			undo: () => offer(changing, !offered),
		});
	}

	const skipQueue = (skipsQueue) =>
		send("location.skipQueue", { locationId: location.id, skipsQueue }).catch(showFailure);

	return { setActive, busy, offer, offerAll, skipQueue };
}
