/** The last sale's change, kept in view while the next order is rung up. */
import { StyleSheet, View } from "react-native";
import { isPositive } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { useLastSale } from "../../../hooks/sales/useLastSale.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Text } from "../../ui/index.js";

export default function ChangeReminder({ till }) {
	const { sale } = useLastSale(till);
	const format = useFormat();
	const styles = useStyles(createStyles);
	if (!sale || !isPositive(sale.change)) return null;
	return (
		<View accessible style={styles.reminder}>
			<Text variant="tiny" tone="success" align="right" lines={1}>
				{t("till.lastSale.changeOf", { number: sale.number })}
			</Text>
			<Text variant="subtitle" tone="success" align="right" fit>
				{format.money(sale.change, sale.currency)}
			</Text>
		</View>
	);
}

const createStyles = ({ colors, radius }) =>
	StyleSheet.create({
		reminder: {
			maxWidth: "40%",
			paddingHorizontal: 10,
			paddingVertical: 2,
			borderRadius: radius.md,
			backgroundColor: colors.successTint,
		},
	});
