/** One item of a count in progress. The rows of a kind join into one card under its name. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { ITEM_KINDS } from "@awning/core/stock/stock.js";
import { likelyCount } from "@awning/core/stock/countDraft.js";
import { QUANTITY_STEPS } from "../../constants/quantitySteps.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useCountLine } from "../../hooks/stock/useStockCount.js";
import { useStyles } from "../../hooks/theme/useStyles.js";
import { SectionLabel, Stepper, Text, Touchable } from "../ui/index.js";
import { describeMoved, signed, varianceTone } from "./wording.js";

function CountRow({ item, isFirst, isLast, locationId, onOpen }) {
	const format = useFormat();
	const styles = useStyles(createStyles);
	const { counted, expected, moved, variance, entered, enter } = useCountLine(locationId, item.id);
	function outcome() {
		if (counted === "") return t("stock.notCounted");
		if (expected === null) return t("count.first");
		if (variance === "0") return t("count.line.matches");
		return signed(variance, format.qty(variance, item.unit));
	}
	return (
		<>
			{isFirst ? (
				<View style={styles.heading}>
					<SectionLabel>{ITEM_KINDS[item.kind].plural}</SectionLabel>
				</View>
			) : null}
			<View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
				<Touchable onPress={() => onOpen(item)} style={styles.words}>
					<Text variant="strong" lines={3}>
						{item.name}
					</Text>
					{expected === null ? null : (
						<Text variant="caption" tone="secondary">
							{t("count.line.expectedQty", { qty: format.qty(expected, item.unit) })}
						</Text>
					)}
					<Text variant="caption" tone={variance ? varianceTone(variance) : "muted"}>
						{outcome()}
					</Text>
					{moved === "0" ? null : (
						<Text variant="caption" tone="secondary">
							{describeMoved(format, item, entered, moved)}
						</Text>
					)}
				</Touchable>
				<Stepper
					label={t("count.line.stepper", { name: item.name })}
					value={counted}
					unread={entered?.unread}
					onChange={(figure, text) => enter(figure ? { counted: figure } : { unread: text })}
					start={likelyCount(expected)}
					step={QUANTITY_STEPS[item.unit]}
					edited={counted !== ""}
				/>
			</View>
		</>
	);
}

export default memo(CountRow);

const createStyles = ({ colors, radius, space, textScale }) =>
	StyleSheet.create({
		heading: { paddingBottom: space.md },
		row: {
			flexDirection: "row",
			flexWrap: "wrap",
			alignItems: "center",
			justifyContent: "flex-end",
			gap: space.sm,
			paddingHorizontal: space.md,
			paddingVertical: space.sm,
			backgroundColor: colors.card,
			borderColor: colors.hairline,
			borderWidth: 1,
			borderTopWidth: 0,
		},
		first: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
		last: {
			marginBottom: space.lg,
			borderBottomLeftRadius: radius.lg,
			borderBottomRightRadius: radius.lg,
		},
		// A stepper that would squeeze the name further drops to a line of its own.
		words: { flexGrow: 1, flexBasis: 92 * textScale },
	});
