/** Moves stock of one item from one location to another. */
import { useWatch } from "react-hook-form";
import { t } from "@awning/core/language/messages.js";
import { COMMANDS } from "@awning/core/sync/commands.js";
import { showFailure } from "../../hooks/forms/useAction.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import { useRecords } from "../../hooks/data/useRecords.js";
import { useSchemaForm } from "../../hooks/forms/useSchemaForm.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { recordOptions } from "../../utils/options.js";
import ItemField from "../catalogue/ItemField.jsx";
import LevelPreview from "./LevelPreview.jsx";
import QuantityField from "../fields/QuantityField.jsx";
import { FormField, FormSheet, Row, SelectField } from "../ui/index.js";

/** All but `onClose` are optional, and start the form off. `replaces` is a transfer to edit. */
export default function TransferSheet({
	itemId,
	fromLocationId,
	toLocationId,
	qty,
	note = "",
	replaces = null,
	onClose,
}) {
	const records = useRecords("item");
	const format = useFormat();
	const { location, locations } = useLocation();
	const otherThan = (taken) => [location, ...locations].find(({ id }) => id !== taken)?.id ?? null;
	const from = fromLocationId ?? otherThan(toLocationId);
	const first = {
		itemId: itemId ?? null,
		fromLocationId: from,
		toLocationId: toLocationId ?? otherThan(from),
		qty: qty ?? "",
		note,
		replaces,
	};
	const { schema } = COMMANDS["stock.transfer"];
	async function save(transfer) {
		const id = await send("stock.transfer", transfer);
		const { unit } = records.get("item", transfer.itemId);
		const { name } = locations.find((to) => to.id === transfer.toLocationId);
		const undo = () => send("stock.undoTransfer", { id }).catch(showFailure);
		if (replaces) toast(t("stock.transfer.changed"));
		else
			toast(t("stock.transfer.done", { qty: format.qty(transfer.qty, unit), location: name }), {
				undo,
			});
		onClose();
	}
	const form = useSchemaForm(schema, first, save, { onUnchanged: replaces && onClose });
	const { control } = form;
	const typed = useWatch({ control });
	const item = records.get("item", typed.itemId);
	const options = recordOptions(locations);
	const place = { control, as: SelectField, options, grow: true };

	return (
		<FormSheet
			title={replaces ? t("stock.transfer.editTitle") : t("stock.transfer.title")}
			subtitle={itemId ? item.name : undefined}
			form={form}
			action={replaces ? t("stock.saveChanges") : t("stock.transfer.action")}
			onClose={onClose}
		>
			{itemId ? null : (
				<FormField
					control={control}
					name="itemId"
					as={ItemField}
					label={t("common.item")}
					creatable={false}
				/>
			)}
			<Row align="start">
				<FormField {...place} name="fromLocationId" label={t("stock.transfer.from")} />
				<FormField {...place} name="toLocationId" label={t("stock.transfer.to")} />
			</Row>
			<FormField
				control={control}
				name="qty"
				as={QuantityField}
				label={t("common.quantity")}
				item={item}
			/>
			{item && !replaces && typed.toLocationId && typed.fromLocationId !== typed.toLocationId ? (
				<LevelPreview
					item={item}
					qty={typed.qty}
					fromLocationId={typed.fromLocationId}
					toLocationId={typed.toLocationId}
				/>
			) : null}
			<FormField
				control={control}
				name="note"
				label={t("common.note")}
				placeholder={t("common.optional")}
			/>
		</FormSheet>
	);
}
