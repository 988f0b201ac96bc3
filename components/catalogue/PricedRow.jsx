/** A product or variant as a row: its name and price, over its cost and margin. */
import { StyleSheet } from "react-native";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useStyles } from "../../hooks/theme/useStyles.js";
import { Row, Text, Touchable } from "../ui/index.js";
import { marginWords } from "./wording.js";

export default function PricedRow({ name, margins, onPress, children }) {
	const styles = useStyles(createStyles);
	const { price, cost, hasCost, margin, tone } = marginWords(margins, useFormat());
	return (
		<Touchable onPress={onPress} style={styles.row} pressedStyle={styles.pressed}>
			<Row wrap gap="none" align="start" style={styles.line}>
				<Text variant="strong" lines={3} style={styles.start}>
					{name}
				</Text>
				<Text variant="strong" bold align="right" style={styles.end}>
					{price}
				</Text>
			</Row>
			<Row wrap gap="none" justify="between" style={styles.line}>
				<Text variant="caption" tone={hasCost ? "secondary" : "accent"}>
					{cost}
				</Text>
				<Text variant="label" tone={tone}>
					{margin}
				</Text>
			</Row>
			{children}
		</Touchable>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		row: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
		pressed: { backgroundColor: colors.neutralTint },
		end: { marginLeft: "auto" },
		line: { columnGap: space.md },
		// A price that would squeeze the name further drops to a line of its own.
		start: { flexGrow: 1, flexBasis: "40%" },
	});
