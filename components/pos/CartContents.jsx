/** All that a cart holds, for its sheet on a phone or its column on a tablet. */
import { useDeferredValue, useState } from "react";
import { lineKey } from "@awning/core/cart.js";
import { Button, List, Row } from "../ui/index.js";
import CartLine from "./CartLine.jsx";
import CustomerFields from "./CustomerFields.jsx";
import LineSheet from "./LineSheet.jsx";
import OrderDiscount from "./OrderDiscount.jsx";

export default function CartContents({ counter, cart }) {
	const [editing, setEditing] = useState(null);
	// On a tablet this mounts with a cart's first tap, whose line mustn't wait for the fields.
	const hasPainted = useDeferredValue(true, false);
	const footer = (
		<>
			<OrderDiscount counter={counter} cart={cart} />
			<Row>
				<Button
					grow
					variant="secondary"
					icon="pause-circle-outline"
					label="Park"
					onPress={counter.park}
				/>
				<Button grow variant="danger" icon="trash-outline" label="Clear" onPress={counter.clear} />
			</Row>
			<CustomerFields counter={counter} customer={cart.customer} note={cart.note} />
		</>
	);
	return (
		<>
			<List
				data={cart.lines}
				keyExtractor={lineKey}
				renderItem={({ item }) => <CartLine counter={counter} line={item} onEdit={setEditing} />}
				footer={hasPainted && footer}
			/>
			{editing ? (
				<LineSheet counter={counter} {...editing} onClose={() => setEditing(null)} />
			) : null}
		</>
	);
}
