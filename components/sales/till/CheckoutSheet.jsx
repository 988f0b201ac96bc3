/** Records how a cart was paid. No money passes through the app. */
import { t } from "@awning/core/language/messages.js";
import { priceCart } from "@awning/core/sales/cart.js";
import { useCheckout } from "../../../hooks/sales/useCheckout.js";
import { useHasCart } from "../../../hooks/sales/useTill.js";
import PhotoField from "../../photos/PhotoField.jsx";
import { Sheet, Stack } from "../../ui/index.js";
import LaterButtons from "../owed/LaterButtons.jsx";
import AmountToPay from "../payment/AmountToPay.jsx";
import PaymentFields from "../payment/PaymentFields.jsx";
import PaymentOutcome from "../payment/PaymentOutcome.jsx";
import BackdateFields from "../../fields/BackdateFields.jsx";
import CartTaxes from "./CartTaxes.jsx";
import CustomerFields from "./CustomerFields.jsx";
import OrderDiscount from "./OrderDiscount.jsx";

/** The cart leaves the till while its sale is being stored. */
function Footer({ till, checkout: { payment, canPay, pay, isWaitingForPhoto } }) {
	const busy = !useHasCart(till) || isWaitingForPhoto;
	return <PaymentOutcome payment={payment} busy={busy} disabled={!canPay} onPress={pay} />;
}

export default function CheckoutSheet({ till, cart, onClose }) {
	const { total } = priceCart(cart, till.currency);
	const checkout = useCheckout(till, total);
	const { payment, proof, backdating, canPay, pay, dirty } = checkout;
	// A discount could bring the total under what has been paid already.
	const isPartPaid = payment.typed.earlier.length > 0;

	const footer = <Footer till={till} checkout={checkout} />;
	return (
		<Sheet tall title={t("till.checkout")} gap="md" footer={footer} dirty={dirty} onClose={onClose}>
			<Stack gap="sm">
				<AmountToPay payment={payment}>
					<CartTaxes till={till} cart={cart} />
				</AmountToPay>
				{isPartPaid ? null : <OrderDiscount till={till} cart={cart} />}
				<LaterButtons till={till} cart={cart} checkout={checkout} />
				<PaymentFields payment={payment} onRecord={canPay ? pay : null} />
			</Stack>
			{proof ? (
				<PhotoField label={t("payment.proofPhoto")} hint={t("payment.proofHint")} {...proof} />
			) : null}
			<CustomerFields till={till} customer={cart.customer} note={cart.note} />
			{backdating ? (
				<BackdateFields
					{...backdating}
					label={t("payment.backdate")}
					hint={t("payment.backdateHint")}
				/>
			) : null}
		</Sheet>
	);
}
