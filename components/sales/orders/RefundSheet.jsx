/** Gives back chosen lines of an order, at the price that was paid for them. */
import { useEffect } from "react";
import { useWatch } from "react-hook-form";
import { refundSchema } from "@awning/core/sales/commands/giveBack.js";
import { leftToRefund, undoOf } from "@awning/core/sales/orders.js";
import { PAY_METHODS } from "@awning/core/sales/pricing.js";
import { refundAmount } from "@awning/core/sales/refunds.js";
import { METHOD_OPTIONS } from "../../../constants/orderLooks.js";
import { showFailure } from "../../../hooks/forms/useAction.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useSchemaForm } from "../../../hooks/forms/useSchemaForm.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { ChipGroup, FieldFrame, FormField, FormSheet, toast } from "../../ui/index.js";
import GiveBackFields from "./GiveBackFields.jsx";
import RefundLines from "./RefundLines.jsx";

const REASONS = ["Wrong order", "Sold out", "Took too long", "Not happy with it"];

export default function RefundSheet({ order, onClose }) {
	const format = useFormat();
	const amountOf = (lines) => format.money(refundAmount(order, lines), order.currency);
	const left = leftToRefund(order);
	const onlyChoice = left.length === 1 && left[0].qty === 1 ? left : [];
	const blank = { lines: onlyChoice, method: order.payMethod, made: null, reason: "" };
	const form = useSchemaForm(refundSchema, blank, async (refund) => {
		// Sent only so that the Sync screen can say what was handed back if the refund is refused.
		const handedBack = { amount: refundAmount(order, refund.lines), currency: order.currency };
		const id = await send("order.refund", { orderId: order.id, ...refund, ...handedBack });
		onClose();
		toast(
			`Refund recorded. Give back ${amountOf(refund.lines)} by ${PAY_METHODS[refund.method].toLowerCase()}.`,
			{ undo: () => send(...undoOf(order, { type: "refund", id })).catch(showFailure) },
		);
	});
	const { control, resetField } = form;
	const picks = useWatch({ control, name: "lines" });

	// Another phone may refund the same lines while this sheet is open.
	const isOvertaken = picks.some(
		(pick) => !left.some(({ index, qty }) => index === pick.index && qty >= pick.qty),
	);
	useEffect(() => {
		if (isOvertaken) resetField("lines", { defaultValue: [] });
	}, [isOvertaken, resetField]);

	return (
		<FormSheet
			title="Refund"
			subtitle="Awning records it. You hand the money back."
			form={form}
			action={`Refund ${amountOf(picks)}`}
			onClose={onClose}
		>
			<FormField control={control} name="lines" as={RefundLines} order={order} />
			<FieldFrame label="Give back by">
				<FormField
					control={control}
					name="method"
					as={ChipGroup}
					wrap
					label="Give back by"
					options={METHOD_OPTIONS}
				/>
			</FieldFrame>
			<GiveBackFields control={control} reasons={REASONS} />
		</FormSheet>
	);
}
