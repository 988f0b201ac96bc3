/** Records a float, a count or cash paid in or out, or corrects or removes one that has an `id`. */
import { useState } from "react";
import { z } from "zod";
import { t } from "@awning/core/language/messages.js";
import { CASH_ENTRY_KINDS } from "@awning/core/sales/cashUp.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { useToday } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { confirm } from "../../../src/stores/useDialogStore.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { formatDay } from "../../../utils/format.js";
import MoneyField from "../../fields/MoneyField.jsx";
import { Button, FormField, Row, Sheet, toast } from "../../ui/index.js";
import { ENTRY_LOOKS } from "./entryLooks.js";
import NotesAndCoins from "./NotesAndCoins.jsx";

/** A pay-out may have `expense`: its first `category`, or null for none, and the `Field` that sets it. */
export default function CashEntrySheet({ entry, expense, onClose }) {
	const format = useFormat();
	const today = useToday();
	const { id, kind, locationId, day, amount, note = "" } = entry;
	const { name, schema } = CASH_ENTRY_KINDS[kind];
	const { about, example = t("common.optional") } = ENTRY_LOOKS[kind];
	const [pieces, setPieces] = useState(null);

	const first = {
		amount: id ? format.typed(amount) : "",
		note,
		category: expense?.category ?? null,
	};
	const withCategory = schema.extend({ category: z.string().nullable() });
	const form = useSchemaForm(withCategory, first, async ({ category, ...typed }, opened) => {
		const isRecategorised = category !== opened.category;
		const values = isRecategorised ? { ...typed, category } : typed;
		if (!id) await send("cash.record", { kind, locationId, day, ...values });
		else if (values.amount !== amount || values.note !== note || isRecategorised)
			await send("cash.correct", { id, ...values });
		onClose();
	});
	const [remove, isRemoving] = useAction(async () => {
		const agreed = await confirm({
			title: t("cashUp.remove.title"),
			message: first.category ? t("cashUp.remove.withExpense") : t("cashUp.remove.message"),
			action: t("common.remove"),
			danger: true,
		});
		if (!agreed) return;
		await send("cash.delete", { id });
		onClose();
		toast(t("cashUp.remove.done", { name }));
	});

	const footer = (
		<Row>
			{id ? (
				<Button variant="danger" label={t("common.remove")} busy={isRemoving} onPress={remove} />
			) : null}
			<Button grow label={t("common.save")} busy={form.busy} onPress={form.submit} />
		</Row>
	);
	return (
		<Sheet
			title={day === today ? name : t("cashUp.entryForDay", { name, day: formatDay(day) })}
			subtitle={about}
			dirty={form.dirty}
			onClose={onClose}
			footer={footer}
		>
			<FormField
				control={form.control}
				name="amount"
				label={t("common.amount")}
				as={MoneyField}
				autoFocus={!id}
				hint={entry.replaced ? t("cashUp.replacedHint") : undefined}
				onSubmitEditing={form.submit}
			/>
			{kind === "count" ? (
				<NotesAndCoins
					value={pieces}
					onChange={setPieces}
					onTotal={(total) =>
						form.setValue("amount", total, { shouldDirty: true, shouldValidate: true })
					}
				/>
			) : null}
			<FormField
				control={form.control}
				name="note"
				label={t("common.note")}
				placeholder={example}
			/>
			{expense ? <FormField control={form.control} name="category" as={expense.Field} /> : null}
		</Sheet>
	);
}
