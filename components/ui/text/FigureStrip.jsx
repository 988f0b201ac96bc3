/** Two to four labelled figures on one card. Those that would be squeezed go two to a row. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import RowGroup from "../layout/RowGroup.jsx";
import Text from "./Text.jsx";
import { useTextWidth } from "./useTextWidth.js";

// The least room for a character, as a part of the type's size, before a figure looks shrunken.
const CHARACTER_WIDTH = 0.45;

export default function FigureStrip({ figures }) {
	const styles = useStyles(createStyles);
	const { width, wide } = useLayout();
	const { space, type } = useTheme();
	const { widestWord } = useTextWidth("caption");
	const [room, setRoom] = useState(width - 2 * space.lg);
	const longest = Math.max(...figures.map(({ value }) => String(value).length));
	const figureWidth = longest * type.subtitle.fontSize * CHARACTER_WIDTH;
	const wordWidth = widestWord(figures.flatMap(({ label, hint }) => [label, hint || ""]));
	const needed = Math.max(figureWidth, wordWidth) + 2 * space.md;
	const fits = figures.length * needed <= room && (wide || figures.length < 4);
	const rows = fits || figures.length < 3 ? [figures] : [figures.slice(0, 2), figures.slice(2)];

	return (
		<RowGroup>
			{rows.map((row, rowIndex) => (
				<View
					key={rowIndex}
					onLayout={(event) => setRoom(event.nativeEvent.layout.width || room)}
					style={styles.row}
				>
					{row.map(({ label, value, tone, hint }, index) => (
						<View
							key={label}
							accessible
							role="group"
							aria-label={`${label}: ${value}`}
							accessibilityHint={hint || undefined}
							style={[styles.figure, index > 0 && styles.divided]}
						>
							<Text variant="subtitle" tone={tone} fit>
								{value}
							</Text>
							<Text variant="caption" tone="secondary">
								{label}
							</Text>
							{hint ? (
								<Text variant="tiny" tone="muted">
									{hint}
								</Text>
							) : null}
						</View>
					))}
				</View>
			))}
		</RowGroup>
	);
}

const createStyles = ({ colors, space }) =>
	StyleSheet.create({
		row: { flexDirection: "row" },
		figure: { flex: 1, gap: 2, padding: space.md },
		divided: { borderLeftWidth: 1, borderColor: colors.hairline },
	});
