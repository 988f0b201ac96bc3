/** Says that a discount is on until closing, and ends it. */
import { StyleSheet } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { discountLeftOn } from "@awning/core/sales/savedDiscounts.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useAll } from "../../../hooks/data/useRecords.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Button, Icon, Row, Stack, Text } from "../../ui/index.js";
import { discountText } from "../deals/wording.js";

export default function DiscountLeftOn({ till, place }) {
	const format = useFormat();
	const styles = useStyles(createStyles);
	const discount = discountLeftOn(useAll("savedDiscount"), place);
	if (!discount) return null;
	return (
		<Row role="status" style={styles.strip}>
			<Icon name="pricetag-outline" tone="success" />
			<Stack grow gap="none">
				<Text variant="label" lines={2}>
					{discountText(discount, format)}
				</Text>
				<Text variant="caption">{t("till.discount.leftOn")}</Text>
			</Stack>
			<Button
				compact
				variant="secondary"
				label={t("till.discount.end")}
				onPress={() => till.endDiscount(discount)}
			/>
		</Row>
	);
}

const createStyles = ({ radius, space, tones }) =>
	StyleSheet.create({
		strip: { paddingLeft: space.md, borderRadius: radius.lg, backgroundColor: tones.success.tint },
	});
