/** Takes all or part of what is `due`, and hands the payments to `onRecord`. */
import { useState } from "react";
import { divide, isPositive } from "@awning/core/base/decimal.js";
import { roundMoney } from "@awning/core/base/money.js";
import { t } from "@awning/core/language/messages.js";
import { readPart } from "@awning/core/sales/laterPayments.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { usePayment } from "../../../hooks/sales/usePayment.js";
import MoneyField from "../../fields/MoneyField.jsx";
import { Notice, Sheet, toast } from "../../ui/index.js";
import AmountToPay from "../payment/AmountToPay.jsx";
import PaymentFields from "../payment/PaymentFields.jsx";
import PaymentOutcome from "../payment/PaymentOutcome.jsx";
import QuickKeys from "../till/QuickKeys.jsx";

function UsualDeposits({ due, currency, onChoose }) {
	const half = roundMoney(divide(due, 2), currency);
	const keys = [
		{ label: t("payment.half"), onPress: () => onChoose(half) },
		{ label: t("payment.inFull"), onPress: () => onChoose(due) },
	];
	return <QuickKeys keys={keys} />;
}

/** The amount starts as all that is due, unless it `isDeposit`. Other props are `Sheet`'s. */
export default function TakePaymentSheet({ due, currency, isDeposit, onRecord, ...sheet }) {
	const format = useFormat();
	const business = useBusiness();
	const [first] = useState(isDeposit ? "" : format.typed(due));
	const [typed, setTyped] = useState(first);
	const { amount, error } = readPart(typed, due, currency);
	const payment = usePayment(amount, currency);
	const [record, busy] = useAction(async () => {
		await onRecord(payment.payments);
		sheet.onClose();
		// The sheet takes the figure with it, before the change has been counted out.
		if (isPositive(payment.change)) {
			toast(t("payment.recordedWithChange", { change: format.money(payment.change, currency) }), {
				tone: "info",
			});
		}
	});
	const canRecord = Boolean(payment.paid) && isPositive(amount);
	return (
		<Sheet
			tall
			gap="sm"
			dirty={payment.dirty || typed !== first}
			footer={
				<PaymentOutcome payment={payment} busy={busy} disabled={!canRecord} onPress={record} />
			}
			{...sheet}
		>
			{currency === business.currency ? null : (
				<Notice tone="warning" message={t("payment.otherCurrency", { currency })} />
			)}
			{payment.typed.earlier.length > 0 ? null : (
				<>
					<MoneyField
						autoFocus={isDeposit}
						selectTextOnFocus
						label={isDeposit ? t("preOrders.deposit") : t("payment.payingNow")}
						hint={t("payment.amountLeft", { amount: format.money(due, currency) })}
						value={typed}
						onChange={setTyped}
						error={error}
					/>
					{isDeposit ? (
						<UsualDeposits
							due={due}
							currency={currency}
							onChoose={(part) => setTyped(format.typed(part))}
						/>
					) : null}
				</>
			)}
			<AmountToPay payment={payment} />
			<PaymentFields payment={payment} onRecord={canRecord ? record : null} />
		</Sheet>
	);
}
