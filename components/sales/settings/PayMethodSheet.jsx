/** Adds or edits a payment method. */
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { asEdit } from "@awning/core/records/edits.js";
import { payMethodSchema } from "@awning/core/sales/payMethods.js";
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

const KIND_HINTS = {
	cash: "It goes in the cash box, and counts in cash-up.",
	wallet: "An app such as GCash or Venmo.",
	bank: "A card reader or a transfer, such as Pix.",
};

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
		await send("payMethod.save", { ...details, ...(qr !== first.qr && { qr }) });
		onClose();
		toast(`${saved.name} saved`);
	});
	const { control } = form;
	const kind = useWatch({ control, name: "kind" });
	const deletion = method.id && {
		title: `Delete ${method.name}?`,
		message: "It leaves the checkout. Past orders and reports keep it.",
		run: () => send("payMethod.delete", { id: method.id }),
	};
	return (
		<DeletableSheet
			title={method.name ? "Edit payment method" : "New payment method"}
			form={form}
			deletion={deletion}
			onClose={onClose}
		>
			<FormField
				control={control}
				name="name"
				label="Name"
				placeholder="Card"
				autoCapitalize="words"
			/>
			<FieldFrame label="Kind">
				<FormField
					control={control}
					name="kind"
					as={ChipGroup}
					wrap
					label="Kind"
					options={kindOptions()}
					hint={KIND_HINTS[kind]}
				/>
			</FieldFrame>
			<FieldFrame hint="What you are charged for each payment. It comes off your profit.">
				<Row align="start">
					<FormField
						control={control}
						name="feePercent"
						label="Fee"
						numeric
						grow
						suffix="%"
						placeholder="None"
					/>
					<FormField
						control={control}
						name="feeFixed"
						label="Fixed fee"
						as={MoneyField}
						grow
						placeholder="None"
					/>
				</Row>
			</FieldFrame>
			<FormField
				control={control}
				name="oneTap"
				as={SwitchRow}
				flush
				label="One-tap button"
				hint="Beside Exact cash, under the cart"
			/>
			<FormField
				control={control}
				name="asksReference"
				as={SwitchRow}
				flush
				label="Ask for a reference"
				hint="Such as a transaction number, at checkout"
			/>
			{method.name ? (
				<FormField
					control={control}
					name="hidden"
					as={SwitchRow}
					flush
					label="Hide at checkout"
					hint="For a way to pay that you don't take"
				/>
			) : null}
			{kind === "cash" ? null : (
				<FormField
					control={control}
					name="qr"
					as={QrField}
					label="Payment QR code"
					hint="Optional. Customers scan it from your screen, even when you have no signal."
				/>
			)}
		</DeletableSheet>
	);
}
