/** A row of a list or a group: icon tile, title, subtitle, something at the end, and a chevron. */
import { StyleSheet, View } from "react-native";
import { useIsCramped } from "../../../hooks/theme/useIsCramped.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Icon from "../text/Icon.jsx";
import IconTile from "../text/IconTile.jsx";
import RowText from "./RowText.jsx";
import Text from "../text/Text.jsx";
import Touchable from "../controls/Touchable.jsx";
import Trailing from "./Trailing.jsx";

// On a cramped phone, longer text at the end would break the title's words, so it goes underneath.
const SHORT_TRAILING = 7;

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
	const isStacked = useIsCramped() && trailing?.length > SHORT_TRAILING;

	return (
		<Surface onPress={onPress} pressedStyle={styles.pressed} style={[styles.row, style]} {...rest}>
			{icon ? <IconTile icon={icon} tone={danger ? "error" : tone} /> : leading}
			<RowText title={title} subtitle={subtitle} lines={lines} tone={danger ? "error" : "text"}>
				{isStacked ? <Text variant="strong">{trailing}</Text> : null}
				{children}
			</RowText>
			{isStacked ? null : <Trailing>{trailing}</Trailing>}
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
