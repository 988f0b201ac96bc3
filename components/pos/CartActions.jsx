/** What can be done to a whole cart: discount it, park it or clear it. */
import { memo } from "react";
import { Button, Row } from "../ui/index.js";
import OrderDiscount from "./OrderDiscount.jsx";

function CartActions({ counter, cart }) {
	return (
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
		</>
	);
}

export default memo(CartActions);
