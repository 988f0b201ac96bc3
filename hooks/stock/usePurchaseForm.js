/** Recording a purchase. Its total and the new unit costs follow the typing. */
import { useFieldArray, useWatch } from "react-hook-form";
import { t } from "@awning/core/language/messages.js";
import { COMMANDS } from "@awning/core/sync/commands.js";
import { previewPurchase } from "@awning/core/stock/purchases.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useFormat } from "../data/useFormat.js";
import { useRecords } from "../data/useRecords.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";

const { schema } = COMMANDS["purchase.record"];

/** `like` is an earlier purchase to start from, or to replace if `isEdit`. `onSaved` gets the new id. */
export function usePurchaseForm({ locationId, like, isEdit, onSaved }) {
	const records = useRecords("item", "recipe", "level", "location");
	const format = useFormat();
	const isOffered = (item) => item && (isEdit || !item.archived);
	const first = {
		locationId,
		replaces: isEdit ? like.id : null,
		backdatedTo: null,
		supplier: like?.supplier ?? "",
		lines: (like?.lines ?? [])
			.filter(({ itemId }) => isOffered(records.get("item", itemId)))
			.map((line) => ({ ...line, total: format.typed(line.total) })),
	};
	async function save(purchase) {
		const id = await send("purchase.record", purchase);
		toast(t("supply.purchase.saved"));
		onSaved(id);
	}
	const form = useSchemaForm(schema, first, save, {
		onUnchanged: isEdit && (() => onSaved(like.id)),
	});
	const { control } = form;
	const { fields, append, remove } = useFieldArray({ control, name: "lines" });
	const { total, newCosts } = previewPurchase(records, useWatch({ control, name: "lines" }));
	const isEarlier = useWatch({ control, name: "backdatedTo" }) !== null;
	const fault = form.formState.errors.lines;

	return {
		...form,
		total,
		lines: fields.map(({ id, itemId }) => ({
			id,
			item: records.get("item", itemId),
			hasRecipe: Boolean(records.get("recipe", itemId)),
			// Today's stock and cost say nothing of an earlier purchase's average.
			newCost: isEdit || isEarlier ? undefined : newCosts[itemId],
		})),
		linesError: (fault?.root ?? fault)?.message,
		removeLine: remove,
		addLine(itemId) {
			if (fields.some((line) => line.itemId === itemId)) {
				toast(t("supply.purchase.alreadyListed"), { tone: "info" });
			} else append({ itemId, qty: "", total: "" }, { focusName: `lines.${fields.length}.qty` });
		},
	};
}
