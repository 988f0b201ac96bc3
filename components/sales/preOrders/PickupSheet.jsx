/** Changes a pre-order's name, pickup time or note. */
import { wallClock } from "@awning/core/base/days.js";
import { t } from "@awning/core/language/messages.js";
import { pickupFormSchema, readPickup } from "@awning/core/sales/preOrders.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { now, send } from "../../../src/stores/useSyncStore.js";
import { FormSheet, toast } from "../../ui/index.js";
import PickupFields from "./PickupFields.jsx";

export default function PickupSheet({ preOrder, onClose }) {
	const { id, customer, note, pickupAt, arrangedAt } = preOrder;
	const business = useBusiness();
	async function save(values) {
		const pickup = readPickup(values, business, now(), pickupAt);
		await send("preOrder.change", { id, ...pickup, seenAt: arrangedAt });
		onClose();
		toast(t("sales.command.preOrderChanged"));
	}
	const first = { customer, note, ...wallClock(pickupAt, business) };
	const form = useSchemaForm(pickupFormSchema, first, save, { onUnchanged: onClose });
	return (
		<FormSheet
			title={t("preOrders.change")}
			form={form}
			action={t("common.save")}
			onClose={onClose}
		>
			<PickupFields control={form.control} />
		</FormSheet>
	);
}
