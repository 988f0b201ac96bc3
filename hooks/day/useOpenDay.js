/** Opening a day at the current location. */
import { useMemo, useState } from "react";
import { enteredGoods, stepsTaken } from "@awning/core/day/daySteps.js";
import { lastFloat, openingLines, openingRows, plannedForDay } from "@awning/core/day/opening.js";
import { t } from "@awning/core/language/messages.js";
import { COMMANDS } from "@awning/core/sync/commands.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { byName } from "../../utils/format.js";
import { useFormat } from "../data/useFormat.js";
import { useRecords } from "../data/useRecords.js";
import { useSalesHistory } from "../events/useSalesHistory.js";
import { useGuide } from "./useGuide.js";

const schema = COMMANDS["day.open"].schema.pick({ float: true }).extend({ goods: enteredGoods });
const STOCK_KINDS = ["item", "recipe", "level", "stockTotal"];

const plannedFirst = (a, b) => (b.planned !== "0") - (a.planned !== "0") || byName(a.item, b.item);

/** By item, what an event's plan says to make or bring on a `day`. */
export function usePlannedForDay(event, day) {
	const records = useRecords(...STOCK_KINDS, "product", "event", "eventPlan", "preOrder");
	const totals = useSalesHistory(event).records;
	return useMemo(
		() => plannedForDay(records, event, totals ?? [], day),
		[records, event, totals, day],
	);
}

export function useOpenDay(place, planned) {
	const records = useRecords(...STOCK_KINDS, "cashEntry", "dayStep");
	const format = useFormat();
	const [seen] = useState(() => stepsTaken(records, "open", place).map(({ id }) => id));
	const isFirst = seen.length === 0;
	// Once the owner has said what was made, a shortfall against the plan is no longer proposed.
	const rows = useMemo(
		() => openingRows(records, place.locationId, isFirst ? planned : {}).sort(plannedFirst),
		[records, place.locationId, isFirst, planned],
	);
	const earlierFloat = lastFloat(records, place.locationId);
	const standsAlready = (float) =>
		earlierFloat?.day === place.day && earlierFloat.amount === schema.shape.float.parse(float);

	const guide = useGuide({
		pages: rows.length > 0 ? ["float", "goods"] : ["float"],
		schema,
		defaultValues: { float: earlierFloat ? format.typed(earlierFloat.amount) : "", goods: {} },
		async onFinish({ float, goods }, leave) {
			const lines = goods ? openingLines(rows, goods) : [];
			await send("day.open", { ...place, seen, lines, float: standsAlready(float) ? null : float });
			toast(t("day.open.done"));
			leave();
		},
	});
	return { guide, rows, earlierFloat };
}
