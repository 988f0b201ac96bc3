/** An event's plan as the owner adjusts it, and saving it. */
import { useCallback, useMemo, useState } from "react";
import {
	choicesOf,
	forecastEvent,
	isForOtherDates,
	planEvent,
	planProducts,
	planStock,
	planToSave,
	stockToSell,
} from "@awning/core/events/eventPlan.js";
import { t } from "@awning/core/language/messages.js";
import { descending } from "@awning/core/reports/ranking.js";
import { shoppingList } from "@awning/core/stock/shopping.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { inNameOrder } from "../../utils/format.js";
import { useAction } from "../forms/useAction.js";
import { useToday } from "../account/useBusiness.js";
import { useLeaveGuard } from "../forms/useLeaveGuard.js";
import { useRecord, useRecords } from "../data/useRecords.js";
import { useSalesHistory } from "./useSalesHistory.js";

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
	const menu = useRecords("product", "recipe", "item", "event", "preOrder");
	const stock = useRecords("recipe", "item", "level");
	const today = useToday();
	const saved = useRecord("eventPlan", event.id);
	const choices = useMemo(() => edits ?? choicesOf(saved), [edits, saved]);
	const history = useSalesHistory(event);

	const forecast = useMemo(() => {
		const found = forecastEvent(menu, event, history.records ?? [], today);
		return { ...found, expected: byNameOf("product", found.expected, menu).sort(bestSellersFirst) };
	}, [menu, event, history.records, today]);
	const products = useMemo(() => planProducts(forecast, choices), [forecast, choices]);
	const supplies = useMemo(() => {
		const { batches, materials } = planStock(stock, event, stockToSell(products, forecast));
		const named = byNameOf("item", materials, stock);
		const lacking = named.filter(isShort);
		const shortfalls = lacking.map(({ item, short }) => ({ itemId: item.id, qty: short }));
		return {
			// What goes into another batch is made before it.
			batches: batches.reverse(),
			materials: [...lacking, ...named.filter((row) => !isShort(row))],
			shopping: shoppingList(stock, shortfalls),
		};
	}, [stock, event, products, forecast]);

	/** A `qty` of "" gives the product back to the forecast. */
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
		const plan = planEvent(stock, event, forecast, choices);
		await send("event.savePlan", planToSave(event, plan, choices));
		setEdits(null);
		toast(t("eventPlan.saved.toast"));
	});
	const [remove] = useAction(async () => {
		const message = t("eventPlan.saved.deleteHint");
		if (
			!(await confirm({
				title: t("eventPlan.saved.deleteQuestion"),
				message,
				action: t("common.delete"),
				danger: true,
			}))
		)
			return;
		await send("event.deletePlan", { id: event.id });
	});
	const [pickForecast] = useAction(async (planBy) => {
		await send("event.planBy", { id: event.id, planBy });
		if (choices.fixed) reestimate();
	});

	return {
		plan: { products, preOrdered: forecast.preOrdered.dishes, ...supplies },
		forecast,
		history,
		choices,
		isSaved: Boolean(saved) && !edits,
		isForOtherDates: Boolean(choices.fixed) && isForOtherDates(saved, event),
		reestimate,
		override,
		save,
		isSaving,
		remove,
		pickForecast,
	};
}

/** Holds a plan's unsaved choices, and asks before the screen is left with any. */
export function usePlanEdits() {
	const [edits, setEdits] = useState(null);
	useLeaveGuard(edits !== null);
	return { edits, setEdits };
}
