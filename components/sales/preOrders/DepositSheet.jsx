/** Takes a deposit on a pre-order that is already saved. */
import { t } from "@awning/core/language/messages.js";
import { leftToPay } from "@awning/core/sales/preOrders.js";
import { sellerIdNow } from "../../../src/stores/useSellerStore.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { toast } from "../../ui/index.js";
import TakePaymentSheet from "../owed/TakePaymentSheet.jsx";

export default function DepositSheet({ preOrder, onClose }) {
	async function record(payments) {
		const sellerId = sellerIdNow(preOrder.locationId);
		await send("preOrder.deposit", { id: preOrder.id, sellerId, payments });
		toast(t("preOrders.depositRecorded"));
	}
	return (
		<TakePaymentSheet
			isDeposit
			title={t("preOrders.takeDeposit")}
			subtitle={preOrder.customer}
			due={leftToPay(preOrder)}
			currency={preOrder.currency}
			onRecord={record}
			onClose={onClose}
		/>
	);
}
