/** A tip: a usual share of the total, or typed. `tip` is the amount that `value` was read as. */
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { quickTips } from "@awning/core/sales/checkout.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import MoneyField from "../../fields/MoneyField.jsx";
import { Chip, FieldFrame, Row } from "../../ui/index.js";

export default function TipField({ total, currency, tip, value, onChange, error }) {
	const format = useFormat();
	const styles = useStyles(createStyles);
	return (
		<FieldFrame error={error}>
			<Row wrap align="end" gap="xs">
				<View style={styles.field}>
					<MoneyField
						label={t("payment.tip")}
						placeholder={t("payment.noTipOrFee")}
						value={value}
						onChange={onChange}
					/>
				</View>
				<Row gap="xs">
					{quickTips(total, currency).map((usual) => {
						const isChosen = value !== "" && usual.tip === tip;
						return (
							<Chip
								key={usual.percent}
								label={format.percent(usual.percent)}
								selected={isChosen}
								onPress={() => onChange(isChosen ? "" : format.typed(usual.tip))}
							/>
						);
					})}
				</Row>
			</Row>
		</FieldFrame>
	);
}

// The chips drop under the field before they hide any of its digits.
const createStyles = ({ textScale }) =>
	StyleSheet.create({ field: { flexGrow: 1, flexBasis: 116 * textScale } });
