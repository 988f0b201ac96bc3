/** Corrects how an order was paid. */
import { useState } from "react";
import { PAY_METHODS } from "@awning/core/sales/pricing.js";
import { METHOD_OPTIONS } from "../../../constants/orderLooks.js";
import { useAction } from "../../../hooks/forms/useAction.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { send } from "../../../src/stores/useSyncStore.js";
import { Button, ChoiceRow, Sheet, Stack, toast } from "../../ui/index.js";

export default function MethodSheet({ order, onClose }) {
	const format = useFormat();
	const [payMethod, choose] = useState(order.payMethod);
	const [save, busy] = useAction(async () => {
		await send("order.method", { orderId: order.id, payMethod });
		onClose();
		toast(`Now recorded as paid by ${PAY_METHODS[payMethod].toLowerCase()}`);
	});
	return (
		<Sheet
			title="Correct payment method"
			subtitle={`How was the ${format.money(order.total, order.currency)} really paid?`}
			dirty={payMethod !== order.payMethod}
			onClose={onClose}
			footer={
				<Button
					label="Save correction"
					busy={busy}
					disabled={payMethod === order.payMethod}
					onPress={save}
				/>
			}
		>
			<Stack role="radiogroup" aria-label="Payment method" gap="sm">
				{METHOD_OPTIONS.map(({ value, label, icon }) => (
					<ChoiceRow
						key={value}
						icon={icon}
						title={label}
						subtitle={value === order.payMethod ? "As recorded now" : undefined}
						selected={value === payMethod}
						onPress={() => choose(value)}
					/>
				))}
			</Stack>
		</Sheet>
	);
}
