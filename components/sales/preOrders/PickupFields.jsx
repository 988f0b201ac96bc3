/** Who a pre-order is for, when they will come, and what else was agreed. */
import { wallClock } from "@awning/core/base/days.js";
import { t } from "@awning/core/language/messages.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { now } from "../../../src/stores/useSyncStore.js";
import { DateField, FormField, Row, TimeField } from "../../ui/index.js";
import CustomerField from "../owed/CustomerField.jsx";

export default function PickupFields({ control }) {
	const { date } = wallClock(now(), useBusiness());
	return (
		<>
			<FormField control={control} name="customer" as={CustomerField} />
			<Row align="start">
				<FormField
					grow
					control={control}
					name="date"
					as={DateField}
					label={t("preOrders.pickupDate")}
					min={date}
				/>
				<FormField
					grow
					control={control}
					name="time"
					as={TimeField}
					label={t("preOrders.pickupTime")}
				/>
			</Row>
			<FormField
				control={control}
				name="note"
				label={t("common.note")}
				placeholder={t("preOrders.noteExample")}
			/>
		</>
	);
}
