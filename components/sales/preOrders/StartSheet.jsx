/** Makes a pre-order a sale and sends it to the queue, paid now or at pickup. */
import { isPositive, negate } from "@awning/core/base/decimal.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { depositOn, leftToPay } from "@awning/core/sales/preOrders.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { usePayment } from "../../../hooks/sales/usePayment.js";
import { printAtSale } from "../../../src/stores/usePrintStore.js";
import { sellerIdNow } from "../../../src/stores/useSellerStore.js";
import useSyncStore, { send } from "../../../src/stores/useSyncStore.js";
import { Button, LedgerRow, Notice, Sheet, toast } from "../../ui/index.js";
import AmountToPay from "../payment/AmountToPay.jsx";
import PaymentFields from "../payment/PaymentFields.jsx";
import PaymentOutcome from "../payment/PaymentOutcome.jsx";

const HEADING = translated({
	title: phrase("preOrders.start.title"),
	subtitle: phrase("preOrders.start.about"),
});

export default function StartSheet({ preOrder, onClose }) {
	const { id, currency, total } = preOrder;
	const format = useFormat();
	const payment = usePayment(leftToPay(preOrder), currency);
	const deposit = depositOn(preOrder);
	const [start, busy] = useAction(async (paid) => {
		const sellerId = sellerIdNow(preOrder.locationId);
		await send("preOrder.start", { id, sellerId, ...paid });
		onClose();
		const order = useSyncStore.getState().records.get("order", id);
		if (isPositive(order.change)) {
			const change = format.money(order.change, currency);
			toast(t("preOrders.start.doneWithChange", { number: order.number, change }), {
				tone: "info",
			});
		} else toast(t("preOrders.start.done", { number: order.number }));
		printAtSale(order);
	});

	if (!isPositive(payment.total)) {
		const footer = (
			<Button large label={t("preOrders.start.send")} busy={busy} onPress={() => start()} />
		);
		return (
			<Sheet {...HEADING} footer={footer} onClose={onClose}>
				<Notice tone="success" icon="checkmark-circle" message={t("preOrders.start.paidUp")} />
			</Sheet>
		);
	}
	const { paid, payments } = payment;
	const startPaid = paid ? () => start({ payments, tendered: paid.tendered }) : null;
	return (
		<Sheet
			{...HEADING}
			tall
			gap="sm"
			dirty={payment.dirty}
			footer={<PaymentOutcome payment={payment} busy={busy} disabled={!paid} onPress={startPaid} />}
			onClose={onClose}
		>
			<AmountToPay payment={payment}>
				{isPositive(deposit) ? (
					<LedgerRow
						label={t("preOrders.start.depositOn", { total: format.money(total, currency) })}
						value={format.money(negate(deposit), currency)}
						tone="success"
					/>
				) : null}
			</AmountToPay>
			<Button
				variant="secondary"
				icon="hourglass-outline"
				label={t("preOrders.start.payAtPickup")}
				onPress={() => start({ payments: payment.typed.earlier })}
			/>
			<PaymentFields payment={payment} onRecord={startPaid} />
		</Sheet>
	);
}
