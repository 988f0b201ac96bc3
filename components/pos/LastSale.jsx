/** The number to call out and the change to hand back, large enough to read at arm's length. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { isPositive } from "@awning/core/decimal.js";
import { PAY_METHODS } from "@awning/core/pricing.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useStyles } from "../../hooks/useStyles.js";
import { Icon, Row, Text } from "../ui/index.js";

function LastSale({ sale, style }) {
	const [format, styles] = [useFormat(), useStyles(createStyles)];
	const money = (amount) => format.money(amount, sale.currency);
	const paid = `Paid ${money(sale.total)} · ${PAY_METHODS[sale.payMethod]}`;
	const isDue = isPositive(sale.change);
	return (
		<View
			accessible
			role="status"
			aria-live="polite"
			aria-label={`Order ${sale.number}. ${paid}. Change ${money(sale.change)}`}
			style={[styles.box, style]}
		>
			<Row gap="xs">
				<Icon name="checkmark-circle" size={18} tone="success" />
				<Text variant="label" lines={1} grow>
					{paid}
				</Text>
				<Text variant="overline" tone={isDue ? "success" : "secondary"}>
					Change
				</Text>
			</Row>
			<Row gap="lg">
				<Text variant="hero" style={styles.number}>
					{sale.number}
				</Text>
				<Text variant="hero" tone={isDue ? "success" : "secondary"} align="right" fit grow>
					{money(sale.change)}
				</Text>
			</Row>
		</View>
	);
}

export default memo(LastSale);

const createStyles = ({ colors, radius, space }) =>
	StyleSheet.create({
		box: {
			justifyContent: "center",
			gap: 2,
			paddingHorizontal: space.lg,
			paddingVertical: space.sm,
			borderRadius: radius.lg,
			backgroundColor: colors.successTint,
		},
		number: { flexShrink: 0 },
	});
