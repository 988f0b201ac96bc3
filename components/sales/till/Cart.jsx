/** The cart as a strip or, given a `width`, as a column, and the sheets that it opens. */
import { useCallback, useState } from "react";
import { Keyboard } from "react-native";
import { useTillState } from "../../../hooks/sales/useTill.js";
import CartColumn from "./CartColumn.jsx";
import CartSheet from "./CartSheet.jsx";
import CartStrip from "./CartStrip.jsx";
import CheckoutSheet from "./CheckoutSheet.jsx";

export default function Cart({ counter, width, isClosed }) {
	const [sheet, setSheet] = useState(null);
	// A sheet stays while its sale is being stored, so that a failure loses nothing entered in it.
	const cart = useTillState(counter, (state) => sheet && (state.cart ?? state.paying.at(-1)));
	if (sheet && !cart) setSheet(null);

	const open = useCallback((name) => {
		Keyboard.dismiss();
		setSheet(name);
	}, []);
	const onOpen = useCallback(() => open("cart"), [open]);
	const onCheckout = useCallback(() => open("checkout"), [open]);
	const close = () => setSheet(null);
	const shared = { counter, isClosed, onCheckout };

	return (
		<>
			{width ? <CartColumn {...shared} width={width} /> : <CartStrip {...shared} onOpen={onOpen} />}
			{cart && sheet === "cart" ? <CartSheet {...shared} cart={cart} onClose={close} /> : null}
			{cart && sheet === "checkout" ? (
				<CheckoutSheet counter={counter} cart={cart} onClose={close} />
			) : null}
		</>
	);
}
