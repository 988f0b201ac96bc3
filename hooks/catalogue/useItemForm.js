/** The form that adds or edits an item. */
import { useState } from "react";
import { itemFormSchema, itemFormValues, itemPayload } from "@awning/core/stock/itemForm.js";
import { newId } from "../../services/device/ids.js";
import { send } from "../../src/stores/useSyncStore.js";
import { useFormat } from "../data/useFormat.js";
import { useLocation } from "../account/useLocation.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";

/** `known` is a stored item, or the start of a new one. `onSaved` gets what was saved. */
export function useItemForm(known, onSaved) {
	const format = useFormat();
	const { location } = useLocation();
	const [first] = useState(() => {
		const values = itemFormValues({ id: newId(), ...known });
		return { ...values, price: values.price && format.typed(values.price) };
	});
	return useSchemaForm(itemFormSchema, first, async (values) => {
		const payload = itemPayload(values, { first, locationId: location.id });
		await send("item.save", payload);
		onSaved(payload);
	});
}
