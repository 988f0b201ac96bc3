/** Corrects a mistyped line of a saved count, or takes it out. */
import { z } from "zod";
import { quantity } from "@awning/core/base/fields.js";
import { t } from "@awning/core/language/messages.js";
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
			toast(t("count.correct.done"));
		}
		onClose();
	});
	const [remove] = useAction(async () => {
		const question = {
			title: t("count.removeLine.question", { name: item.name }),
			message: t("count.removeLine.effect"),
			action: t("common.remove"),
			danger: true,
		};
		if (!(await confirm(question))) return;
		await send("stock.removeCount", { id, itemId });
		toast(t("count.removeLine.done", { name: item.name }));
		onClose();
	});
	return (
		<FormSheet
			title={t("count.correct.title")}
			subtitle={item.name}
			form={form}
			action={t("count.correct.save")}
			onClose={onClose}
		>
			<FormField
				control={form.control}
				name="counted"
				as={QuantityField}
				item={item}
				label={t("count.line.counted")}
				hint={t("count.correct.hint")}
				selectTextOnFocus
			/>
			<Card padding="md" gap="xs">
				<LedgerRow label={t("stock.when")} value={format.moment(line.at)} />
				{line.isFirst ? null : (
					<LedgerRow
						label={t("count.line.expected")}
						value={format.qty(line.expected, item.unit)}
					/>
				)}
			</Card>
			<Button variant="danger" label={t("count.removeLine.action")} onPress={remove} />
		</FormSheet>
	);
}
