/** Cancels a pre-order, and returns its deposit or keeps it. One that was kept can be returned later. */
import { useState } from "react";
import { isPositive } from "@awning/core/base/decimal.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { t } from "@awning/core/language/messages.js";
import { depositOn } from "@awning/core/sales/preOrders.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { moneyByMethod } from "../../../src/documents/receiptMoney.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { ChoiceRow, Stack, TextField, toast } from "../../ui/index.js";
import ReturnSheet from "../owed/ReturnSheet.jsx";

function DepositChoice({ deposit, isKept, onChange }) {
	return (
		<Stack gap="xs" role="radiogroup" aria-label={t("preOrders.cancel.depositChoice")}>
			<ChoiceRow
				title={t("preOrders.cancel.returnAmount", { deposit })}
				subtitle={t("orders.refund.youHandBack")}
				selected={!isKept}
				onPress={() => onChange(false)}
			/>
			<ChoiceRow
				title={t("preOrders.cancel.keep")}
				subtitle={t("preOrders.cancel.keepHint")}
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
	const title = isOpen ? t("preOrders.cancel.title") : t("preOrders.returnDeposit");

	async function cancel(payments) {
		await send("preOrder.cancel", { id, payments, reason });
		const returned = moneyByMethod(payments, money);
		toast(
			returned
				? t("owed.returnRecorded", { payments: returned })
				: t("sales.command.preOrderCancelled"),
		);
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
					label={t("common.reason")}
					placeholder={t("common.optional")}
					maxLength={LIMITS.noteLength}
					value={reason}
					onChange={setReason}
				/>
			) : null}
		</ReturnSheet>
	);
}
