/** Adds stock of an item at this location, or takes some out, with a reason. */
import { useWatch } from "react-hook-form";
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
	const title = adds ? "Add stock" : "Take out stock";
	return (
		<FormSheet
			title={edited ? "Edit adjustment" : title}
			subtitle={item.name}
			form={form}
			action={edited ? "Save changes" : title}
			onClose={onClose}
		>
			<FormField control={control} name="qty" as={QuantityField} label="Quantity" item={item} />
			<FieldFrame label="Reason">
				<FormField
					control={control}
					name="reason"
					as={ChipGroup}
					wrap
					label="Reason"
					options={form.reasons}
					hint={
						adds
							? "The unit cost stays as it is."
							: "Waste, staff meals and giveaways come off your profit. A correction doesn't."
					}
				/>
			</FieldFrame>
			{edited ? null : (
				<LevelPreview
					item={item}
					qty={qty}
					fromLocationId={adds ? null : locationId}
					toLocationId={adds ? locationId : null}
				/>
			)}
			<FormField control={control} name="note" label="Note" placeholder="Optional" />
		</FormSheet>
	);
}
