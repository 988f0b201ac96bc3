/** Hands an `amount` back by the method chosen, and gives that payment to `onRecord`. */
import { useState } from "react";
import { isPositive } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { methodKey, moneyOf, returnBy } from "@awning/core/sales/payments.js";
import { CASH, methodsFor } from "@awning/core/sales/payMethods.js";
import { methodOption } from "../../../constants/orderLooks.js";
import { useBusiness } from "../../../hooks/account/useBusiness.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { Button, ChipGroup, FieldFrame, Sheet } from "../../ui/index.js";
import AmountBox from "../till/AmountBox.jsx";

/** The last of the payments that were `paid` suggests the method. `button` has `Button`'s props. */
export default function ReturnSheet(props) {
	const { amount, currency, paid, button, onRecord, children, ...sheet } = props;
	const business = useBusiness();
	const format = useFormat();
	const methods = methodsFor({ payments: paid }, business);
	const [key, setKey] = useState(methodKey(paid.at(-1) ?? CASH));
	const method = methods.find((offered) => methodKey(offered) === key) ?? CASH;
	const payment = isPositive(amount) && returnBy(method, amount, { ...business, currency });
	const [record, busy] = useAction(async () => {
		await onRecord(payment ? [payment] : []);
		sheet.onClose();
	});
	return (
		<Sheet footer={<Button {...button} busy={busy} onPress={record} />} {...sheet}>
			{children}
			{payment ? (
				<>
					<AmountBox
						tone="accent"
						label={t("payment.giveBack")}
						value={format.money(moneyOf(payment), currency)}
					/>
					<FieldFrame label={t("payment.giveBackBy")}>
						<ChipGroup
							wrap
							label={t("payment.giveBackBy")}
							options={methods.map(methodOption)}
							value={methodKey(method)}
							onChange={setKey}
						/>
					</FieldFrame>
				</>
			) : null}
		</Sheet>
	);
}
