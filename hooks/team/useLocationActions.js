/** Deactivating or reopening a location, and choosing the products that it offers. */
import { useCallback } from "react";
import { isOfferedAt } from "@awning/core/catalogue/products.js";
import teamService from "../../services/teamService.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send, syncNow } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { plural } from "../../utils/format.js";
import { showFailure, useAction } from "../forms/useAction.js";

const confirmDeactivation = ({ name }) =>
	confirm({
		title: `Deactivate ${name}?`,
		message:
			"Nobody can sell or move stock there until you reopen it, so transfer any stock that you need first. Its history is kept.",
		action: "Deactivate",
		danger: true,
	});

export function useLocationActions(location) {
	const [setActive, busy] = useAction(async (active) => {
		if (!active && !(await confirmDeactivation(location))) return;
		await teamService.saveLocation({ ...location, active });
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

	return { setActive, busy, offer, offerAll };
}
