/** The cart above a phone's tabs. Between carts it shows the last sale, at the same height. */
import { Platform, StyleSheet, View } from "react-native";
import { useCounterState } from "../../hooks/pos/useCounter.js";
import { useLastSale } from "../../hooks/pos/useLastSale.js";
import { useStyles } from "../../hooks/useStyles.js";
import { Icon, Row, Stack, Text } from "../ui/index.js";
import CartSummary from "./CartSummary.jsx";
import ChangeReminder from "./ChangeReminder.jsx";
import LastSale from "./LastSale.jsx";
import PayButtons from "./PayButtons.jsx";

export default function CartStrip({ counter, isClosed, onOpen, onCheckout }) {
	const styles = useStyles(createStyles);
	const hasCart = useCounterState(counter, ({ cart }) => Boolean(cart));
	const { sale, isSaving } = useLastSale(counter);

	// The cart and the sale take turns at every order, so each is hidden rather than built again.
	return (
		<View style={styles.strip}>
			<View aria-hidden={!hasCart} collapsable={false} style={!hasCart && styles.unseen}>
				<Row style={styles.top}>
					<CartSummary counter={counter} onOpen={onOpen} />
					<ChangeReminder sale={sale} />
				</Row>
				<PayButtons counter={counter} disabled={isClosed} onCheckout={onCheckout} />
			</View>
			<View
				aria-hidden={hasCart}
				collapsable={false}
				style={[styles.over, hasCart && styles.unseen]}
			>
				{sale ? (
					<LastSale sale={sale} style={styles.fill} />
				) : (
					<Stack grow gap="xs" align="center" justify="center">
						<Icon name="basket-outline" size={28} tone="muted" />
						<Text tone="secondary" align="center">
							{isSaving ? "Saving the sale…" : "Tap a product to start an order"}
						</Text>
					</Stack>
				)}
			</View>
		</View>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		strip: {
			paddingHorizontal: space.lg,
			paddingBottom: space.sm,
			borderTopWidth: 1,
			borderColor: colors.hairline,
			backgroundColor: colors.card,
		},
		unseen: Platform.select({
			web: { visibility: "hidden" },
			default: { opacity: 0, pointerEvents: "none" },
		}),
		over: {
			position: "absolute",
			top: space.md,
			bottom: space.md,
			left: space.lg,
			right: space.lg,
		},
		top: { paddingVertical: 2 },
		fill: { flex: 1 },
	});
