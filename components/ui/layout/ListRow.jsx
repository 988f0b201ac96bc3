/** A row of a list or a group: icon tile, title, subtitle, something at the end, and a chevron. */
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Icon from "../text/Icon.jsx";
import IconTile from "../text/IconTile.jsx";
import RowText from "./RowText.jsx";
import Touchable from "../controls/Touchable.jsx";
import Trailing from "./Trailing.jsx";

export default function ListRow({
	icon,
	tone,
	leading,
	title,
	subtitle,
	trailing,
	onPress,
	chevron = Boolean(onPress),
	danger,
	style,
	children,
	...rest
}) {
	const styles = useStyles(createStyles);
	const Surface = onPress ? Touchable : View;
	// Only a row that opens something may cut its words short.
	const lines = chevron ? 4 : undefined;

	return (
		<Surface onPress={onPress} pressedStyle={styles.pressed} style={[styles.row, style]} {...rest}>
			{icon ? <IconTile icon={icon} tone={danger ? "error" : tone} /> : leading}
			<RowText title={title} subtitle={subtitle} lines={lines} tone={danger ? "error" : "text"}>
				{children}
			</RowText>
			<Trailing>{trailing}</Trailing>
			{chevron ? (
				<Icon name="chevron-forward" size={16} tone="muted" style={styles.chevron} />
			) : null}
		</Surface>
	);
}

const createStyles = ({ colors, size, space }) =>
	StyleSheet.create({
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.md,
			minHeight: size.selling,
			paddingHorizontal: space.lg,
			paddingVertical: space.md,
		},
		pressed: { backgroundColor: colors.neutralTint },
		chevron: { marginHorizontal: -space.xs },
	});
