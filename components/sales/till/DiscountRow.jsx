/** A discount and the `amount` that it takes off. A tap opens the sheet that sets it. */
import { useState } from "react";
import { StyleSheet } from "react-native";
import { negate } from "@awning/core/base/decimal.js";
import { t } from "@awning/core/language/messages.js";
import { useFormat } from "../../../hooks/data/useFormat.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Icon, Text, Touchable } from "../../ui/index.js";
import { discountText } from "../deals/wording.js";
import DiscountSheet from "./DiscountSheet.jsx";

export default function DiscountRow({ amount, ...discount }) {
	const { label, value } = discount;
	const format = useFormat();
	const styles = useStyles(createStyles);
	const [isOpen, setOpen] = useState(false);
	const terms = value?.name || value?.type === "percent" ? discountText(value, format) : null;
	const figure = value ? format.money(negate(amount)) : t("common.add");
	return (
		<>
			<Touchable
				label={`${label}: ${[terms, figure].filter(Boolean).join(", ")}`}
				onPress={() => setOpen(true)}
				style={styles.row}
			>
				<Icon name="pricetag-outline" tone={value ? "success" : "secondary"} />
				<Text variant="strong" grow>
					{terms ?? label}
				</Text>
				<Text variant="strong" bold tone={value ? "success" : "accent"}>
					{figure}
				</Text>
			</Touchable>
			{isOpen ? <DiscountSheet {...discount} onClose={() => setOpen(false)} /> : null}
		</>
	);
}

const createStyles = ({ colors, radius, size, space }) =>
	StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.md,
			minHeight: size.control,
			paddingHorizontal: space.lg,
			paddingVertical: space.xs,
			borderRadius: radius.lg,
			borderWidth: 1,
			borderColor: colors.hairline,
		},
	});
