/** The cash handed over: exact, one of the currency's likely notes, or typed. */
import { t } from "@awning/core/language/messages.js";
import { quickTenders } from "@awning/core/sales/checkout.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import MoneyField from "../../fields/MoneyField.jsx";
import QuickKeys from "../till/QuickKeys.jsx";

export default function CashFields({ total, currency, tender, value, onChange }) {
	const format = useFormat();
	const notes = quickTenders(total, currency).map((sum) => ({
		label: format.number(sum),
		"aria-label": format.money(sum),
		selected: tender.tendered === sum,
		onPress: () => onChange(format.typed(sum)),
	}));
	const exact = {
		label: t("payment.exact"),
		selected: tender.tendered === total,
		onPress: () => onChange(""),
	};
	return (
		<>
			<QuickKeys
				role="radiogroup"
				aria-label={t("payment.quickAmounts")}
				keys={[exact, ...notes].map((key) => ({ ...key, role: "radio" }))}
			/>
			<MoneyField
				label={t("payment.cashReceived")}
				placeholder={format.typed(total)}
				value={value}
				onChange={onChange}
				error={tender.error}
			/>
		</>
	);
}
