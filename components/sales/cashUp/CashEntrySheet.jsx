/** Records a float, a count or cash paid in or out, or corrects or removes one that has an `id`. */
import { CASH_ENTRY_KINDS } from "@awning/core/sales/cashUp.js";
import { showFailure, useAction } from "../../../hooks/forms/useAction.js";
import { useToday } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { formatDay } from "../../../utils/format.js";
import { Button, FormField, Row, Sheet, toast } from "../../ui/index.js";
import { ENTRY_LOOKS } from "./entryLooks.js";

export default function CashEntrySheet({ entry, onClose }) {
	const format = useFormat();
	const today = useToday();
	const { id, kind, locationId, day, amount, note = "" } = entry;
	const { name, schema } = CASH_ENTRY_KINDS[kind];
	const { about, example = "Optional", hint } = ENTRY_LOOKS[kind];
	const record = (values) => send("cash.record", { kind, locationId, day, ...values });

	const first = { amount: id ? format.typed(amount) : "", note };
	const form = useSchemaForm(schema, first, async (values) => {
		if (!id) await record(values);
		else if (values.amount !== amount || values.note !== note)
			await send("cash.correct", { id, ...values });
		onClose();
	});
	const [remove, isRemoving] = useAction(async () => {
		await send("cash.delete", { id });
		onClose();
		// No undo for a replaced entry: recorded again, it would override the one that replaced it.
		const undo = entry.replaced ? undefined : () => record({ amount, note }).catch(showFailure);
		toast(`${name} removed`, { undo });
	});

	const footer = (
		<Row>
			{id ? <Button variant="danger" label="Remove" busy={isRemoving} onPress={remove} /> : null}
			<Button grow label="Save" busy={form.busy} onPress={form.submit} />
		</Row>
	);
	return (
		<Sheet
			title={day === today ? name : `${name} for ${formatDay(day)}`}
			subtitle={about}
			dirty={form.dirty}
			onClose={onClose}
			footer={footer}
		>
			<FormField
				control={form.control}
				name="amount"
				label="Amount"
				numeric
				autoFocus={!id}
				prefix={format.symbol}
				hint={
					entry.replaced ? "A later one replaced this. If you change it, it stands again." : hint
				}
				onSubmitEditing={form.submit}
			/>
			<FormField control={form.control} name="note" label="Note" placeholder={example} />
		</Sheet>
	);
}
