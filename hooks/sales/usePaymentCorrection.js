/** A correction of the payments that were taken as an order was rung up. */
import { useState } from "react";
import { isZero } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { readTip } from "@awning/core/sales/checkout.js";
import { isAtSale, mainPayment, paymentsOf, sumOf } from "@awning/core/sales/payments.js";
import {
	amountsByMethod,
	correctedPayments,
	keyFor,
	refundsInDoubt,
} from "@awning/core/sales/shares.js";
import { methodsInWords } from "../../src/documents/receiptMoney.js";
import { send } from "../../src/stores/useSyncStore.js";
import { toast } from "../../src/stores/useToastStore.js";
import { useFormat } from "../data/useFormat.js";
import { useAction } from "../forms/useAction.js";
import { useShares } from "./useShares.js";

/** `tip`, `reference` and `refundQuestion` each hold a field's props, when that field is needed. */
export function usePaymentCorrection(order, onSaved) {
	const format = useFormat();
	const before = paymentsOf(order).filter(isAtSale);
	const amount = sumOf(before, "amount");
	const firstTip = sumOf(before, "tip");
	const choice = useShares(order, {
		total: amount,
		firstKey: keyFor(before),
		suggested: amountsByMethod(before),
	});
	const [typedTip, setTypedTip] = useState(isZero(firstTip) ? "" : format.typed(firstTip));
	const [typedReference, setTypedReference] = useState(null);
	const [movesRefunds, setMovesRefunds] = useState(null);

	const { shares = [], terms } = choice;
	const { tip, error } = readTip(typedTip, order.currency);
	const asksReference = shares.length === 1 && shares[0].method.asksReference;
	const reference = asksReference ? typedReference : null;
	const payments = correctedPayments(before, { shares, tip, reference }, terms);
	const main = mainPayment(payments);
	const refunds = main ? refundsInDoubt(order, before, payments) : [];
	const dirty = choice.dirty || tip !== firstTip || reference !== null;

	const [save, busy] = useAction(async () => {
		await send("order.method", {
			orderId: order.id,
			payMethod: main.kind,
			payments,
			refundIds: movesRefunds ? refunds.map(({ id }) => id) : [],
			seenAt: order.methodAt,
		});
		onSaved();
		const paidBy = methodsInWords(payments);
		toast(
			paidBy === methodsInWords(before)
				? t("orders.method.corrected")
				: t("orders.method.changed", { methods: paidBy }),
		);
	});

	return {
		amount,
		choice,
		tip: (terms.takesTips || !isZero(firstTip)) && {
			tip,
			error,
			value: typedTip,
			onChange: setTypedTip,
		},
		reference: asksReference && { value: main.reference ?? "", onChange: setTypedReference },
		refundQuestion: refunds.length > 0 && {
			refunds,
			method: main,
			value: movesRefunds,
			onChange: setMovesRefunds,
		},
		dirty,
		canSave: dirty && Boolean(main) && !error && (refunds.length === 0 || movesRefunds !== null),
		save,
		busy,
	};
}
