/** Pays the cart by one method. If the customer has a QR code to scan, that is shown first. */
import { useState } from "react";
import { priceCart } from "@awning/core/sales/cart.js";
import { methodName } from "@awning/core/sales/payments.js";
import { useRecord } from "../../../hooks/data/useRecords.js";
import { useCart } from "../../../hooks/sales/useTill.js";
import { Button } from "../../ui/index.js";
import QrSheet from "../payment/QrSheet.jsx";

export default function OneTapButton({ till, method, ...button }) {
	const qr = useRecord("paymentQr", method.id);
	const cart = useCart(till);
	const [isOpen, setOpen] = useState(false);
	const pay = () => till.payExactly(method);
	return (
		<>
			<Button {...button} label={methodName(method)} onPress={qr ? () => setOpen(true) : pay} />
			{isOpen && qr && cart ? (
				<QrSheet
					method={method}
					qr={qr}
					amount={priceCart(cart, till.currency).total}
					onRecord={pay}
					onClose={() => setOpen(false)}
				/>
			) : null}
		</>
	);
}
