/** What is left to pay, over the parts that have been paid so far. */
import { negate } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { methodName } from "@awning/core/sales/payments.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { IconButton, LedgerRow, Row, Stack } from "../../ui/index.js";
import AmountBox from "../till/AmountBox.jsx";

/** `payment` comes from `usePayment`. Children explain the total, so they go once part is paid. */
export default function AmountToPay({ payment, children }) {
	const { money } = useFormat();
	const { earlier } = payment.typed;
	return (
		<>
			<AmountBox
				tone="accent"
				label={earlier.length > 0 ? t("payment.leftToPay") : t("payment.toPay")}
				value={money(payment.toCollect)}
			/>
			{earlier.length === 0 ? children : null}
			{earlier.map((part, index) => (
				<Row key={index}>
					<Stack grow>
						<LedgerRow
							label={t("payment.paidByMethod", { method: methodName(part) })}
							value={money(negate(part.amount))}
							tone="success"
						/>
					</Stack>
					<IconButton
						icon="close"
						label={t("payment.removePart", {
							amount: money(part.amount),
							method: methodName(part),
						})}
						onPress={() => payment.removePart(part)}
					/>
				</Row>
			))}
		</>
	);
}
