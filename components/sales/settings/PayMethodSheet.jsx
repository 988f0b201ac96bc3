/** Adds or edits a payment method. */
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { asEdit } from "@awning/core/records/edits.js";
import { payMethodSchema } from "@awning/core/sales/payMethods.js";
import { nameToStore } from "@awning/core/sales/payments.js";
import { kindOptions } from "../../../constants/orderLooks.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { newId } from "../../../services/device/ids.js";
import { send } from "../../../src/stores/useSyncStore.js";
import MoneyField from "../../fields/MoneyField.jsx";
import { ChipGroup, FieldFrame, FormField, Row, SwitchRow, toast } from "../../ui/index.js";
import DeletableSheet from "./DeletableSheet.jsx";
import QrField from "./QrField.jsx";

const KIND_HINTS = translated({
	cash: phrase("selling.methods.cashHint"),
	wallet: phrase("selling.methods.walletHint"),
	bank: phrase("selling.methods.bankHint"),
});

/** A `method` without an id is new. */
export default function PayMethodSheet({ method, onClose }) {
	const format = useFormat();
	const storedQr = useRecord("paymentQr", method.id)?.picture ?? null;
	const [first] = useState(() => ({
		id: newId(),
		asksReference: false,
		oneTap: false,
		hidden: false,
		...method,
		feePercent: method.feePercent ?? "",
		feeFixed: method.feeFixed ? format.typed(method.feeFixed) : "",
		qr: storedQr,
	}));
	const form = useSchemaForm(payMethodSchema, first, async (saved, opened) => {
		const { qr, ...details } = method.id ? asEdit(method, opened, saved) : saved;
		await send("payMethod.save", {
			...details,
			name: nameToStore(details),
			...(qr !== first.qr && { qr }),
		});
		onClose();
		toast(t("common.saved", { name: saved.name }));
	});
	const { control } = form;
	const kind = useWatch({ control, name: "kind" });
	const deletion = method.id && {
		title: t("selling.deleteQuestion", { name: method.name }),
		message: t("selling.methods.deleteMessage"),
		run: () => send("payMethod.delete", { id: method.id }),
	};
	return (
		<DeletableSheet
			title={method.name ? t("selling.methods.edit") : t("selling.methods.new")}
			form={form}
			deletion={deletion}
			onClose={onClose}
		>
			<FormField
				control={control}
				name="name"
				label={t("common.name")}
				placeholder={t("selling.methods.nameExample")}
				autoCapitalize="words"
			/>
			<FieldFrame label={t("selling.methods.kind")}>
				<FormField
					control={control}
					name="kind"
					as={ChipGroup}
					wrap
					label={t("selling.methods.kind")}
					options={kindOptions()}
					hint={KIND_HINTS[kind]}
				/>
			</FieldFrame>
			<FieldFrame hint={t("selling.methods.feeHint")}>
				<Row align="start">
					<FormField
						control={control}
						name="feePercent"
						label={t("selling.methods.fee")}
						numeric
						grow
						suffix="%"
						placeholder={t("payment.noTipOrFee")}
					/>
					<FormField
						control={control}
						name="feeFixed"
						label={t("selling.methods.fixedFee")}
						as={MoneyField}
						grow
						placeholder={t("payment.noTipOrFee")}
					/>
				</Row>
			</FieldFrame>
			<FormField
				control={control}
				name="oneTap"
				as={SwitchRow}
				flush
				label={t("selling.methods.oneTapButton")}
				hint={t("selling.methods.oneTapHint")}
			/>
			<FormField
				control={control}
				name="asksReference"
				as={SwitchRow}
				flush
				label={t("selling.methods.askReference")}
				hint={t("selling.methods.askReferenceHint")}
			/>
			{method.name ? (
				<FormField
					control={control}
					name="hidden"
					as={SwitchRow}
					flush
					label={t("selling.methods.hide")}
					hint={t("selling.methods.hideHint")}
				/>
			) : null}
			{kind === "cash" ? null : (
				<FormField
					control={control}
					name="qr"
					as={QrField}
					label={t("payment.qr.label")}
					hint={t("selling.methods.qrHint")}
				/>
			)}
		</DeletableSheet>
	);
}
