/** One option as a large row, tinted and outlined once chosen. */
import { StyleSheet } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Icon from "../text/Icon.jsx";
import RowText from "../layout/RowText.jsx";
import Tick from "./Tick.jsx";
import Touchable from "./Touchable.jsx";
import Trailing from "../layout/Trailing.jsx";

export default function ChoiceRow({
	title,
	subtitle,
	icon,
	trailing,
	selected,
	multiple,
	...rest
}) {
	const styles = useStyles(createStyles);
	return (
		<Touchable
			role={multiple ? "checkbox" : "radio"}
			aria-checked={Boolean(selected)}
			style={[styles.row, selected && styles.selected]}
			{...rest}
		>
			{icon ? <Icon name={icon} size={24} tone={selected ? "accent" : "secondary"} /> : null}
			<RowText title={title} subtitle={subtitle} />
			<Trailing>{trailing}</Trailing>
			<Tick checked={selected} round={!multiple} />
		</Touchable>
	);
}

const createStyles = ({ colors, radius, size, space }) =>
	StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.md,
			minHeight: size.selling,
			paddingHorizontal: space.lg,
			paddingVertical: space.sm,
			borderRadius: radius.lg,
			borderWidth: 1.5,
			borderColor: colors.hairline,
			backgroundColor: colors.raised,
		},
		selected: { backgroundColor: colors.accentTint, borderColor: colors.accentFill },
	});
