/** The form that adds or edits an item. */
import { useRef, useState } from "react";
import {
	itemEdit,
	itemFormSchema,
	itemFormValues,
	itemPayload,
	quantitiesAfterUnitChange,
} from "@awning/core/stock/itemForm.js";
import { newId } from "../../services/device/ids.js";
import { send } from "../../src/stores/useSyncStore.js";
import { useFormat } from "../data/useFormat.js";
import { useLocation } from "../account/useLocation.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";

/** `known` is a stored item, or the start of a new one. `onSaved` gets what was saved. */
export function useItemForm(known, onSaved) {
	const format = useFormat();
	const { location } = useLocation();
	const [stored] = useState(known.id ? known : null);
	const [first] = useState(() => {
		const values = itemFormValues({ id: newId(), ...known });
		return { ...values, price: values.price && format.typed(values.price) };
	});
	const form = useSchemaForm(itemFormSchema, first, async (values, opened) => {
		const payload = stored
			? itemEdit(values, { first, opened, stored })
			: itemPayload(values, { first, locationId: location.id });
		await send("item.save", payload);
		onSaved(payload);
	});
	const lastUnit = useRef(first.unit);
	function onUnit(unit) {
		const quantities = quantitiesAfterUnitChange(form.getValues(), lastUnit.current);
		for (const [name, value] of Object.entries(quantities)) form.setValue(name, value);
		lastUnit.current = unit;
	}
	return { ...form, onUnit };
}
