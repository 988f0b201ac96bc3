/** A surface that groups content. It can be tapped, tinted, or striped down its left edge. */
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import Touchable from "../controls/Touchable.jsx";

export default function Card({
	onPress,
	stripe,
	tone,
	gap = "sm",
	padding = "lg",
	style,
	children,
	...rest
}) {
	const { space, tones } = useTheme();
	const styles = useStyles(createStyles);
	const Surface = onPress ? Touchable : View;

	return (
		<Surface
			onPress={onPress}
			style={[
				styles.card,
				{ gap: space[gap], padding: space[padding] },
				tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].color },
				style,
			]}
			{...rest}
		>
			{stripe ? <View style={[styles.stripe, { backgroundColor: tones[stripe].color }]} /> : null}
			{children}
		</Surface>
	);
}

const createStyles = ({ colors, radius }) =>
	StyleSheet.create({
		card: {
			backgroundColor: colors.card,
			borderRadius: radius.lg,
			borderWidth: 1,
			borderColor: colors.hairline,
			overflow: "hidden",
		},
		stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
	});
