/** The page round the forms that come before the app: a card under the mark, on an amber glow. */
import { StyleSheet, View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { SPACE } from "../../../constants/scales.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import { BrandMark, Card, Screen, Stack, Text } from "../../ui/index.js";

function Glow() {
	const { colors } = useTheme();
	return (
		<View aria-hidden style={styles.glow}>
			<Svg width="100%" height="100%">
				<Defs>
					<RadialGradient id="glow">
						<Stop offset="0" stopColor={colors.accentFill} stopOpacity={0.26} />
						<Stop offset="1" stopColor={colors.accentFill} stopOpacity={0} />
					</RadialGradient>
				</Defs>
				<Rect width="100%" height="100%" fill="url(#glow)" />
			</Svg>
		</View>
	);
}

export default function AuthPage({ tagline, below, children }) {
	return (
		<Screen headerless centered>
			<View style={styles.column}>
				<Glow />
				<Stack gap="xs" align="center">
					<BrandMark size={72} />
					<Text role="heading" aria-level={1} variant="brandLarge">
						Awning
					</Text>
					<Text tone="secondary" align="center">
						{tagline}
					</Text>
				</Stack>
				<Card gap="lg" padding="xl">
					{children}
				</Card>
				{below}
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({
	column: { width: "100%", maxWidth: 420, alignSelf: "center", gap: SPACE.xl },
	glow: {
		position: "absolute",
		top: -110,
		left: -SPACE.lg,
		right: -SPACE.lg,
		height: 360,
		pointerEvents: "none",
	},
});
