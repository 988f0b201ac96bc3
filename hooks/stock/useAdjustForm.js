/** The form that adds stock of an item here, or takes some out. */
import { z } from "zod";
import { negate } from "@awning/core/base/decimal.js";
import { fault } from "@awning/core/base/faults.js";
import * as field from "@awning/core/base/fields.js";
import { t } from "@awning/core/language/messages.js";
import { ADJUST_REASONS } from "@awning/core/stock/stock.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { showFailure } from "../forms/useAction.js";
import { useFormat } from "../data/useFormat.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";

// A phone's decimal keypad has no minus, so the form takes a size and the sheet gives the direction.
const schema = z.object({
	qty: field.positiveQuantity,
	reason: field.oneOf(ADJUST_REASONS, fault("stock.adjust.chooseReason")),
	note: field.note,
});

export function useAdjustForm({ item, locationId, adds, edited }, onSaved) {
	const format = useFormat();
	const directed = (qty) => (adds ? qty : negate(qty));
	const first = edited
		? { qty: directed(edited.qtyDelta), reason: edited.reason, note: edited.note }
		: { qty: "", reason: adds ? "received" : null, note: "" };
	async function save({ qty, ...why }) {
		const adjustment = { locationId, itemId: item.id, qtyDelta: directed(qty), ...why };
		const id = await send("stock.adjust", { ...adjustment, replaces: edited?.entry.id });
		const undo = () => send("stock.undoAdjust", { id }).catch(showFailure);
		const moved = format.qty(qty, item.unit);
		if (edited) toast(t("stock.adjust.changed"));
		else toast(t(adds ? "stock.adjust.added" : "stock.adjust.tookOut", { qty: moved }), { undo });
		onSaved();
	}
	const form = useSchemaForm(schema, first, save, { onUnchanged: edited && onSaved });
	const reasons = Object.entries(ADJUST_REASONS)
		.filter(([, reason]) => (adds ? reason.adds : reason.removes))
		.map(([value, { name }]) => ({ value, label: name }));
	return { ...form, reasons };
}
