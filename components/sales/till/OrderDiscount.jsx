/** The discount on a whole cart. */
import { memo } from "react";
import { t } from "@awning/core/language/messages.js";
import { priceCart } from "@awning/core/sales/cart.js";
import DiscountRow from "./DiscountRow.jsx";

function OrderDiscount({ till, cart }) {
	const priceWith = (discount) => priceCart({ ...cart, discount }, till.currency);
	return (
		<DiscountRow
			label={t("till.discount.onOrder")}
			value={cart.discount}
			amount={priceWith(cart.discount).orderDiscount}
			totalWith={(discount) => priceWith(discount).total}
			onLeaveOn={till.leaveDiscountOn}
			onChange={(discount) => till.amend({ discount })}
		/>
	);
}

export default memo(OrderDiscount);
