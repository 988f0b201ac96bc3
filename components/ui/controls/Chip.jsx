/** A small choice, solid amber once chosen. Without `selected` it is a plain button. */
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Chip as PaperChip } from "react-native-paper";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Icon from "../text/Icon.jsx";
import { LARGEST_SYSTEM_SCALE } from "../text/Text.jsx";
import Face from "./Face.jsx";
import Touchable from "./Touchable.jsx";

// Chips come in rows, and a choice changes only two of them.
const ChipFace = memo(function ChipFace({ label, icon, selected, large }) {
	const styles = useStyles(createStyles);
	return (
		<Face>
			<PaperChip
				maxFontSizeMultiplier={LARGEST_SYSTEM_SCALE}
				style={[styles.chip, large && styles.large, selected && styles.selected]}
				textStyle={[styles.label, large && styles.largeLabel, selected && styles.selectedLabel]}
			>
				{icon ? <Icon name={icon} size={16} tone={selected ? "onAccent" : "text"} /> : null}
				{icon ? ` ${label}` : label}
			</PaperChip>
		</Face>
	);
});

export default function Chip({ label, icon, selected, large, ...rest }) {
	// Paper's own touch target can't say that it is checked.
	return (
		<Touchable
			role={selected === undefined ? "button" : "checkbox"}
			label={label}
			aria-checked={selected}
			{...rest}
		>
			<ChipFace label={label} icon={icon} selected={selected} large={large} />
		</Touchable>
	);
}

/** Text in `type`, with the margins that make its chip `height` tall inside a one-point border. */
const filling = (height, type) => ({ ...type, marginVertical: (height - type.lineHeight) / 2 - 1 });

const createStyles = ({ colors, radius, size, space, type }) =>
	StyleSheet.create({
		chip: {
			minWidth: size.selling,
			borderRadius: radius.pill,
			borderColor: colors.hairline,
			backgroundColor: colors.raised,
		},
		large: { borderRadius: radius.lg },
		selected: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
		label: {
			...filling(size.target, type.label),
			flexGrow: 1,
			maxWidth: 248,
			color: colors.text,
			textAlign: "center",
			fontVariant: ["tabular-nums"],
		},
		largeLabel: {
			...filling(size.selling, type.subtitle),
			maxWidth: "100%",
			marginLeft: space.xs,
			marginRight: space.xs,
		},
		selectedLabel: { color: colors.onAccent },
	});
