/** An event's plan as the owner adjusts it, with saving it and sharing its shopping list. */
import { useCallback, useMemo, useState } from "react";
import {
	choicesOf,
	expectedProducts,
	planEvent,
	planProducts,
	planStock,
	planToSave,
} from "@awning/core/events/eventPlan.js";
import { descending } from "@awning/core/reports/ranking.js";
import { shoppingList, shoppingText } from "@awning/core/stock/shopping.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { inNameOrder } from "../../utils/format.js";
import { useAction } from "../forms/useAction.js";
import { useEstimate } from "./useEstimate.js";
import { useFormat } from "../data/useFormat.js";
import { useLeaveGuard } from "../forms/useLeaveGuard.js";
import { useRecord, useRecords } from "../data/useRecords.js";
import { useServices } from "../data/useServices.js";

/** Rows that each have a "product" or an "item", in the name order that other screens have sorted. */
function byNameOf(kind, rows, records) {
	const rowOf = new Map(rows.map((row) => [row[kind], row]));
	return inNameOrder(records.all(kind))
		.map((record) => rowOf.get(record))
		.filter(Boolean);
}

const bestSellersFirst = (a, b) => descending(a.estimate, b.estimate);
const isShort = ({ short }) => short !== "0";

/** `edits` are the unsaved choices, or null. The screen holds them, so they outlast a change of tab. */
export function useEventPlan(event, { edits, setEdits }) {
	const menu = useRecords("product", "recipe");
	const stock = useRecords("recipe", "item", "level");
	const format = useFormat();
	const { sharing } = useServices();
	const saved = useRecord("eventPlan", event.id);
	const choices = useMemo(() => edits ?? choicesOf(saved), [edits, saved]);
	const { estimate, history } = useEstimate(event, choices.matchWeekdays);

	const expected = useMemo(
		() => byNameOf("product", expectedProducts(menu, event, estimate), menu).sort(bestSellersFirst),
		[menu, event, estimate],
	);
	const products = useMemo(
		() => planProducts(event, expected, choices),
		[event, expected, choices],
	);
	const supplies = useMemo(() => {
		const { batches, materials } = planStock(stock, event, products);
		const named = byNameOf("item", materials, stock);
		const lacking = named.filter(isShort);
		const shortfalls = lacking.map(({ item, short }) => ({ itemId: item.id, qty: short }));
		return {
			// What goes into another batch is made before it.
			batches: batches.reverse(),
			materials: [...lacking, ...named.filter((row) => !isShort(row))],
			shopping: shoppingList(stock, shortfalls),
		};
	}, [stock, event, products]);

	/** A `qty` of "" gives the product back to the estimate. */
	const override = useCallback(
		(productId, qty) =>
			setEdits((before) => {
				const current = before ?? choicesOf(saved);
				const overrides = { ...current.overrides, [productId]: qty };
				if (qty === "") delete overrides[productId];
				return { ...current, overrides };
			}),
		[saved, setEdits],
	);
	const reestimate = useCallback(
		(changes) =>
			setEdits((before) => ({ ...(before ?? choicesOf(saved)), ...changes, fixed: null })),
		[saved, setEdits],
	);
	const [save, isSaving] = useAction(async () => {
		const plan = planEvent(stock, event, expected, choices);
		await send("event.savePlan", planToSave(event, plan, choices));
		setEdits(null);
		toast("Plan saved");
	});
	const [remove] = useAction(async () => {
		const message = "The event stays, and its plan goes back to the estimate.";
		if (
			!(await confirm({ title: "Delete the saved plan?", message, action: "Delete", danger: true }))
		)
			return;
		await send("event.deletePlan", { id: event.id });
	});
	const [share] = useAction(() => {
		const title = `Shopping for ${event.name}`;
		return sharing.shareText({ title, text: shoppingText(supplies.shopping, { title, format }) });
	});

	return {
		plan: { products, ...supplies },
		estimate,
		history,
		choices,
		isSaved: Boolean(saved) && !edits,
		reestimate,
		override,
		save,
		isSaving,
		remove,
		share,
	};
}

/** Holds a plan's unsaved choices, and asks before the screen is left with any. */
export function usePlanEdits() {
	const [edits, setEdits] = useState(null);
	useLeaveGuard(edits !== null);
	return { edits, setEdits };
}
