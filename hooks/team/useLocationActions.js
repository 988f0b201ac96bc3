/** Deactivating or reopening a location, and choosing what it offers and whether it has a queue. */
import { useCallback } from "react";
import { isOfferedAt } from "@awning/core/catalogue/products.js";
import { bookingsAt } from "@awning/core/events/events.js";
import { t } from "@awning/core/language/messages.js";
import teamService from "../../services/teamService.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send, syncNow } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { formatDay } from "../../utils/format.js";
import { useToday } from "../account/useBusiness.js";
import { useLocation } from "../account/useLocation.js";
import { useRecords } from "../data/useRecords.js";
import { showFailure, useAction } from "../forms/useAction.js";

function confirmDeactivation({ name }, { events, staff }) {
	const [next] = events;
	const warnings = [
		next &&
			t("team.location.hasEvents", {
				count: events.length,
				event: next.name,
				day: formatDay(next.startDate),
			}),
		staff.length > 0 &&
			t("team.location.hasStaff", { names: staff.map((member) => member.name).join(", ") }),
		t("team.location.deactivateWarning"),
	];
	return confirm({
		title: t("team.location.deactivateQuestion", { name }),
		message: warnings.filter(Boolean).join("\n\n"),
		action: t("team.location.deactivate"),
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
		toast(
			t(active ? "team.location.reopened" : "team.location.deactivated", { name: location.name }),
		);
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
		const count = changing.length;
		toast(t(offered ? "team.location.switchedOn" : "team.location.switchedOff", { count }), {
			undo: () => offer(changing, !offered),
		});
	}

	const skipQueue = (skipsQueue) =>
		send("location.skipQueue", { locationId: location.id, skipsQueue }).catch(showFailure);

	return { setActive, busy, offer, offerAll, skipQueue };
}
