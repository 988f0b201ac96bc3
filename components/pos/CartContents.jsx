/** All that a cart holds, for its sheet on a phone or its column on a tablet. */
import { useDeferredValue, useState } from "react";
import { lineKey } from "@awning/core/cart.js";
import { List } from "../ui/index.js";
import CartActions from "./CartActions.jsx";
import CartLine from "./CartLine.jsx";
import CustomerFields from "./CustomerFields.jsx";
import LineSheet from "./LineSheet.jsx";

export default function CartContents({ counter, cart }) {
	const [editing, setEditing] = useState(null);
	// On a tablet this follows every tap on the grid, so the lines are painted before the rest.
	const paintedCart = useDeferredValue(cart, null);
	const footer = paintedCart && (
		<>
			<CartActions counter={counter} cart={paintedCart} />
			<CustomerFields counter={counter} customer={cart.customer} note={cart.note} />
		</>
	);
	return (
		<>
			<List
				data={cart.lines}
				keyExtractor={lineKey}
				renderItem={({ item }) => <CartLine counter={counter} line={item} onEdit={setEditing} />}
				footer={footer}
			/>
			{editing ? (
				<LineSheet counter={counter} {...editing} onClose={() => setEditing(null)} />
			) : null}
		</>
	);
}
