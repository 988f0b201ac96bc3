/** The cart above a phone's tabs. Between carts it shows the last sale, at the same height. */
import { StyleSheet, View } from "react-native";
import { countOf, priceCart } from "@awning/core/cart.js";
import { useCart } from "../../hooks/pos/useCounter.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useLastSale } from "../../hooks/pos/useLastSale.js";
import { useStyles } from "../../hooks/useStyles.js";
import { plural } from "../../utils/format.js";
import { Icon, Row, Stack, Text, Touchable } from "../ui/index.js";
import { linesText } from "./wording.js";
import ChangeReminder from "./ChangeReminder.jsx";
import LastSale from "./LastSale.jsx";
import PayButtons from "./PayButtons.jsx";

export default function CartStrip({ counter, isClosed, onOpen, onCheckout }) {
	const [format, styles] = [useFormat(), useStyles(createStyles)];
	const [cart, { sale, isSaving }] = [useCart(counter), useLastSale(counter)];
	const lines = cart?.lines ?? [];
	const contents = linesText(lines) || "Empty";
	const total = format.money(cart ? priceCart(cart, counter.currency).total : "0");

	return (
		<View style={styles.strip}>
			<View aria-hidden={!cart} style={cart ? null : styles.unseen}>
				<Row style={styles.top}>
					<Touchable
						label={`Cart: ${plural(countOf(lines), "item")}, ${total}. ${contents}`}
						disabled={!cart}
						onPress={onOpen}
						style={styles.summary}
					>
						<Icon name="chevron-up-circle-outline" size={28} tone="accent" />
						<Stack grow gap="none">
							<Text variant="heading" fit>
								{total}
							</Text>
							<Text variant="caption" tone="secondary" lines={1}>
								{contents}
							</Text>
						</Stack>
					</Touchable>
					<ChangeReminder sale={sale} />
				</Row>
				<PayButtons counter={counter} disabled={!cart || isClosed} onCheckout={onCheckout} />
			</View>
			{!cart && sale ? <LastSale sale={sale} style={styles.over} /> : null}
			{!cart && !sale ? (
				<Stack gap="xs" align="center" justify="center" style={styles.over}>
					<Icon name="basket-outline" size={28} tone="muted" />
					<Text tone="secondary" align="center">
						{isSaving ? "Saving the sale…" : "Tap a product to start an order"}
					</Text>
				</Stack>
			) : null}
		</View>
	);
}

const createStyles = ({ colors, size, space }) =>
	StyleSheet.create({
		strip: {
			paddingHorizontal: space.lg,
			paddingBottom: space.sm,
			borderTopWidth: 1,
			borderColor: colors.hairline,
			backgroundColor: colors.card,
		},
		unseen: { opacity: 0 },
		over: {
			position: "absolute",
			top: space.md,
			bottom: space.md,
			left: space.lg,
			right: space.lg,
		},
		top: { paddingVertical: 2 },
		summary: {
			flex: 1,
			flexDirection: "row",
			alignItems: "center",
			gap: space.sm,
			minHeight: size.selling,
		},
	});
