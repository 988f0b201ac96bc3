/** A quantity of an item, typed in any of its units or packs. Its value is in the item's own unit. */
import { useState } from "react";
import { inOwnUnit, typedInItemUnit } from "@awning/core/stock/itemForm.js";
import MeasureField from "./MeasureField.jsx";

/**
 * Takes `MeasureField`'s props too. Text that isn't a number is handed on, for a schema to refuse.
 * `askCupWeight(then)` asks what a cup weighs, and calls `then` with the item that knows.
 */
export default function QuantityField({ item, value, onChange, askCupWeight, ...field }) {
	const [entry, setEntry] = useState(null);
	const qty = String(value ?? "");
	// The typed text is dropped once the form sets another value or item.
	const isCurrent = entry?.qty === qty && entry.itemId === item?.id;
	const shown = isCurrent ? entry.typed : inOwnUnit(qty);

	function change(typed, measured = item) {
		const next = typedInItemUnit(measured, typed);
		setEntry({ typed, qty: next, itemId: item?.id });
		onChange(next);
	}

	const weighCup = (measure) => askCupWeight((weighed) => change({ ...shown, measure }, weighed));

	return (
		<MeasureField
			{...field}
			item={item}
			value={shown}
			onUnknownCup={askCupWeight && weighCup}
			onChange={change}
		/>
	);
}
