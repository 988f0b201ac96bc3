/** Adding, editing or deleting an expense. */
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { t } from "@awning/core/language/messages.js";
import { COMMANDS } from "@awning/core/sync/commands.js";
import { eventOn } from "@awning/core/events/events.js";
import { asEdit, deletedMeanwhile } from "@awning/core/records/edits.js";
import { newId } from "../../services/device/ids.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { formatDay } from "../../utils/format.js";
import { useAction } from "../forms/useAction.js";
import { useAfterPhoto } from "../forms/useAfterPhoto.js";
import { useToday } from "../account/useBusiness.js";
import { useFormat } from "../data/useFormat.js";
import { useRecord, useRecords } from "../data/useRecords.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";

const { schema } = COMMANDS["expense.save"];
const BLANK = { amount: "", category: null, note: "", supplier: "", receiptPhotoId: null };

/** Without an `expense`, it adds one at `locationId`. */
export function useExpenseForm({ expense, locationId, onDone }) {
	const events = useRecords("event");
	const format = useFormat();
	const today = useToday();
	const [first] = useState(() =>
		expense
			? { ...expense, amount: format.typed(expense.amount) }
			: { ...BLANK, id: newId(), locationId, day: today },
	);
	// An older expense is never on the phone, so only the server can say that it was deleted.
	const isOnPhone = Boolean(useRecord("expense", first.id));
	const [wasOnPhone] = useState(isOnPhone);
	const form = useSchemaForm(schema, first, async (details, opened) => {
		if (wasOnPhone && !isOnPhone) throw deletedMeanwhile("expense", first.id);
		const paidFor = eventOn(events, details.locationId, details.day)?.id;
		await send("expense.save", expense ? asEdit(first, opened, details) : { ...details, paidFor });
		toast(
			details.day === today
				? t("expenses.saved")
				: t("expenses.savedForDay", { day: formatDay(details.day) }),
		);
		onDone(details);
	});
	const [category, day, receiptPhotoId] = useWatch({
		control: form.control,
		name: ["category", "day", "receiptPhotoId"],
	});

	const [remove] = useAction(async () => {
		const agreed = await confirm({
			title: t("expenses.delete.question"),
			message: t(
				expense.receiptPhotoId ? "expenses.delete.effectWithReceipt" : "expenses.delete.effect",
				{ amount: format.money(expense.amount) },
			),
			action: t("expenses.delete.action"),
			danger: true,
		});
		if (!agreed) return;
		await send("expense.delete", { id: expense.id });
		toast(t("expenses.deleted"));
		onDone();
	});

	const saving = useAfterPhoto(form.submit, receiptPhotoId);
	const event = eventOn(events, first.locationId, day);
	return {
		...form,
		submit: saving.run,
		busy: form.busy || saving.isWaiting,
		onPhotoBusy: saving.onBusy,
		remove,
		category,
		event,
		hasReceipt: Boolean(receiptPhotoId),
	};
}
