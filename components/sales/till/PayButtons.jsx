/** The two ways out of a cart: the checkout, or exact cash in one tap. */
import { Button, Row } from "../../ui/index.js";

export default function PayButtons({ till, disabled, onCheckout }) {
	const shared = { large: true, grow: true, disabled };
	return (
		<Row align="stretch">
			<Button {...shared} variant="secondary" label="Checkout" onPress={onCheckout} />
			<Button {...shared} icon="cash-outline" label="Exact cash" onPress={() => till.pay()} />
		</Row>
	);
}
