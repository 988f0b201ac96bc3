/** Closing a day at the current location. */
import { useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { closingLines, feeToAsk, leftoverRows } from "@awning/core/day/closing.js";
import { enteredGoods, stepsTaken } from "@awning/core/day/daySteps.js";
import { eventOn } from "@awning/core/events/events.js";
import { COMMANDS } from "@awning/core/sync/commands.js";
import { send } from "../../src/stores/useSyncStore.js";
import { byName } from "../../utils/format.js";
import { useFormat } from "../data/useFormat.js";
import { useRecords } from "../data/useRecords.js";
import { useEventTotals } from "../events/useEventTotals.js";
import { useGuide } from "./useGuide.js";

const schema = COMMANDS["day.close"].schema
	.pick({ fee: true, counted: true })
	.extend({ goods: enteredGoods });

const wasteFirst = (a, b) => (b.fate === "waste") - (a.fate === "waste") || byName(a.item, b.item);

/** `feeFromBox` is what the fee will take out of the cash box before it is counted. */
export function useCloseDay(place, onClosed) {
	const { locationId, day } = place;
	const records = useRecords("item", "recipe", "level", "event", "dayStep");
	const format = useFormat();
	const [seen] = useState(() => stepsTaken(records, "close", place).map(({ id }) => id));
	const [event] = useState(() => eventOn(records, locationId, day));
	const totals = useEventTotals(event ?? { locationId, startDate: day, endDate: day });
	const [owed] = useState(() =>
		event ? feeToAsk(records, event, totals.isLocked ? null : totals.records) : null,
	);
	const rows = useMemo(
		() => leftoverRows(records, locationId).sort(wasteFirst),
		[records, locationId],
	);

	const guide = useGuide({
		pages: [rows.length > 0 && "goods", owed !== null && "fee", "counted"].filter(Boolean),
		schema,
		defaultValues: {
			goods: {},
			fee: owed ? format.typed(owed) : "",
			isFeeFromBox: false,
			counted: "",
		},
		async onFinish({ goods, fee, isFeeFromBox, counted }) {
			const lines = goods ? closingLines(rows, goods) : [];
			await send("day.close", { ...place, seen, lines, fee, isFeeFromBox, counted });
			onClosed();
		},
	});
	const { fee, isFeeFromBox } = useWatch({ control: guide.form.control });
	const leavesBox = isFeeFromBox && !guide.skipped.includes("fee");
	const feeFromBox = (leavesBox && schema.shape.fee.safeParse(fee).data) || "0";
	return { guide, rows, event, owed, feeFromBox };
}
