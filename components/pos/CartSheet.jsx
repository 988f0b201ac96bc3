/** The cart, opened from its strip on a phone. */
import { countOf, priceCart } from "@awning/core/cart.js";
import { useFormat } from "../../hooks/useFormat.js";
import { plural } from "../../utils/format.js";
import { LedgerRow, Sheet } from "../ui/index.js";
import CartContents from "./CartContents.jsx";
import PayButtons from "./PayButtons.jsx";

export default function CartSheet({ counter, cart, isClosed, onCheckout, onClose }) {
	const format = useFormat();
	const footer = (
		<>
			<LedgerRow
				total
				label="Total"
				value={format.money(priceCart(cart, counter.currency).total)}
			/>
			<PayButtons counter={counter} disabled={isClosed} onCheckout={onCheckout} />
		</>
	);
	return (
		<Sheet
			title="Cart"
			subtitle={plural(countOf(cart.lines), "item")}
			scroll={false}
			padded={false}
			footer={footer}
			onClose={onClose}
		>
			<CartContents counter={counter} cart={cart} />
		</Sheet>
	);
}
