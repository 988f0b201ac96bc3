/** The change to hand back, or how short a payment is and the ways to pay the rest. */
import { useState } from "react";
import { t } from "@awning/core/language/messages.js";
import { methodKey, methodName } from "@awning/core/sales/payments.js";
import { methodOption } from "../../../constants/orderLooks.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { Button, PickSheet, Row } from "../../ui/index.js";
import AmountBox from "../till/AmountBox.jsx";

function ChangeBox({ tender: { change, short } }) {
	const format = useFormat();
	if (short)
		return <AmountBox tone="error" label={t("payment.shortBy")} value={format.money(short)} />;
	return (
		<AmountBox
			tone="success"
			label={t("payment.change")}
			value={change ? format.money(change) : "–"}
		/>
	);
}

function PayTheRest({ payment: { methods, method, payRestBy } }) {
	const [isOpen, setOpen] = useState(false);
	// A second card is common, while more cash is simply added to what was typed.
	const others = methods.filter(
		(other) => other.kind !== "cash" || methodKey(other) !== methodKey(method),
	);
	if (others.length === 1) {
		const [only] = others;
		return (
			<Button
				grow
				variant="secondary"
				label={t("payment.restByMethod", { method: methodName(only) })}
				onPress={() => payRestBy(only)}
			/>
		);
	}
	return (
		<>
			<Button
				grow
				variant="secondary"
				label={t("payment.restByButton")}
				onPress={() => setOpen(true)}
			/>
			{isOpen ? (
				<PickSheet
					asLinks
					title={t("payment.restByTitle")}
					options={others.map(methodOption)}
					onPick={(key) => payRestBy(others.find((other) => methodKey(other) === key))}
					onClose={() => setOpen(false)}
				/>
			) : null}
		</>
	);
}

/** A sheet's foot. `payment` comes from `usePayment`, and other props go to the button that records it. */
export default function PaymentOutcome({ payment, ...button }) {
	const { isCash, tender, part, canKeepChange } = payment;
	return (
		<>
			{isCash || tender.short ? <ChangeBox tender={tender} /> : null}
			<Row align="stretch">
				{part ? <PayTheRest payment={payment} /> : null}
				{canKeepChange ? (
					<Button
						grow
						variant="secondary"
						label={t("payment.keepChange")}
						onPress={payment.keepChange}
					/>
				) : null}
				<Button
					large
					grow
					icon={part || canKeepChange ? undefined : "checkmark"}
					label={t("payment.record")}
					{...button}
				/>
			</Row>
		</>
	);
}
