/** Settling what is owed on some orders of one customer. */
import { isPositive, negate } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { spreadOverDebts } from "@awning/core/sales/debts.js";
import { moneyOf, sumOf } from "@awning/core/sales/payments.js";
import { methodsInWords, moneyByMethod } from "../../src/documents/receiptMoney.js";
import { confirm } from "../../src/stores/useDialogStore.js";
import { sellerIdNow } from "../../src/stores/useSellerStore.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useFormat } from "../data/useFormat.js";
import { showFailure, useAction } from "../forms/useAction.js";

async function sendEach(type, payloads) {
	for (const payload of payloads) await send(type, payload);
}

/** Asks before a later payment or a deposit is struck from the books. */
export function confirmUndoPayment(payment, money) {
	const amount = moneyOf(payment);
	const method = methodsInWords([payment]);
	return confirm({
		title: t("owed.undoPayment.title"),
		message: isPositive(amount)
			? t("owed.undoPayment.taken", { amount: money(amount), method })
			: t("owed.undoPayment.returned", { amount: money(negate(amount)), method }),
		action: t("common.undoIt"),
		cancel: t("common.keepIt"),
	});
}

export function useDebtActions(orders) {
	const format = useFormat();
	const money = (amount) => format.money(amount, orders[0].currency);

	const [writeOff] = useAction(async () => {
		const unpaid = orders.filter(({ balance }) => isPositive(balance));
		const named = unpaid.map(({ id }) => ({ orderId: id }));
		await sendEach("order.writeOff", named);
		toast(t("owed.amountWrittenOff", { amount: money(sumOf(unpaid, "balance")) }), {
			undo: () => sendEach("order.undoWriteOff", named).catch(showFailure),
		});
	});
	const [undoWriteOff] = useAction(async (order) => {
		await send("order.undoWriteOff", { orderId: order.id });
		toast(t("sales.command.writeOffUndone"));
	});
	const [undoPayment] = useAction(async (order, payment) => {
		if (!(await confirmUndoPayment(payment, money))) return;
		await send("order.undoPayment", { orderId: order.id, paymentId: payment.id });
		toast(t("sales.command.paymentUndone"));
	});
	return {
		money,
		writeOff,
		undoWriteOff,
		undoPayment,
		async collect(payments) {
			const sellerId = sellerIdNow(orders[0].locationId);
			const shares = spreadOverDebts(payments, orders).map((share) => ({ ...share, sellerId }));
			await sendEach("order.collect", shares);
			toast(t("owed.paymentRecorded", { amount: money(sumOf(payments, "amount")) }));
		},
		async payBack(order, payments) {
			await send("order.payBack", { orderId: order.id, payments });
			toast(t("owed.returnRecorded", { payments: moneyByMethod(payments, money) }));
		},
	};
}
