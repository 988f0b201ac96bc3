/** Corrects a mistyped line of a saved count, or takes it out. */
import { z } from "zod";
import { quantity } from "@awning/core/base/fields.js";
import { useAction } from "../../hooks/forms/useAction.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useRecord } from "../../hooks/data/useRecords.js";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import QuantityField from "../fields/QuantityField.jsx";
import { Button, Card, FormField, FormSheet, LedgerRow, toast } from "../ui/index.js";

const schema = z.object({ counted: quantity });

export default function CorrectCountSheet({ countId: id, line, onClose }) {
	const { itemId } = line;
	const format = useFormat();
	const item = useRecord("item", itemId);
	const form = useSchemaForm(schema, { counted: line.counted }, async ({ counted }) => {
		if (counted !== line.counted) {
			await send("stock.correctCount", { id, itemId, counted, seenAt: line.corrected?.at });
			toast("Count corrected");
		}
		onClose();
	});
	const [remove] = useAction(async () => {
		const question = {
			title: `Remove ${item.name} from this count?`,
			message: "Its stock is worked out again as if you had left it blank. This can't be undone.",
			action: "Remove",
			danger: true,
		};
		if (!(await confirm(question))) return;
		await send("stock.removeCount", { id, itemId });
		toast(`${item.name} removed from the count`);
		onClose();
	});
	return (
		<FormSheet
			title="Correct count"
			subtitle={item.name}
			form={form}
			action="Save correction"
			onClose={onClose}
		>
			<FormField
				control={form.control}
				name="counted"
				as={QuantityField}
				item={item}
				label="Counted"
				hint="Enter what was there when you counted. What has moved since is kept."
				selectTextOnFocus
			/>
			<Card padding="md" gap="xs">
				<LedgerRow label="When" value={format.moment(line.at)} />
				<LedgerRow label="Expected" value={format.qty(line.expected, item.unit)} />
			</Card>
			<Button variant="danger" label="Remove from this count" onPress={remove} />
		</FormSheet>
	);
}
