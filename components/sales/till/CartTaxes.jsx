/** A cart's tax, in a row for each rate. */
import { taxesOfCart } from "@awning/core/sales/cart.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { taxRows } from "../../../src/documents/receiptMoney.js";
import { LedgerRow } from "../../ui/index.js";

export default function CartTaxes({ till, cart }) {
	const { money } = useFormat();
	return taxRows(taxesOfCart(cart, till.currency), money).map((row) => (
		<LedgerRow key={row.label} {...row} />
	));
}
