/** A small choice, solid amber once chosen. Without `selected` it is a plain button. */
import { StyleSheet } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Icon from "../text/Icon.jsx";
import Text from "../text/Text.jsx";
import Touchable from "./Touchable.jsx";

export default function Chip({ label, icon, selected, large, style, ...rest }) {
	const styles = useStyles(createStyles);
	const tone = selected ? "onAccent" : "text";
	return (
		<Touchable
			role={selected === undefined ? "button" : "checkbox"}
			aria-checked={selected}
			style={[styles.chip, large && styles.large, selected && styles.selected, style]}
			{...rest}
		>
			{icon ? <Icon name={icon} size={16} tone={tone} /> : null}
			<Text variant={large ? "subtitle" : "label"} tone={tone} lines={1}>
				{label}
			</Text>
		</Touchable>
	);
}

const createStyles = ({ colors, radius, size, space }) =>
	StyleSheet.create({
		chip: {
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: 6,
			minHeight: size.target,
			minWidth: size.selling,
			maxWidth: 280,
			paddingHorizontal: space.lg,
			borderRadius: radius.pill,
			borderWidth: 1,
			borderColor: colors.hairline,
			backgroundColor: colors.raised,
		},
		large: { minHeight: size.selling, borderRadius: radius.lg },
		selected: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
	});
