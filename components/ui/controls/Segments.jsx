/** A switcher between a few views, each with an optional count. It wraps when they don't fit. */
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { SPACE } from "../../../constants/scales.js";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Text from "../text/Text.jsx";
import { useTextWidth } from "../text/useTextWidth.js";

const TAB_PADDING = 6;

/** Paper's SegmentedButtons can't be tabs or hold a count, so these are made of its ripple. */
export default function Segments({ label, options, value, onChange }) {
	const styles = useStyles(createStyles);
	const { width } = useLayout();
	const { widthOf } = useTextWidth("label");
	const needed = options.reduce((sum, option) => sum + widthOf(option.label) + 2 * TAB_PADDING, 0);
	const isCrowded = needed > width - 2 * SPACE.xl;
	return (
		<View role="tablist" aria-label={label} style={styles.track}>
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
			flexDirection: "row",
			flexWrap: "wrap",
			padding: 3,
			backgroundColor: colors.raised,
			borderRadius: radius.lg,
			borderWidth: 1,
			borderColor: colors.hairline,
		},
		tab: {
			flexGrow: 1,
			alignItems: "center",
			justifyContent: "center",
			minHeight: size.target,
			minWidth: size.target,
			maxWidth: "100%",
			paddingHorizontal: TAB_PADDING,
			paddingVertical: space.xs,
			borderRadius: radius.md,
		},
		selected: { backgroundColor: colors.accentFill },
	});
