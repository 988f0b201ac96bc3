/** The cart, opened from its strip on a phone. */
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { LedgerRow, Sheet } from "../../ui/index.js";
import CartContents from "./CartContents.jsx";
import CartTaxes from "./CartTaxes.jsx";
import EatInChip from "./EatInChip.jsx";
import PayButtons from "./PayButtons.jsx";
import TotalRow from "./TotalRow.jsx";
import { cartWords } from "./wording.js";

export default function CartSheet({ till, cart, isClosed, onCheckout, onClose }) {
	const { count, total } = cartWords(cart, till.currency, useFormat());
	const footer = (
		<>
			<CartTaxes till={till} cart={cart} />
			<TotalRow total={<LedgerRow total label={t("common.total")} value={total} />}>
				<EatInChip till={till} cart={cart} />
			</TotalRow>
			<PayButtons till={till} disabled={isClosed} onCheckout={onCheckout} />
		</>
	);
	return (
		<Sheet
			title={t("till.cart.title")}
			subtitle={t("common.itemCount", { count })}
			scroll={false}
			padded={false}
			footer={footer}
			onClose={onClose}
		>
			<CartContents till={till} cart={cart} />
		</Sheet>
	);
}
