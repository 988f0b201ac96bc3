/** The checkout's ways to leave a cart unpaid for now, where the stall has switched them on. */
import { useState } from "react";
import { isPositive } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { Button, Row } from "../../ui/index.js";
import PreOrderSheet from "../preOrders/PreOrderSheet.jsx";
import PayLaterSheet from "./PayLaterSheet.jsx";

/** `checkout` comes from `useCheckout`. */
export default function LaterButtons({ till, cart, checkout }) {
	const { offersPayLater, takesPreOrders } = useBusiness();
	const [opened, open] = useState(null);
	if (!offersPayLater && !takesPreOrders) return null;
	const { payment, backdating } = checkout;
	const sheet = { till, cart, onClose: () => open(null) };
	return (
		<Row align="stretch">
			{offersPayLater ? (
				<Button
					grow
					variant="secondary"
					icon="hourglass-outline"
					label={t("owed.payLater")}
					disabled={!isPositive(payment.due) || Boolean(backdating.error)}
					onPress={() => open("payLater")}
				/>
			) : null}
			{takesPreOrders ? (
				<Button
					grow
					variant="secondary"
					icon="calendar-outline"
					label={t("common.preOrder")}
					disabled={payment.typed.earlier.length > 0 || Boolean(backdating.value)}
					onPress={() => open("preOrder")}
				/>
			) : null}
			{opened === "payLater" ? <PayLaterSheet {...sheet} checkout={checkout} /> : null}
			{opened === "preOrder" ? <PreOrderSheet {...sheet} total={payment.total} /> : null}
		</Row>
	);
}
