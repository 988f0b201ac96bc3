/** A switcher between a few views, each with an optional count. It scrolls when they don't fit. */
import { memo } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import Text from "../text/Text.jsx";

const LABEL_WIDTH = 60;

/** Paper's SegmentedButtons can't be tabs or hold a count, so these are made of its ripple. */
export default function Segments({ label, options, value, onChange }) {
	const styles = useStyles(createStyles);
	const isCrowded = options.length * LABEL_WIDTH * useTheme().textScale > useLayout().width;
	return (
		<View style={styles.track}>
			<ScrollView
				horizontal
				showsHorizontalScrollIndicator={false}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.fill}
			>
				<View role="tablist" aria-label={label} style={styles.tabs}>
					{options.map((option) => (
						<Segment
							key={String(option.value)}
							value={option.value}
							label={option.label}
							count={option.count}
							small={isCrowded}
							selected={option.value === value}
							onChange={onChange}
						/>
					))}
				</View>
			</ScrollView>
		</View>
	);
}

const Segment = memo(function Segment({ value, label, count, small, selected, onChange }) {
	const styles = useStyles(createStyles);
	const counted = count !== undefined;
	return (
		<TouchableRipple
			borderless
			role="tab"
			aria-label={counted ? `${count} ${label}` : label}
			aria-selected={selected}
			onPress={() => onChange(value)}
			style={[styles.tab, selected && styles.selected]}
		>
			<>
				{counted ? (
					<Text variant="subtitle" tone={selected ? "onAccent" : "text"}>
						{count}
					</Text>
				) : null}
				<Text
					variant={counted || small ? "tiny" : "label"}
					tone={selected ? "onAccent" : "secondary"}
				>
					{label}
				</Text>
			</>
		</TouchableRipple>
	);
});

const createStyles = ({ colors, radius, size, space }) =>
	StyleSheet.create({
		track: {
			backgroundColor: colors.raised,
			borderRadius: radius.lg,
			borderWidth: 1,
			borderColor: colors.hairline,
			overflow: "hidden",
		},
		fill: { flexGrow: 1 },
		tabs: { flexGrow: 1, flexDirection: "row", padding: 3 },
		tab: {
			flexGrow: 1,
			alignItems: "center",
			justifyContent: "center",
			minHeight: size.target,
			minWidth: size.target,
			paddingHorizontal: 6,
			paddingVertical: space.xs,
			borderRadius: radius.md,
		},
		selected: { backgroundColor: colors.accentFill },
	});
