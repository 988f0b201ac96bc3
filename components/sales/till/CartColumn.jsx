/** The cart beside a tablet's grid. Between carts it shows the last sale. */
import { memo, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { newCart } from "@awning/core/sales/cart.js";
import { useCart } from "../../../hooks/sales/useTill.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLastSale } from "../../../hooks/sales/useLastSale.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { EmptyState, Row, Stack, Text } from "../../ui/index.js";
import CartContents from "./CartContents.jsx";
import ChangeReminder from "./ChangeReminder.jsx";
import LastSale from "./LastSale.jsx";
import PayButtons from "./PayButtons.jsx";
import TwoFaces from "./TwoFaces.jsx";
import { cartWords } from "./wording.js";

const NO_CART = newCart(null);
const NOTHING_YET = (
	<EmptyState
		icon="basket-outline"
		tone="neutral"
		title="The cart is empty"
		message="Tap a product to start an order."
	/>
);

function CartColumn({ counter, width, isClosed, onCheckout }) {
	const format = useFormat();
	const styles = useStyles(createStyles);
	const cart = useCart(counter);
	const { sale } = useLastSale(counter);
	const { count, total, spoken } = cartWords(cart, counter.currency, format);
	const isEmpty = !cart;
	// A field that goes out of sight would keep the keyboard.
	useEffect(() => {
		if (isEmpty) Keyboard.dismiss();
	}, [isEmpty]);

	return (
		<View role="group" aria-label={spoken} style={[styles.column, { width }]}>
			<View style={styles.body}>
				<TwoFaces counter={counter} back={NOTHING_YET} style={styles.body}>
					<CartContents counter={counter} cart={cart ?? NO_CART} />
				</TwoFaces>
			</View>
			<Stack padding="lg" style={styles.foot}>
				{sale && !cart ? (
					<LastSale sale={sale} />
				) : (
					<Row>
						<Stack grow gap="none">
							<Text variant="caption" tone="secondary">
								Total for {count}
							</Text>
							<Text variant="amount" tone="accent" fit>
								{total}
							</Text>
						</Stack>
						<ChangeReminder counter={counter} />
					</Row>
				)}
				<PayButtons counter={counter} disabled={!cart || isClosed} onCheckout={onCheckout} />
			</Stack>
		</View>
	);
}

export default memo(CartColumn);

const createStyles = ({ colors }) =>
	StyleSheet.create({
		column: { borderLeftWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
		body: { flex: 1, overflow: "hidden" },
		foot: { borderTopWidth: 1, borderColor: colors.hairline },
	});
