/** One item's card in the period report, which reads from opening to closing. */
import { StyleSheet, View } from "react-native";
import { shownUnit } from "@awning/core/catalogue/units.js";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { SIZE, SPACE } from "../../constants/scales.js";
import { useFormat } from "../../hooks/data/useFormat.js";
import { useLayout } from "../../hooks/theme/useLayout.js";
import { Card, Row, Text, useTextWidth } from "../ui/index.js";
import { signed } from "./wording.js";

const COLUMNS = translated([
	{ key: "opening", label: phrase("stock.period.opening"), isLevel: true },
	{ key: "in", label: phrase("stock.period.in") },
	{ key: "sold", label: phrase("stock.period.sold") },
	{ key: "used", label: phrase("stock.period.used") },
	{ key: "wasted", label: phrase("stock.period.wasted") },
	{ key: "moved", label: phrase("stock.period.moved") },
	{ key: "variance", label: phrase("count.variance") },
	{ key: "closing", label: phrase("stock.period.closing"), isLevel: true, tone: "accent" },
]);

export default function PeriodLine({ line, onPress }) {
	const format = useFormat();
	const { width } = useLayout();
	const { widestWord } = useTextWidth("tiny");
	const { widthOf } = useTextWidth("label");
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
	const labelWidth = widestWord(cells.map(({ label }) => label));
	const cellWidth = Math.max(labelWidth, ...cells.map(({ text }) => widthOf(text))) + SPACE.xs;
	const room = Math.min(width, SIZE.page) - 2 * (SPACE.lg + SPACE.md);
	const across = [8, 4, 3].find((count) => count * cellWidth <= room) ?? 2;
	return (
		<Card padding="md" onPress={onPress}>
			<Row justify="between" align="start">
				<Text variant="strong" grow>
					{line.item.name}
				</Text>
				<Text variant="caption" tone="secondary">
					{t("stock.period.inUnit", { unit: shownUnit(line.item.unit) })}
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
