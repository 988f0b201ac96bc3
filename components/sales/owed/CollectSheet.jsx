/** Takes what is unpaid on one order. */
import { t } from "@awning/core/language/messages.js";
import { debtOn } from "@awning/core/sales/balance.js";
import { useDebtActions } from "../../../hooks/sales/useDebtActions.js";
import TakePaymentSheet from "./TakePaymentSheet.jsx";

export default function CollectSheet({ order, onClose }) {
	const { collect } = useDebtActions([order]);
	return (
		<TakePaymentSheet
			title={t("owed.takePayment")}
			subtitle={order.customer}
			due={debtOn(order)}
			currency={order.currency}
			onRecord={collect}
			onClose={onClose}
		/>
	);
}
