/** Choosing the products that a recipe is copied to, and what each takes in place of one ingredient. */
import { useState } from "react";
import {
	canStandIn,
	copyFor,
	likelySwap,
	previewCopy,
	recipesToCopy,
	takesCopy,
} from "@awning/core/catalogue/recipeCopy.js";
import { t } from "@awning/core/language/messages.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useRecords } from "../data/useRecords.js";
import { useAction } from "../forms/useAction.js";
import { useLeaveGuard } from "../forms/useLeaveGuard.js";
import { useMenu } from "./useMenu.js";

export function useRecipeCopy(product) {
	const records = useRecords("product", "recipe", "item");
	const menu = useMenu();
	const [swappedId, setSwappedId] = useState(null);
	// From each ticked product's id to that of the item it takes, or to null until there is one.
	const [choices, setChoices] = useState(new Map());
	const source = recipesToCopy(records, product);
	const swapped = source.items.find(({ id }) => id === swappedId);
	const isTarget = (other) => other && takesCopy(records, source, other);
	const shown = menu.rows.map((row) => row.product).filter(isTarget);
	const ticked = [...choices.keys()].map((id) => records.get("product", id)).filter(isTarget);
	const leave = useLeaveGuard(ticked.length > 0);

	const guesses = (targets, from) =>
		targets.map((target) => [
			target.id,
			(from && likelySwap(records, source, from, target)?.id) ?? null,
		]);
	const areTicked = (targets) => targets.every(({ id }) => choices.has(id));

	/** Null while the product still needs its ingredient chosen. */
	function copyOf(target) {
		const to = records.get("item", choices.get(target.id));
		const isReady = !swapped || (to && canStandIn(to, swapped));
		return isReady ? copyFor(source, target, { from: swapped, to }) : null;
	}

	const [save, busy] = useAction(async () => {
		const unready = ticked.find((target) => !copyOf(target));
		if (unready) {
			toast(t("recipes.copy.chooseSwap", { product: unready.name, item: swapped.name }), {
				tone: "error",
			});
			return;
		}
		await send("recipe.copy", { copies: ticked.map(copyOf) });
		leave();
		toast(t("recipes.copy.done", { count: ticked.length }));
	});

	return {
		records,
		menu,
		source,
		swapped,
		shown,
		choices,
		count: ticked.length,
		areTicked,
		save,
		busy,
		previewOf(target) {
			const copy = copyOf(target);
			return copy && previewCopy(records, target, copy);
		},
		swap(itemId) {
			if (itemId === swappedId) return;
			setSwappedId(itemId);
			setChoices(new Map(guesses(ticked, records.get("item", itemId))));
		},
		toggle(targets) {
			const fresh = targets.filter(({ id }) => !choices.has(id));
			const next = new Map([...choices, ...guesses(fresh, swapped)]);
			if (fresh.length === 0) for (const { id } of targets) next.delete(id);
			setChoices(next);
		},
		choose: (target, itemId) => setChoices(new Map(choices).set(target.id, itemId)),
	};
}
