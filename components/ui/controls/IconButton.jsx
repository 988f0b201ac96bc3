/** An action shown as an icon alone; `label` is what a screen reader says. */
import { StyleSheet } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Icon from "../text/Icon.jsx";
import Touchable from "./Touchable.jsx";

export default function IconButton({ icon, tone = "secondary", filled, large, ...rest }) {
	const styles = useStyles(createStyles);
	return (
		<Touchable
			style={[styles.button, filled && styles.filled, large && styles.large]}
			pressedStyle={styles.pressed}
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
