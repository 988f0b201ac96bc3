/** Two to four labelled figures on one card. On a phone, four sit two by two. */
import { StyleSheet, View } from "react-native";
import { useLayout } from "../../hooks/useLayout.js";
import { useStyles } from "../../hooks/useStyles.js";
import RowGroup from "./RowGroup.jsx";
import Text from "./Text.jsx";

export default function FigureStrip({ figures }) {
	const styles = useStyles(createStyles);
	const { wide } = useLayout();
	const rows = figures.length > 3 && !wide ? [figures.slice(0, 2), figures.slice(2)] : [figures];

	return (
		<RowGroup>
			{rows.map((row, rowIndex) => (
				<View key={rowIndex} style={styles.row}>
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
