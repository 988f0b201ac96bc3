/** A banner in the flow of a screen, with an optional action. */
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, SPACE } from "../../../constants/scales.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import Icon from "../text/Icon.jsx";
import Text from "../text/Text.jsx";
import { TONE_ICONS } from "../text/toneIcons.js";
import Touchable from "../controls/Touchable.jsx";
import { useAnnouncement } from "../text/useAnnouncement.js";

export default function Notice({ tone = "info", icon = TONE_ICONS[tone], title, message, action }) {
	const { tones } = useTheme();
	const isAlert = tone === "error";
	useAnnouncement(isAlert && [title, message].filter(Boolean).join(". "));
	return (
		<View
			role={isAlert ? "alert" : "status"}
			aria-live={isAlert ? undefined : "polite"}
			style={[styles.notice, { backgroundColor: tones[tone].tint }]}
		>
			<Icon name={icon} tone={tone} />
			<View style={styles.words}>
				{title ? <Text variant="strong">{title}</Text> : null}
				{message ? <Text variant={title ? "caption" : "body"}>{message}</Text> : null}
				{action ? (
					<Touchable onPress={action.onPress} style={styles.action}>
						<Text variant="strong" bold tone={tone}>
							{action.label}
						</Text>
						<Icon name="chevron-forward" size={14} tone={tone} />
					</Touchable>
				) : null}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	notice: { flexDirection: "row", gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.lg },
	words: { flex: 1, gap: 2 },
	action: {
		flexDirection: "row",
		alignItems: "center",
		alignSelf: "flex-start",
		gap: SPACE.xs,
		minHeight: SIZE.target,
		maxWidth: "100%",
		paddingVertical: SPACE.sm,
		marginTop: -SPACE.xs,
		marginBottom: -SPACE.sm,
	},
});
