/** Shares or prints an order's receipt, or prints its kitchen ticket. */
import { t } from "@awning/core/language/messages.js";
import { useServices } from "../../../hooks/data/useServices.js";
import { receiptDocument } from "../../../src/documents/receipt.js";
import { printOrder } from "../../../src/stores/usePrintStore.js";
import DocumentSheet from "../../documents/DocumentSheet.jsx";

export default function ReceiptSheet({ order, onClose }) {
	const { apiUrl } = useServices();
	const slip = (kind, title, icon) => ({ title, icon, print: () => printOrder(kind, order) });
	return (
		<DocumentSheet
			title={t("orders.receipt.numbered", { number: order.number })}
			documentOf={(context) => receiptDocument(order, { ...context, serverUrl: apiUrl })}
			slips={[
				slip("receipt", t("orders.receipt.print"), "receipt-outline"),
				slip("ticket", t("orders.receipt.printTicket"), "restaurant-outline"),
			]}
			onClose={onClose}
		/>
	);
}
