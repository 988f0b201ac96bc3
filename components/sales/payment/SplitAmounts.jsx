/** An amount for each method, which together must come to a total. `read` comes from `readShares`. */
import { CURRENCIES } from "@awning/core/base/currencies.js";
import { isNegative, negate } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { methodKey, methodName } from "@awning/core/sales/payments.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { FieldFrame, Stack, TextField } from "../../ui/index.js";

export default function SplitAmounts({
	methods,
	currency,
	value,
	onChange,
	read: { errors, left },
}) {
	const format = useFormat();
	const money = (amount) => format.money(amount, currency);
	const gap =
		left &&
		(isNegative(left)
			? t("payment.split.tooMuch", { amount: money(negate(left)) })
			: t("payment.split.left", { amount: money(left) }));
	return (
		<FieldFrame error={gap}>
			<Stack>
				{methods.map((method) => {
					const key = methodKey(method);
					return (
						<TextField
							key={key}
							numeric
							places={CURRENCIES[currency].digits}
							label={t("payment.amountBy", { method: methodName(method) })}
							placeholder={t("payment.noAmount")}
							value={value[key] ?? ""}
							onChange={(typed) => onChange({ ...value, [key]: typed })}
							error={errors?.[key]}
						/>
					);
				})}
			</Stack>
		</FieldFrame>
	);
}
