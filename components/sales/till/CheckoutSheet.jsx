/** Records how a cart was paid. No money passes through the app. */
import { priceCart } from "@awning/core/sales/cart.js";
import { useCheckout } from "../../../hooks/sales/useCheckout.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import PhotoField from "../../photos/PhotoField.jsx";
import { Button, Sheet, Stack } from "../../ui/index.js";
import AmountBox from "./AmountBox.jsx";
import BackdateFields from "./BackdateFields.jsx";
import CashFields from "./CashFields.jsx";
import CustomerFields from "./CustomerFields.jsx";
import MethodField from "./MethodField.jsx";
import OrderDiscount from "./OrderDiscount.jsx";

function ChangeBox({ tender: { change, short } }) {
	const format = useFormat();
	if (short) return <AmountBox tone="error" label="Short by" value={format.money(short)} />;
	return <AmountBox tone="success" label="Change" value={change ? format.money(change) : "–"} />;
}

export default function CheckoutSheet({ till, cart, onClose }) {
	const format = useFormat();
	const { total } = priceCart(cart, till.currency);
	const checkout = useCheckout(till, total);
	const { payMethod, isCash, tender, backdating } = checkout;

	const footer = (
		<>
			{isCash ? <ChangeBox tender={tender} /> : null}
			<Button
				large
				icon="checkmark"
				label="Record payment"
				busy={checkout.busy}
				disabled={!checkout.canPay}
				onPress={checkout.pay}
			/>
		</>
	);
	return (
		<Sheet tall title="Checkout" gap="md" footer={footer} dirty={checkout.dirty} onClose={onClose}>
			<Stack gap="sm">
				<AmountBox tone="accent" label="To pay" value={format.money(total)} />
				<OrderDiscount till={till} cart={cart} />
				<MethodField total={total} value={payMethod} onChange={checkout.setPayMethod} />
			</Stack>
			{isCash ? (
				<CashFields total={total} currency={till.currency} tender={tender} {...checkout.cash} />
			) : (
				<PhotoField
					label="Proof photo"
					hint="Optional. Awning only records the payment, so check that it has arrived."
					{...checkout.proof}
				/>
			)}
			<CustomerFields till={till} customer={cart.customer} note={cart.note} />
			{backdating ? <BackdateFields {...backdating} /> : null}
		</Sheet>
	);
}
