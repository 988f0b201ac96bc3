/** Adds stock of an item at this location, or takes some out, with a reason. */
import { useWatch } from "react-hook-form";
import { isCostOnly } from "@awning/core/catalogue/finishedItems.js";
import { t } from "@awning/core/language/messages.js";
import { useAdjustForm } from "../../hooks/stock/useAdjustForm.js";
import { useLocation } from "../../hooks/account/useLocation.js";
import LevelPreview from "./LevelPreview.jsx";
import QuantityField from "../fields/QuantityField.jsx";
import { ChipGroup, FieldFrame, FormField, FormSheet } from "../ui/index.js";

/** `edited` is the movement of an earlier adjustment, which this one takes the place of. */
export default function AdjustSheet({ item, adds, edited, onClose }) {
	const { location } = useLocation();
	const locationId = edited?.locationId ?? location.id;
	const form = useAdjustForm({ item, locationId, adds, edited }, onClose);
	const { control } = form;
	const qty = useWatch({ control, name: "qty" });
	const title = adds ? t("stock.adjust.add") : t("stock.adjust.takeOutTitle");
	return (
		<FormSheet
			title={edited ? t("stock.adjust.editTitle") : title}
			subtitle={item.name}
			form={form}
			action={edited ? t("stock.saveChanges") : title}
			onClose={onClose}
		>
			<FormField
				control={control}
				name="qty"
				as={QuantityField}
				label={t("common.quantity")}
				item={item}
			/>
			<FieldFrame label={t("common.reason")}>
				<FormField
					control={control}
					name="reason"
					as={ChipGroup}
					wrap
					label={t("common.reason")}
					options={form.reasons}
					hint={adds ? t("stock.adjust.addHint") : t("stock.adjust.takeOutHint")}
				/>
			</FieldFrame>
			{edited || (isCostOnly(item) && !adds) ? null : (
				<LevelPreview
					item={item}
					qty={qty}
					fromLocationId={adds ? null : locationId}
					toLocationId={adds ? locationId : null}
				/>
			)}
			<FormField
				control={control}
				name="note"
				label={t("common.note")}
				placeholder={t("common.optional")}
			/>
		</FormSheet>
	);
}
