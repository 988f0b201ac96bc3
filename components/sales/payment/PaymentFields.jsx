/** How an amount is being paid. `payment` comes from `usePayment`. */
import { LIMITS } from "@awning/core/base/limits.js";
import { t } from "@awning/core/language/messages.js";
import { methodName } from "@awning/core/sales/payments.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import MoneyField from "../../fields/MoneyField.jsx";
import { Button, LedgerRow, TextField } from "../../ui/index.js";
import CashFields from "./CashFields.jsx";
import MethodField from "./MethodField.jsx";
import QrButton from "./QrButton.jsx";
import TipField from "./TipField.jsx";

function PartField({ payment: { method, typed, type, toCollect, tender } }) {
	const format = useFormat();
	const name = methodName(method);
	if (!typed.isPartial) {
		return (
			<Button
				variant="ghost"
				label={t("payment.onlyPartBy", { method: name })}
				onPress={() => type({ isPartial: true })}
			/>
		);
	}
	return (
		<MoneyField
			autoFocus
			label={t("payment.amountBy", { method: name })}
			placeholder={format.typed(toCollect)}
			value={typed.received}
			onChange={(received) => type({ received })}
			error={tender.error}
		/>
	);
}

/** `onRecord` records the payment from the method's QR code, and is null while it can't. */
export default function PaymentFields({ payment, onRecord }) {
	const { currency, takesTips, cashRounding, payMethods, taxRates } = useBusiness();
	const { methods, method, isCash, typed, type, toCollect, tender } = payment;
	const { rounding } = payment.payment;
	const format = useFormat();
	const isCrowded = Boolean(methods.length > 3 || takesTips || cashRounding || taxRates.length > 0);
	return (
		<>
			<MethodField
				isCrowded={isCrowded}
				total={payment.total}
				methods={methods}
				value={method}
				onChange={payment.choose}
			/>
			{isCash ? (
				<CashFields
					total={toCollect}
					currency={currency}
					tender={tender}
					value={typed.received}
					onChange={(received) => type({ received })}
				/>
			) : (
				<QrButton method={method} amount={tender.tendered ?? toCollect} onRecord={onRecord} />
			)}
			{rounding ? (
				<LedgerRow label={t("common.cashRounding")} value={format.money(rounding)} />
			) : null}
			{takesTips ? (
				<TipField
					total={payment.total}
					currency={currency}
					tip={payment.tip}
					value={typed.tip}
					onChange={(tip) => type({ tip })}
					error={payment.tipError}
				/>
			) : null}
			{method.asksReference ? (
				<TextField
					label={t("payment.reference")}
					placeholder={t("common.optional")}
					autoCapitalize="characters"
					autoCorrect={false}
					maxLength={LIMITS.nameLength}
					value={typed.reference}
					onChange={(reference) => type({ reference })}
				/>
			) : null}
			{!isCash && payMethods.length > 0 ? <PartField payment={payment} /> : null}
		</>
	);
}
