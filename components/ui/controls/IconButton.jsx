/** An action shown as an icon alone; `label` is what a screen reader says. */
import { StyleSheet } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { shieldNextRow } from "../overlays/useTapStore.js";
import Icon from "../text/Icon.jsx";
import Touchable from "./Touchable.jsx";

/** One that `removesRow` keeps a second tap off the row that takes its place. */
export default function IconButton({
	icon,
	tone = "secondary",
	filled,
	large,
	removesRow,
	onPress,
	style,
	...rest
}) {
	const styles = useStyles(createStyles);
	function press(event) {
		if (removesRow) shieldNextRow();
		onPress(event);
	}
	return (
		<Touchable
			style={[styles.button, filled && styles.filled, large && styles.large, style]}
			pressedStyle={styles.pressed}
			onPress={press}
			{...rest}
		>
			<Icon name={icon} tone={tone} size={large ? 26 : 22} />
		</Touchable>
	);
}

const createStyles = ({ colors, radius, size }) =>
	StyleSheet.create({
		button: {
			width: size.target,
			height: size.target,
			alignItems: "center",
			justifyContent: "center",
			borderRadius: radius.md,
		},
		filled: { backgroundColor: colors.neutralTint },
		large: { width: size.selling, height: size.selling, borderRadius: radius.lg },
		pressed: { backgroundColor: colors.accentTint },
	});
