/** The discount on a whole cart. */
import { priceCart } from "@awning/core/cart.js";
import DiscountRow from "./DiscountRow.jsx";

export default function OrderDiscount({ counter, cart }) {
	const priceWith = (discount) => priceCart({ ...cart, discount }, counter.currency);
	return (
		<DiscountRow
			label="Order discount"
			value={cart.discount}
			amount={priceWith(cart.discount).orderDiscount}
			totalWith={(discount) => priceWith(discount).total}
			onChange={(discount) => counter.amend({ discount })}
		/>
	);
}
