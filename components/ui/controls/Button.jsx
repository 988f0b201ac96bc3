/** A labelled action. Unlike Paper's button its label wraps, so an amount in it is never cut short. */
import { StyleSheet } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Icon from "../text/Icon.jsx";
import Spinner from "../states/Spinner.jsx";
import Text from "../text/Text.jsx";
import Touchable from "./Touchable.jsx";

const LABEL_TONES = { primary: "onAccent", secondary: "text", ghost: "accent", danger: "error" };

export default function Button({
	label,
	variant = "primary",
	icon,
	busy = false,
	disabled,
	large,
	compact,
	grow,
	style,
	...rest
}) {
	const styles = useStyles(createStyles);
	const tone = LABEL_TONES[variant];

	return (
		<Touchable
			aria-busy={busy}
			disabled={disabled || busy}
			style={[
				styles.button,
				styles[variant],
				large && styles.large,
				compact && styles.compact,
				grow && styles.grow,
				busy && styles.busy,
				style,
			]}
			{...rest}
		>
			{busy ? <Spinner aria-hidden tone={tone} /> : null}
			{icon && !busy ? <Icon name={icon} tone={tone} size={large ? 22 : 18} /> : null}
			<Text variant={large ? "subtitle" : "strong"} bold tone={tone} align="center">
				{label}
			</Text>
		</Touchable>
	);
}

const createStyles = ({ colors, radius, size, space }) =>
	StyleSheet.create({
		button: {
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: space.sm,
			minHeight: size.control,
			maxWidth: "100%",
			paddingHorizontal: space.lg,
			paddingVertical: space.sm,
			borderRadius: radius.lg,
		},
		primary: { backgroundColor: colors.accentFill },
		secondary: { backgroundColor: colors.neutralTint },
		ghost: { paddingHorizontal: space.md },
		danger: { backgroundColor: colors.errorTint },
		large: { minHeight: size.selling },
		compact: { minHeight: size.target, paddingHorizontal: space.md, borderRadius: radius.md },
		grow: { flexGrow: 1, flexShrink: 1 },
		busy: { opacity: 1 },
	});
