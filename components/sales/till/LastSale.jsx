/** The number to call out and the change to hand back, large enough to read at arm's length. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { isPositive } from "@awning/core/base/decimal.js";
import { PAY_METHODS } from "@awning/core/sales/pricing.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Blank, Blanks, Icon, Row, Text } from "../../ui/index.js";

const Layout = memo(function Layout({ changeTone }) {
	const styles = useStyles(createStyles);
	return (
		<>
			<Row gap="xs">
				<Icon name="checkmark-circle" size={18} tone="success" />
				<Text variant="label" lines={1} grow>
					<Blank name="paid" />
				</Text>
				<Text variant="overline" tone={changeTone}>
					Change
				</Text>
			</Row>
			<Row gap="lg">
				<Text variant="hero" style={styles.number}>
					<Blank name="number" />
				</Text>
				<Text variant="hero" tone={changeTone} align="right" fit grow>
					<Blank name="change" />
				</Text>
			</Row>
		</>
	);
});

function LastSale({ sale, style }) {
	const format = useFormat();
	const styles = useStyles(createStyles);
	const money = (amount) => format.money(amount, sale.currency);
	const paid = `Paid ${money(sale.total)} · ${PAY_METHODS[sale.payMethod]}`;
	const change = money(sale.change);
	return (
		<View
			accessible
			role="status"
			aria-live="polite"
			aria-label={`Order ${sale.number}. ${paid}. Change ${change}`}
			style={[styles.box, style]}
		>
			<Blanks paid={paid} number={sale.number} change={change}>
				<Layout changeTone={isPositive(sale.change) ? "success" : "secondary"} />
			</Blanks>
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
