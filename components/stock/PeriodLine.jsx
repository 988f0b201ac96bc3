/** One item's card in the period report, which reads from opening to closing. */
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/scales.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useLayout } from "../../hooks/theme/useLayout.js";
import { Card, Row, Text } from "../ui/index.js";
import { signed } from "./wording.js";

const COLUMNS = [
	{ key: "opening", label: "Opening", isLevel: true },
	{ key: "in", label: "In" },
	{ key: "sold", label: "Sold" },
	{ key: "used", label: "Used" },
	{ key: "wasted", label: "Wasted" },
	{ key: "moved", label: "Moved" },
	{ key: "variance", label: "Variance" },
	{ key: "closing", label: "Closing", isLevel: true, tone: "accent" },
];
// The most characters that fit when four figures share a phone's width.
const SHORT_FIGURE = 8;

export default function PeriodLine({ line, onPress }) {
	const format = useFormat();
	const { wide } = useLayout();
	const cells = COLUMNS.filter(({ key }) => line[key] !== null).map(
		({ key, label, isLevel, tone }) => {
			const number = format.number(line[key]);
			const isQuiet = !isLevel && line[key] === "0";
			return {
				label,
				text: isLevel ? number : signed(line[key], number),
				tone: isQuiet ? "muted" : tone,
			};
		},
	);
	const across = (wide ? 8 : 4) / (cells.some(({ text }) => text.length > SHORT_FIGURE) ? 2 : 1);
	return (
		<Card padding="md" onPress={onPress}>
			<Row justify="between" align="start">
				<Text variant="strong" grow>
					{line.item.name}
				</Text>
				<Text variant="caption" tone="secondary">
					in {line.item.unit}
				</Text>
			</Row>
			<View style={styles.cells}>
				{cells.map(({ label, text, tone }) => (
					<View key={label} style={{ width: `${100 / across}%` }}>
						<Text variant="tiny" tone="secondary">
							{label}
						</Text>
						<Text variant="label" tone={tone}>
							{text}
						</Text>
					</View>
				))}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	cells: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACE.sm },
});
