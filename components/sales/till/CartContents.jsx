/** All that a cart holds, for its sheet on a phone or its column on a tablet. */
import { useState } from "react";
import { lineKey, priceCartLines } from "@awning/core/sales/cart.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { List } from "../../ui/index.js";
import CartActions from "./CartActions.jsx";
import CartLine from "./CartLine.jsx";
import CustomerFields from "./CustomerFields.jsx";
import LineSheet from "./LineSheet.jsx";
import OrderDiscount from "./OrderDiscount.jsx";
import { dealsText } from "./wording.js";

export default function CartContents({ till, cart }) {
	const format = useFormat();
	const [editing, setEditing] = useState(null);
	const priced = priceCartLines(cart, till.currency);
	const renderLine = ({ item, index }) => (
		<CartLine
			till={till}
			line={item}
			amount={priced[index].total}
			deals={dealsText(priced[index].deals, item, format)}
			onEdit={setEditing}
		/>
	);
	const footer = (
		<>
			<OrderDiscount till={till} cart={cart} />
			<CartActions till={till} />
			<CustomerFields till={till} customer={cart.customer} note={cart.note} />
		</>
	);
	return (
		<>
			<List data={cart.lines} keyExtractor={lineKey} renderItem={renderLine} footer={footer} />
			{editing ? <LineSheet till={till} {...editing} onClose={() => setEditing(null)} /> : null}
		</>
	);
}
