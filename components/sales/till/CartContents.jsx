/** All that a cart holds, for its sheet on a phone or its column on a tablet. */
import { useCallback, useState } from "react";
import { lineKey } from "@awning/core/sales/cart.js";
import { List } from "../../ui/index.js";
import CartActions from "./CartActions.jsx";
import CartLine from "./CartLine.jsx";
import CustomerFields from "./CustomerFields.jsx";
import LineSheet from "./LineSheet.jsx";
import OrderDiscount from "./OrderDiscount.jsx";

export default function CartContents({ counter, cart }) {
	const [editing, setEditing] = useState(null);
	const renderLine = useCallback(
		({ item }) => <CartLine counter={counter} line={item} onEdit={setEditing} />,
		[counter],
	);
	const footer = (
		<>
			<OrderDiscount counter={counter} cart={cart} />
			<CartActions counter={counter} />
			<CustomerFields counter={counter} customer={cart.customer} note={cart.note} />
		</>
	);
	return (
		<>
			<List data={cart.lines} keyExtractor={lineKey} renderItem={renderLine} footer={footer} />
			{editing ? (
				<LineSheet counter={counter} {...editing} onClose={() => setEditing(null)} />
			) : null}
		</>
	);
}
