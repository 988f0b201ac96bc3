/** The product editor's form, and the locations that it can set prices and availability for. */
import { useState } from "react";
import {
	productFormSchema,
	productFormValues,
	REGULAR,
} from "@awning/core/catalogue/productForm.js";
import { productCommands } from "@awning/core/catalogue/productFormCommands.js";
import { t } from "@awning/core/language/messages.js";
import { newId } from "../../services/device/ids.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useFormat } from "../data/useFormat.js";
import { useLeaveGuard } from "../forms/useLeaveGuard.js";
import { useLocation } from "../account/useLocation.js";
import { useRecords } from "../data/useRecords.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";

/** Edits `productId`, or starts a product in `category`, or one that sells the item `itemId`. */
export function useProductForm({ productId, itemId = null, category = "" }) {
	const records = useRecords("product", "productPhoto", "recipe", "item");
	const format = useFormat();
	// Fixed as the form opens, so that its price rows don't shift if another phone adds a location.
	const [locations] = useState(useLocation().locations);
	const product = records.get("product", productId);
	const [stored] = useState(product);
	const [first] = useState(() => {
		const name = records.get("item", itemId)?.name ?? "";
		return productFormValues(records, product ?? { id: newId(), name, category, itemId }, {
			locationIds: locations.map(({ id }) => id),
			spell: format.typed,
		});
	});

	const form = useSchemaForm(productFormSchema, first, save);
	const leave = useLeaveGuard(form.dirty);

	async function save(values, opened) {
		for (const command of productCommands(values, { records, opened, stored }))
			await send(...command);
		leave();
		toast(t("common.saved", { name: values.name }));
	}

	function startVariants(isOn) {
		if (!isOn || form.getValues("variants").length > 0) return;
		form.setValue("variants", [{ id: newId(), ...REGULAR }]);
	}

	return { form, product, locations, startVariants };
}
