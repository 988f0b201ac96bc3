/** The number to call out and the change to hand back, large enough to read at arm's length. */
import { StyleSheet, View } from "react-native";
import { isPositive, sum } from "@awning/core/base/decimal.js";
import { methodNames, moneyOf, paymentsOf } from "@awning/core/sales/payments.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Icon, Row, Text } from "../../ui/index.js";
import { useAnnouncement } from "../../ui/text/useAnnouncement.js";

export default function LastSale({ sale, style }) {
	const format = useFormat();
	const styles = useStyles(createStyles);
	const money = (amount) => format.money(amount, sale.currency);
	const payments = paymentsOf(sale);
	const paid = `Paid ${money(sum(payments.map(moneyOf)))} · ${methodNames(payments)}`;
	const change = money(sale.change);
	const changeTone = isPositive(sale.change) ? "success" : "secondary";
	const spoken = `Order ${sale.number}. ${paid}. Change ${change}`;
	useAnnouncement(spoken);
	return (
		<View accessible role="status" aria-label={spoken} style={[styles.box, style]}>
			<Row gap="xs">
				<Icon name="checkmark-circle" size={18} tone="success" />
				<Text variant="label" lines={1} grow>
					{paid}
				</Text>
				<Text variant="overline" tone={changeTone}>
					Change
				</Text>
			</Row>
			<Row gap="lg">
				<Text variant="hero" style={styles.number}>
					{sale.number}
				</Text>
				<Text variant="hero" tone={changeTone} align="right" fit grow>
					{change}
				</Text>
			</Row>
		</View>
	);
}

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
