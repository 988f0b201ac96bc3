/** Sells a cart to a named customer, who will pay the rest later. */
import { useWatch } from "react-hook-form";
import { isPositive, subtract } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { debtorIdOf, payLaterFormSchema } from "@awning/core/sales/debts.js";
import { methodName, sumOf } from "@awning/core/sales/payments.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { useDebtor } from "../../../hooks/sales/useDebtors.js";
import useCustomerStore from "../../../src/stores/useCustomerStore.js";
import { FormField, FormSheet, LedgerRow, Notice } from "../../ui/index.js";
import AmountBox from "../till/AmountBox.jsx";
import CustomerField from "./CustomerField.jsx";

export default function PayLaterSheet({ till, cart, checkout: { payment, record }, onClose }) {
	const { money } = useFormat();
	const remember = useCustomerStore((state) => state.remember);
	const payments = [...payment.typed.earlier, payment.part].filter(Boolean);
	const form = useSchemaForm(payLaterFormSchema, { customer: cart.customer }, ({ customer }) => {
		remember(customer);
		return record({ payMethod: "cash", payments, payLater: true, customer });
	});
	const customer = useWatch({ control: form.control, name: "customer" });
	const debtor = useDebtor(debtorIdOf({ ...till, customer }));
	const owed = subtract(payment.total, sumOf(payments, "amount"));
	return (
		<FormSheet
			title={t("owed.payLater")}
			gap="md"
			form={form}
			action={t("owed.recordUnpaid")}
			onClose={onClose}
		>
			<AmountBox tone="accent" label={t("owed.toPayLater")} value={money(owed)} />
			{payments.map((part, index) => (
				<LedgerRow
					key={index}
					label={t("owed.paidNowBy", { method: methodName(part) })}
					value={money(part.amount)}
					tone="success"
				/>
			))}
			<FormField control={form.control} name="customer" as={CustomerField} />
			{debtor && isPositive(debtor.owed) ? (
				<Notice
					tone="warning"
					message={t("owed.alreadyOwes", { customer: debtor.customer, amount: money(debtor.owed) })}
				/>
			) : null}
		</FormSheet>
	);
}
