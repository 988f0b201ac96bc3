/** Corrects how an order was paid, and asks whether its refunds went back the same way. */
import { LIMITS } from "@awning/core/base/limits.js";
import { t } from "@awning/core/language/messages.js";
import { methodNames, returnedBy } from "@awning/core/sales/payments.js";
import { SPLIT } from "@awning/core/sales/shares.js";
import { methodOption, SPLIT_OPTION } from "../../../constants/orderLooks.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { usePaymentCorrection } from "../../../hooks/sales/usePaymentCorrection.js";
import { moneyByMethod } from "../../../src/documents/receiptMoney.js";
import {
	Button,
	ChipGroup,
	ChoiceRow,
	FieldFrame,
	Sheet,
	Stack,
	TextField,
} from "../../ui/index.js";
import SplitAmounts from "../payment/SplitAmounts.jsx";
import TipField from "../payment/TipField.jsx";

function RefundQuestion({ refunds, method, money, value, onChange }) {
	const returned = refunds.flatMap(returnedBy);
	const label = t("orders.method.refundQuestion");
	const options = [
		{
			value: false,
			label: t("orders.method.refundAsRecorded", { methods: methodNames(returned) }),
		},
		{ value: true, label: t("orders.method.refundToo", { method: methodNames([method]) }) },
	];
	const hint = t("orders.method.refundHint", { payments: moneyByMethod(returned, money) });
	return (
		<FieldFrame label={label}>
			<ChipGroup
				wrap
				label={label}
				options={options}
				hint={hint}
				value={value}
				onChange={onChange}
			/>
		</FieldFrame>
	);
}

export default function MethodSheet({ order, onClose }) {
	const format = useFormat();
	const money = (amount) => format.money(amount, order.currency);
	const correction = usePaymentCorrection(order, onClose);
	const { amount, choice, tip, reference, refundQuestion } = correction;
	return (
		<Sheet
			title={t("orders.method.title")}
			subtitle={t("orders.method.question", { amount: money(amount) })}
			dirty={correction.dirty}
			onClose={onClose}
			footer={
				<>
					{refundQuestion ? <RefundQuestion {...refundQuestion} money={money} /> : null}
					<Button
						label={t("orders.method.save")}
						busy={correction.busy}
						disabled={!correction.canSave}
						onPress={correction.save}
					/>
				</>
			}
		>
			<Stack role="radiogroup" aria-label={t("payment.method")} gap="sm">
				{[...choice.methods.map(methodOption), SPLIT_OPTION].map(({ value, label, icon }) => (
					<ChoiceRow
						key={value}
						icon={icon}
						title={label}
						subtitle={value === choice.firstKey ? t("orders.method.asRecorded") : undefined}
						selected={value === choice.key}
						onPress={() => choice.setKey(value)}
					/>
				))}
			</Stack>
			{choice.key === SPLIT ? <SplitAmounts {...choice.split} /> : null}
			{tip ? <TipField total={amount} currency={order.currency} {...tip} /> : null}
			{reference ? (
				<TextField
					label={t("payment.reference")}
					autoCorrect={false}
					maxLength={LIMITS.nameLength}
					{...reference}
				/>
			) : null}
		</Sheet>
	);
}
