/** The cart as a strip or, given a `width`, as a column, and the sheets that it opens. */
import { useState } from "react";
import { Keyboard } from "react-native";
import { useTillState } from "../../../hooks/sales/useTill.js";
import CartColumn from "./CartColumn.jsx";
import CartSheet from "./CartSheet.jsx";
import CartStrip from "./CartStrip.jsx";
import CheckoutSheet from "./CheckoutSheet.jsx";

export default function Cart({ till, width, isClosed }) {
	const [sheet, setSheet] = useState(null);
	// A sheet stays while its sale is being stored, so that a failure loses nothing entered in it.
	const cart = useTillState(till, (state) => sheet && (state.cart ?? state.paying.at(-1)));
	if (sheet && !cart) setSheet(null);

	function open(name) {
		Keyboard.dismiss();
		setSheet(name);
	}
	const close = () => setSheet(null);
	const shared = { till, isClosed, onCheckout: () => open("checkout") };

	return (
		<>
			{width ? (
				<CartColumn {...shared} width={width} />
			) : (
				<CartStrip {...shared} onOpen={() => open("cart")} />
			)}
			{cart && sheet === "cart" ? <CartSheet {...shared} cart={cart} onClose={close} /> : null}
			{cart && sheet === "checkout" ? (
				<CheckoutSheet till={till} cart={cart} onClose={close} />
			) : null}
		</>
	);
}
