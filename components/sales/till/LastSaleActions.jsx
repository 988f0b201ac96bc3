/** Undo and Receipt, beside or below the last sale. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { useOrderActions } from "../../../hooks/sales/useOrderActions.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Text, Touchable } from "../../ui/index.js";
import ReceiptSheet from "../orders/ReceiptSheet.jsx";
import UndoSaleSheet from "./UndoSaleSheet.jsx";

const SHEETS = { undo: UndoSaleSheet, receipt: ReceiptSheet };

function Action({ words, style, ...rest }) {
	const styles = useStyles(createStyles);
	return (
		<Touchable style={[styles.action, style]} pressedStyle={styles.pressed} {...rest}>
			<Text variant="label" bold>
				{words}
			</Text>
		</Touchable>
	);
}

export default function LastSaleActions({ order, isBelow }) {
	const styles = useStyles(createStyles);
	const { canVoid } = useOrderActions(order);
	const [opened, open] = useState(null);
	const OpenSheet = SHEETS[opened];
	return (
		<View style={isBelow ? styles.below : styles.beside}>
			{canVoid ? (
				<Action
					words={t("common.undo")}
					label={t("till.undo.action")}
					style={isBelow ? styles.left : styles.upper}
					onPress={() => open("undo")}
				/>
			) : null}
			<Action words={t("orders.receipt.title")} onPress={() => open("receipt")} />
			{OpenSheet ? <OpenSheet order={order} onClose={() => open(null)} /> : null}
		</View>
	);
}

const createStyles = ({ colors, size, space }) =>
	StyleSheet.create({
		beside: { borderLeftWidth: 2, borderColor: colors.card },
		below: { flexDirection: "row", width: "100%", borderTopWidth: 2, borderColor: colors.card },
		action: {
			flexGrow: 1,
			alignItems: "center",
			justifyContent: "center",
			minHeight: size.target,
			paddingHorizontal: space.md,
		},
		upper: { borderBottomWidth: 2, borderColor: colors.card },
		left: { borderRightWidth: 2, borderColor: colors.card },
		pressed: { backgroundColor: colors.hairline },
	});
