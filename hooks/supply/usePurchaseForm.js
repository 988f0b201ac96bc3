/** Recording a purchase. Its total and the new unit costs follow the typing. */
import { useFieldArray, useWatch } from "react-hook-form";
import { COMMANDS } from "@awning/core/commands/index.js";
import { previewPurchase } from "@awning/core/purchases.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useFormat } from "../useFormat.js";
import { useRecords } from "../useRecords.js";
import { useSchemaForm } from "../useSchemaForm.js";

const { schema } = COMMANDS["purchase.record"];

/** `like` is an earlier purchase to start from. `onSaved` gets the new one's id. */
export function usePurchaseForm({ locationId, like, onSaved }) {
	const [records, format] = [useRecords("item", "recipe", "level", "location"), useFormat()];
	const first = {
		locationId,
		supplier: like?.supplier ?? "",
		lines: (like?.lines ?? [])
			.filter(({ itemId }) => records.get("item", itemId)?.archived === false)
			.map((line) => ({ ...line, total: format.typed(line.total) })),
	};
	const form = useSchemaForm(schema, first, async (purchase) => {
		const id = await send("purchase.record", purchase);
		toast("Purchase saved");
		onSaved(id);
	});
	const { control } = form;
	const { fields, append, remove } = useFieldArray({ control, name: "lines" });
	const { total, newCosts } = previewPurchase(records, useWatch({ control, name: "lines" }));
	const fault = form.formState.errors.lines;

	return {
		...form,
		total,
		lines: fields.map(({ id, itemId }) => ({
			id,
			item: records.get("item", itemId),
			hasRecipe: Boolean(records.get("recipe", itemId)),
			newCost: newCosts[itemId],
		})),
		linesError: (fault?.root ?? fault)?.message,
		removeLine: remove,
		addLine(itemId) {
			if (fields.some((line) => line.itemId === itemId)) {
				toast("That is already in this purchase.", { tone: "info" });
			} else append({ itemId, qty: "", total: "" }, { focusName: `lines.${fields.length}.qty` });
		},
	};
}
