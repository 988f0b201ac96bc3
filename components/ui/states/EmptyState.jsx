/** What a screen says when it has nothing to show, or couldn't load: why, and what to do next. */
import { StyleSheet } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Button from "../controls/Button.jsx";
import IconTile from "../text/IconTile.jsx";
import Stack from "../layout/Stack.jsx";
import Text from "../text/Text.jsx";

export default function EmptyState({
	icon = "file-tray-outline",
	tone = "accent",
	title,
	message,
	action,
	secondaryAction,
}) {
	const styles = useStyles(createStyles);
	return (
		<Stack gap="lg" align="center" justify="center" style={styles.state}>
			<IconTile icon={icon} tone={tone} size={64} />
			<Stack gap="xs" style={styles.words}>
				<Text role="heading" aria-level={2} variant="subtitle" align="center">
					{title}
				</Text>
				{message ? (
					<Text tone="secondary" align="center">
						{message}
					</Text>
				) : null}
			</Stack>
			{action || secondaryAction ? (
				<Stack gap="xs" style={styles.actions}>
					{action ? <Button {...action} /> : null}
					{secondaryAction ? <Button variant="ghost" {...secondaryAction} /> : null}
				</Stack>
			) : null}
		</Stack>
	);
}

const createStyles = ({ space, textScale }) =>
	StyleSheet.create({
		state: { flexGrow: 1, paddingHorizontal: space.lg, paddingVertical: space.xxxl },
		words: { width: "100%", maxWidth: 340 * textScale },
		actions: { minWidth: 180, maxWidth: "100%" },
	});
