/** Recording a production run. The quantity made follows the batches, or is typed and can set them. */
import { useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { t } from "@awning/core/language/messages.js";
import { COMMANDS } from "@awning/core/sync/commands.js";
import { batchesFor, previewProduction, recipeForRun } from "@awning/core/stock/production.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { showFailure } from "../forms/useAction.js";
import { useFormat } from "../data/useFormat.js";
import { useRecords } from "../data/useRecords.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";

const { schema } = COMMANDS["production.record"];

/** `like` is an earlier run to start from, or to replace if `isEdit`. `onSaved` gets the new id. */
export function useProductionForm({ locationId, like, isEdit, onSaved }) {
	const records = useRecords("item", "recipe", "level", "recipeChange", "costChange");
	const format = useFormat();
	const isTypedOver = useRef(Boolean(isEdit) && like.qtyMade !== like.expectedQty);
	const old = isEdit ? like : null;
	const timingOf = (run) => ({
		at: run.backdatedTo ?? old?.at ?? Infinity,
		enteredAt: Infinity,
		old,
	});
	const previewOf = (run) => previewProduction(records, run, timingOf(run));
	const expectedOf = (run) => previewOf(run)?.expectedQty;
	const [first] = useState(() => {
		if (isEdit) {
			const { id, itemId, batches, qtyMade } = like;
			return { locationId, itemId, batches, qtyMade, backdatedTo: null, replaces: id };
		}
		const isInUse = records.get("item", like?.itemId)?.archived === false;
		const start = {
			locationId,
			itemId: isInUse ? like.itemId : null,
			batches: like?.batches ?? "1",
			backdatedTo: null,
		};
		return { ...start, qtyMade: expectedOf(start) ?? like?.qtyMade ?? "" };
	});

	async function save(run) {
		const id = await send("production.record", run);
		const { name, unit } = records.get("item", run.itemId);
		const undo = () => send("production.undo", { id }).catch(showFailure);
		if (isEdit) toast(t("supply.run.changed"));
		else if (run.qtyMade === "0") toast(t("supply.run.lost", { name }), { undo });
		else toast(t("supply.run.made", { qty: format.qty(run.qtyMade, unit), name }), { undo });
		onSaved(id);
	}
	const form = useSchemaForm(schema, first, save, {
		onUnchanged: isEdit && (() => onSaved(like.id)),
	});
	const { control, getValues, setValue, clearErrors } = form;
	const typed = useWatch({ control });
	const recipe = recipeForRun(records, typed.itemId, timingOf(typed));
	const preview = previewOf(typed);
	const fittingBatches =
		typed.qtyMade === preview?.expectedQty ? null : batchesFor(recipe, typed.qtyMade);

	function suggest(qty) {
		setValue("qtyMade", qty);
		clearErrors("qtyMade");
	}

	return {
		...form,
		item: records.get("item", typed.itemId),
		recipe,
		preview,
		fittingBatches,
		fitBatches() {
			isTypedOver.current = false;
			setValue("batches", fittingBatches, { shouldDirty: true, shouldValidate: true });
		},
		onItem() {
			isTypedOver.current = false;
			setValue("batches", "1", { shouldValidate: true });
			suggest(expectedOf(getValues()) ?? "");
		},
		onBatches() {
			const expected = expectedOf(getValues());
			if (expected && !isTypedOver.current) suggest(expected);
		},
		onQtyMade() {
			isTypedOver.current = true;
		},
	};
}
