/** Records a purchase: a supplier, and a line for each item bought. */
import { LIMITS } from "@awning/core/base/limits.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { usePurchaseForm } from "../../../hooks/stock/usePurchaseForm.js";
import ItemField from "../../catalogue/ItemField.jsx";
import SupplierField from "../../fields/SupplierField.jsx";
import { Button, FormField, LedgerRow, Sheet } from "../../ui/index.js";
import PurchaseLineFields from "./PurchaseLineFields.jsx";
import WhenField from "./WhenField.jsx";

export default function PurchaseSheet({ like, isEdit, onSaved, onClose }) {
	const format = useFormat();
	const here = useLocation().location;
	const location = useRecord("location", isEdit ? like.locationId : here.id);
	const form = usePurchaseForm({
		locationId: location.id,
		like,
		isEdit,
		onSaved(id) {
			onClose();
			onSaved(id);
		},
	});
	const { control, lines } = form;
	const isFull = lines.length >= LIMITS.lines;
	const footer = (
		<>
			<LedgerRow total label={t("common.total")} value={format.money(form.total)} />
			<Button label={t("supply.purchase.save")} busy={form.busy} onPress={form.submit} />
		</>
	);

	return (
		<Sheet
			title={isEdit ? t("supply.purchase.editTitle") : t("supply.purchase.newTitle")}
			subtitle={location.name}
			dirty={form.dirty}
			onClose={onClose}
			footer={footer}
		>
			<FormField control={control} name="supplier" as={SupplierField} kind="purchase" />
			{lines.map(({ id, ...line }, index) => (
				<PurchaseLineFields
					key={id}
					{...line}
					control={control}
					index={index}
					onRemove={form.removeLine}
				/>
			))}
			<ItemField
				label={t("supply.purchase.addItem")}
				placeholder={t("supply.purchase.itemPlaceholder")}
				hint={isFull ? t("supply.purchase.full", { most: LIMITS.lines }) : undefined}
				error={form.linesError}
				disabled={isFull}
				onChange={form.addLine}
			/>
			<FormField
				control={control}
				name="backdatedTo"
				as={WhenField}
				edited={isEdit ? like : null}
			/>
		</Sheet>
	);
}
