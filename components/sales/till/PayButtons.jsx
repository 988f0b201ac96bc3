/** The two ways out of a cart: the checkout, or exact cash in one tap. */
import { StyleSheet } from "react-native";
import { SPACE } from "../../../constants/scales.js";
import { Button, Row } from "../../ui/index.js";
import PayButton from "./PayButton.jsx";

export default function PayButtons({ till, disabled, onCheckout }) {
	const shared = { large: true, grow: true, disabled, style: styles.button };
	return (
		<Row align="stretch">
			<Button {...shared} variant="secondary" label="Checkout" onPress={onCheckout} />
			<PayButton {...shared} icon="cash-outline" label="Exact cash" onPress={() => till.pay()} />
		</Row>
	);
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACE.sm } });
