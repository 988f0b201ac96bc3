/** The cart beside a tablet's grid. Between carts it shows the last sale. */
import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { useCart, useHasCart } from "../../../hooks/sales/useTill.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useLastSale } from "../../../hooks/sales/useLastSale.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { EmptyState, Stack, Text } from "../../ui/index.js";
import CartContents from "./CartContents.jsx";
import CartTaxes from "./CartTaxes.jsx";
import ChangeReminder from "./ChangeReminder.jsx";
import EatInChip from "./EatInChip.jsx";
import LastSale from "./LastSale.jsx";
import PayButtons from "./PayButtons.jsx";
import TotalRow from "./TotalRow.jsx";
import { cartWords } from "./wording.js";

function Column({ till, width, children }) {
	const format = useFormat();
	const styles = useStyles(createStyles);
	const cart = useCart(till);
	const { sale } = useLastSale(till);
	const { count, total, spoken } = cartWords(cart, till.currency, format);
	const isEmpty = !cart;
	// The next order starts with the whole grid in view.
	useEffect(() => {
		if (isEmpty) Keyboard.dismiss();
	}, [isEmpty]);

	return (
		<View role="group" aria-label={spoken} style={[styles.column, { width }]}>
			<View style={styles.body}>
				{cart ? (
					<CartContents till={till} cart={cart} />
				) : (
					<EmptyState
						icon="basket-outline"
						tone="neutral"
						title={t("till.cart.empty")}
						message={t("till.cart.emptyHint")}
					/>
				)}
			</View>
			<Stack padding="lg" style={styles.foot}>
				{cart ? <CartTaxes till={till} cart={cart} /> : null}
				{sale && !cart ? (
					<LastSale sale={sale} />
				) : (
					<TotalRow
						total={
							<>
								<Text variant="caption" tone="secondary">
									{t("till.cart.totalFor", { count })}
								</Text>
								<Text variant="amount" tone="accent" fit>
									{total}
								</Text>
							</>
						}
					>
						<ChangeReminder till={till} />
						<EatInChip till={till} cart={cart} />
					</TotalRow>
				)}
				{children}
			</Stack>
		</View>
	);
}

export default function CartColumn({ till, width, isClosed, onCheckout }) {
	const hasCart = useHasCart(till);
	return (
		<Column till={till} width={width}>
			<PayButtons till={till} disabled={!hasCart || isClosed} onCheckout={onCheckout} />
		</Column>
	);
}

const createStyles = ({ colors }) =>
	StyleSheet.create({
		column: { borderLeftWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
		body: { flex: 1, overflow: "hidden" },
		foot: { borderTopWidth: 1, borderColor: colors.hairline },
	});
