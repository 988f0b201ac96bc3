/** A surface that groups content. It can be tapped, tinted, or striped down its left edge. */
import { StyleSheet, View } from "react-native";
import { Card as PaperCard } from "react-native-paper";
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
	// Paper's own touch target takes neither a role nor a label.
	const Body = onPress ? Touchable : View;

	return (
		<PaperCard
			mode="contained"
			style={[
				styles.card,
				tone && { backgroundColor: tones[tone].tint, borderColor: tones[tone].color },
			]}
		>
			<Body
				onPress={onPress}
				style={[{ gap: space[gap], padding: space[padding] }, style]}
				{...rest}
			>
				{stripe ? <View style={[styles.stripe, { backgroundColor: tones[stripe].color }]} /> : null}
				{children}
			</Body>
		</PaperCard>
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
