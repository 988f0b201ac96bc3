/** The cart above a phone's tabs. Between carts it shows the last sale, at the same height. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useLastSale } from "../../../hooks/sales/useLastSale.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Icon, Row, Stack, Text } from "../../ui/index.js";
import CartSummary from "./CartSummary.jsx";
import ChangeReminder from "./ChangeReminder.jsx";
import LastSale from "./LastSale.jsx";
import PayButtons from "./PayButtons.jsx";
import TwoFaces from "./TwoFaces.jsx";

function BetweenCarts({ counter }) {
	const { sale, isSaving } = useLastSale(counter);
	const styles = useStyles(createStyles);
	if (sale) return <LastSale sale={sale} style={styles.fill} />;
	return (
		<Stack grow gap="xs" align="center" justify="center">
			<Icon name="basket-outline" size={28} tone="muted" />
			<Text tone="secondary" align="center">
				{isSaving ? "Saving the sale…" : "Tap a product to start an order"}
			</Text>
		</Stack>
	);
}

function CartStrip({ counter, isClosed, onOpen, onCheckout }) {
	const styles = useStyles(createStyles);
	return (
		<View style={styles.strip}>
			<TwoFaces counter={counter} back={<BetweenCarts counter={counter} />} backStyle={styles.back}>
				<Row style={styles.top}>
					<CartSummary counter={counter} onOpen={onOpen} />
					<ChangeReminder counter={counter} />
				</Row>
				<PayButtons counter={counter} disabled={isClosed} onCheckout={onCheckout} />
			</TwoFaces>
		</View>
	);
}

export default memo(CartStrip);

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		strip: {
			paddingHorizontal: space.lg,
			paddingBottom: space.sm,
			borderTopWidth: 1,
			borderColor: colors.hairline,
			backgroundColor: colors.card,
		},
		back: { paddingHorizontal: space.lg, paddingVertical: space.md },
		top: { paddingVertical: 2 },
		fill: { flex: 1 },
	});
