/** Gives back chosen lines of an order, at the price that was paid for them. */
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { isPositive, subtract } from "@awning/core/base/decimal.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { refundSchema } from "@awning/core/sales/commands/giveBack.js";
import { leftToRefund, undoOf } from "@awning/core/sales/orders.js";
import { debtClearedBy } from "@awning/core/sales/moneyReturned.js";
import { mainPayment, paymentsOf, returnBy } from "@awning/core/sales/payments.js";
import { refundAmount } from "@awning/core/sales/refunds.js";
import { amountsAsPaid, keyFor, SPLIT } from "@awning/core/sales/shares.js";
import { methodOption, SPLIT_OPTION } from "../../../constants/orderLooks.js";
import { showFailure } from "../../../hooks/forms/useAction.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { useShares } from "../../../hooks/sales/useShares.js";
import { moneyByMethod } from "../../../src/documents/receiptMoney.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { ChipGroup, FieldFrame, FormField, FormSheet, LedgerRow, toast } from "../../ui/index.js";
import SplitAmounts from "../payment/SplitAmounts.jsx";
import GiveBackFields from "./GiveBackFields.jsx";
import RefundLines from "./RefundLines.jsx";

const REASONS = translated([
	phrase("orders.reason.wrongOrder"),
	phrase("common.soldOut"),
	phrase("orders.reason.tooSlow"),
	phrase("orders.reason.unhappy"),
]);

const answersSchema = refundSchema.pick({ lines: true, made: true, reason: true });

function GiveBackBy({ choice: { methods, firstKey, key, setKey, split } }) {
	const options = [...methods.map(methodOption), ...(firstKey === SPLIT ? [SPLIT_OPTION] : [])];
	return (
		<>
			<FieldFrame label={t("payment.giveBackBy")}>
				<ChipGroup
					wrap
					label={t("payment.giveBackBy")}
					options={options}
					value={key}
					onChange={setKey}
				/>
			</FieldFrame>
			{key === SPLIT ? <SplitAmounts {...split} /> : null}
		</>
	);
}

export default function RefundSheet({ order, onClose }) {
	const format = useFormat();
	const money = (amount) => format.money(amount, order.currency);
	const left = leftToRefund(order);
	const onlyChoice = left.length === 1 && left[0].qty === 1 ? left : [];
	const form = useSchemaForm(answersSchema, { lines: onlyChoice, made: null, reason: "" }, save);
	const { control, resetField } = form;
	const picks = useWatch({ control, name: "lines" });

	const amount = refundAmount(order, picks);
	const cleared = debtClearedBy(order, amount);
	const total = subtract(amount, cleared);
	const suggested = amountsAsPaid(order, total);
	const choice = useShares(order, { total, firstKey: keyFor(paymentsOf(order)), suggested });
	const onlyClears = isPositive(cleared) && !isPositive(total);
	const payments = (onlyClears ? [] : choice.shares)?.map((share) =>
		returnBy(share.method, share.amount, choice.terms),
	);
	const rounding = payments?.find((payment) => payment.rounding)?.rounding;

	async function save(answers) {
		if (!payments) throw new Error(t("orders.refund.mustAddUp", { total: money(total) }));
		const returned = { method: mainPayment(payments)?.kind ?? order.payMethod, payments, cleared };
		// Sent only so that the Sync screen can say what was handed back if the refund is refused.
		const handedBack = { amount, currency: order.currency };
		const id = await send("order.refund", {
			orderId: order.id,
			...answers,
			...returned,
			...handedBack,
		});
		onClose();
		const giveBack = moneyByMethod(payments, money);
		toast(
			giveBack
				? t("orders.refund.recorded", { payments: giveBack })
				: t("orders.refund.recordedNoMoney"),
			{
				undo: () => send(...undoOf(order, { type: "refund", id })).catch(showFailure),
			},
		);
	}

	// Another phone may refund the same lines while this sheet is open.
	const isOvertaken = picks.some(
		(pick) => !left.some(({ index, qty }) => index === pick.index && qty >= pick.qty),
	);
	useEffect(() => {
		if (isOvertaken) resetField("lines", { defaultValue: [] });
	}, [isOvertaken, resetField]);

	return (
		<FormSheet
			title={t("sales.command.refund")}
			subtitle={t("orders.refund.youHandBack")}
			form={form}
			action={t("orders.refund.action", { amount: money(amount) })}
			onClose={onClose}
		>
			<FormField control={control} name="lines" as={RefundLines} order={order} />
			{isPositive(cleared) ? (
				<LedgerRow label={t("orders.refund.offDebt")} value={money(cleared)} />
			) : null}
			{onlyClears ? null : <GiveBackBy choice={choice} />}
			{rounding ? <LedgerRow label={t("common.cashRounding")} value={money(rounding)} /> : null}
			<GiveBackFields control={control} reasons={REASONS} />
		</FormSheet>
	);
}
