/** A quantity of an item, typed in any of its units or packs. Its value is in the item's own unit. */
import { useState } from "react";
import { inOwnUnit, typedInItemUnit } from "@awning/core/stock/itemForm.js";
import MeasureField from "./MeasureField.jsx";

/** Takes `TextField`'s props too. Text that isn't a number is handed on, for a schema to refuse. */
export default function QuantityField({ item, value, onChange, ...field }) {
	const [entry, setEntry] = useState(null);
	const qty = String(value ?? "");
	// The typed text is dropped once the form sets another value or item.
	const isCurrent = entry?.qty === qty && entry.itemId === item?.id;

	function change(typed) {
		const next = typedInItemUnit(item, typed);
		setEntry({ typed, qty: next, itemId: item?.id });
		onChange(next);
	}

	return (
		<MeasureField
			{...field}
			item={item}
			value={isCurrent ? entry.typed : inOwnUnit(qty)}
			onChange={change}
		/>
	);
}
