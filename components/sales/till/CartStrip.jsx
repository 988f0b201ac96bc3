/** The cart above a phone's tabs. Between carts it shows the last sale, at the same height. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { useLastSale } from "../../../hooks/sales/useLastSale.js";
import { useCart, useHasCart } from "../../../hooks/sales/useTill.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Icon, Stack, Text } from "../../ui/index.js";
import CartSummary from "./CartSummary.jsx";
import ChangeReminder from "./ChangeReminder.jsx";
import EatInChip from "./EatInChip.jsx";
import LastSale from "./LastSale.jsx";
import PayButtons from "./PayButtons.jsx";
import TotalRow from "./TotalRow.jsx";

// With a cart, at the normal text size. Larger text is measured.
const USUAL_HEIGHT = 125;

function BetweenCarts({ till }) {
	const { sale, isSaving } = useLastSale(till);
	const styles = useStyles(createStyles);
	if (sale) return <LastSale sale={sale} style={styles.fill} />;
	return (
		<Stack grow gap="xs" align="center" justify="center">
			<Icon name="basket-outline" size={28} tone="muted" />
			<Text tone="secondary" align="center">
				{isSaving ? t("till.cart.saving") : t("till.cart.prompt")}
			</Text>
		</Stack>
	);
}

function CartHeading({ till, onOpen }) {
	const cart = useCart(till);
	const styles = useStyles(createStyles);
	if (!cart) return null;
	return (
		<TotalRow
			style={styles.top}
			total={<CartSummary cart={cart} currency={till.currency} onOpen={onOpen} />}
		>
			<ChangeReminder till={till} />
			<EatInChip till={till} cart={cart} />
		</TotalRow>
	);
}

/** Its `children` are only hidden between carts, as drawing them anew slows an order's first tap. */
function Strip({ till, children }) {
	const hasCart = useHasCart(till);
	const styles = useStyles(createStyles);
	const [height, setHeight] = useState(USUAL_HEIGHT);
	function keepHeight({ nativeEvent: { layout } }) {
		if (layout.height > 0) setHeight(layout.height);
	}
	return (
		<>
			{hasCart ? null : (
				<View style={[styles.strip, styles.betweenCarts, { minHeight: height }]}>
					<BetweenCarts till={till} />
				</View>
			)}
			<View style={[styles.strip, !hasCart && styles.hidden]} onLayout={keepHeight}>
				{children}
			</View>
		</>
	);
}

export default function CartStrip({ till, isClosed, onOpen, onCheckout }) {
	return (
		<Strip till={till}>
			<CartHeading till={till} onOpen={onOpen} />
			<PayButtons till={till} disabled={isClosed} onCheckout={onCheckout} />
		</Strip>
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
		betweenCarts: { paddingTop: space.md, paddingBottom: space.md },
		hidden: { display: "none" },
		top: { paddingVertical: 2 },
		fill: { flexGrow: 1 },
	});
