/** Turns a cart into a pre-order, with or without a deposit. */
import { useRef, useState } from "react";
import { HOUR, wallClock } from "@awning/core/base/days.js";
import { isPositive } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { pickupFormSchema, readPickup } from "@awning/core/sales/preOrders.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { preOrderCart } from "../../../src/stores/preOrderCart.js";
import { now } from "../../../src/stores/useSyncStore.js";
import { Button, LedgerRow, Row, Sheet, toast } from "../../ui/index.js";
import TakePaymentSheet from "../owed/TakePaymentSheet.jsx";
import PickupFields from "./PickupFields.jsx";

/** The first whole hour that leaves at least an hour to get ready. */
function soonPickup(business) {
	const { date, time } = wallClock(now() + 2 * HOUR, business);
	return { date, time: `${time.slice(0, 2)}:00` };
}

export default function PreOrderSheet({ till, cart, total, onClose }) {
	const business = useBusiness();
	const format = useFormat();
	const [awaitingDeposit, askForDeposit] = useState(null);
	const nextStep = useRef(null);
	const first = { customer: cart.customer, note: cart.note, ...soonPickup(business) };
	const form = useSchemaForm(pickupFormSchema, first, (values) =>
		nextStep.current(readPickup(values, business, now())),
	);

	function submitAnd(step) {
		nextStep.current = step;
		form.submit();
	}
	async function save(pickup, payments = []) {
		await preOrderCart(till.locationId, { ...pickup, payments }, business);
		toast(t("preOrders.saved", { moment: format.moment(pickup.pickupAt) }));
	}

	const footer = (
		<Row align="stretch">
			{isPositive(total) ? (
				<Button
					grow
					variant="secondary"
					label={t("preOrders.takeDeposit")}
					onPress={() => submitAnd(askForDeposit)}
				/>
			) : null}
			<Button grow label={t("common.save")} busy={form.busy} onPress={() => submitAnd(save)} />
		</Row>
	);
	return (
		<Sheet
			title={t("common.preOrder")}
			subtitle={t("preOrders.about")}
			footer={footer}
			dirty={form.dirty}
			onClose={onClose}
		>
			<LedgerRow total label={t("common.total")} value={format.money(total)} />
			<PickupFields control={form.control} />
			{awaitingDeposit ? (
				<TakePaymentSheet
					isDeposit
					title={t("preOrders.takeDeposit")}
					subtitle={awaitingDeposit.customer}
					due={total}
					currency={business.currency}
					onRecord={(payments) => save(awaitingDeposit, payments)}
					onClose={() => askForDeposit(null)}
				/>
			) : null}
		</Sheet>
	);
}
