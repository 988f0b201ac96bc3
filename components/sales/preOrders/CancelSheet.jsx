/** Cancels a pre-order, and returns its deposit or keeps it. One that was kept can be returned later. */
import { useState } from "react";
import { isPositive } from "@awning/core/base/decimal.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { depositOn } from "@awning/core/sales/preOrders.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { moneyByMethod } from "../../../src/documents/receiptMoney.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { ChoiceRow, Stack, TextField, toast } from "../../ui/index.js";
import ReturnSheet from "../owed/ReturnSheet.jsx";

function DepositChoice({ deposit, isKept, onChange }) {
	return (
		<Stack gap="xs" role="radiogroup" aria-label="The deposit">
			<ChoiceRow
				title={`Return the ${deposit} deposit`}
				subtitle="Awning records it. You hand the money back."
				selected={!isKept}
				onPress={() => onChange(false)}
			/>
			<ChoiceRow
				title="Keep the deposit"
				subtitle="It counts as profit today."
				selected={isKept}
				onPress={() => onChange(true)}
			/>
		</Stack>
	);
}

export default function CancelSheet({ preOrder, onClose }) {
	const { id, currency, customer, deposits, status } = preOrder;
	const format = useFormat();
	const money = (amount) => format.money(amount, currency);
	const [isKept, setKept] = useState(false);
	const [reason, setReason] = useState("");
	const deposit = depositOn(preOrder);
	const isOpen = status === "open";
	const title = isOpen ? "Cancel pre-order" : "Return deposit";

	async function cancel(payments) {
		await send("preOrder.cancel", { id, payments, reason });
		const returned = moneyByMethod(payments, money);
		toast(returned ? `Recorded. Give back ${returned}.` : "Pre-order cancelled");
	}
	return (
		<ReturnSheet
			title={title}
			subtitle={customer}
			amount={isKept ? "0" : deposit}
			currency={currency}
			paid={deposits}
			button={{ label: title, variant: "danger" }}
			dirty={reason !== ""}
			onRecord={cancel}
			onClose={onClose}
		>
			{isOpen && isPositive(deposit) ? (
				<DepositChoice deposit={money(deposit)} isKept={isKept} onChange={setKept} />
			) : null}
			{isOpen ? (
				<TextField
					label="Reason"
					placeholder="Optional"
					maxLength={LIMITS.noteLength}
					value={reason}
					onChange={setReason}
				/>
			) : null}
		</ReturnSheet>
	);
}
