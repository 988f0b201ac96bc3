/** A labelled action. */
import { StyleSheet } from "react-native";
import { Button as PaperButton } from "react-native-paper";
import { t } from "@awning/core/language/messages.js";
import { KEY_ROLE } from "../../../constants/keyRoles.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import Row from "../layout/Row.jsx";
import Spinner from "../states/Spinner.jsx";
import Icon from "../text/Icon.jsx";
import Text from "../text/Text.jsx";

const LABEL_TONES = { primary: "onAccent", secondary: "text", ghost: "accent", danger: "error" };

export default function Button({
	label,
	"aria-label": spokenLabel,
	variant = "primary",
	icon,
	busy = false,
	disabled,
	large,
	compact,
	grow,
	submits,
	style,
	...rest
}) {
	const { inks } = useTheme();
	const styles = useStyles(createStyles);
	const tone = LABEL_TONES[variant];

	// Paper cuts its label at one line, even in an amount. Drawn with the icon, the words can wrap.
	const renderFace = () => (
		<Row justify="center" style={styles.face}>
			{busy ? <Spinner aria-hidden tone={tone} /> : null}
			{icon && !busy ? <Icon name={icon} tone={tone} size={large ? 22 : 18} /> : null}
			<Text variant={large ? "subtitle" : "strong"} bold tone={tone} align="center">
				{label}
			</Text>
		</Row>
	);

	return (
		<PaperButton
			mode="contained"
			compact
			icon={renderFace}
			textColor={inks[tone]}
			accessibilityLabel={spokenLabel ?? label}
			accessibilityHint={busy ? t("ui.busy") : undefined}
			dataSet={submits ? KEY_ROLE.submits : KEY_ROLE[variant]}
			aria-busy={busy}
			disabled={Boolean(disabled || busy)}
			style={[
				styles.button,
				styles[variant],
				compact && styles.compact,
				grow && styles.grow,
				// A phone would squeeze a one-word label too, and break the word.
				grow && label.includes(" ") && styles.wraps,
				disabled && !busy && styles.disabled,
				style,
			]}
			contentStyle={[
				styles.content,
				(compact || variant === "ghost") && styles.narrow,
				compact && styles.short,
				large && styles.large,
			]}
			labelStyle={styles.noLabel}
			{...rest}
		/>
	);
}

const createStyles = ({ colors, radius, size, space }) =>
	StyleSheet.create({
		button: { justifyContent: "center", maxWidth: "100%", borderRadius: radius.lg },
		primary: { backgroundColor: colors.accentFill },
		secondary: { backgroundColor: colors.neutralTint },
		ghost: { backgroundColor: "transparent" },
		danger: { backgroundColor: colors.errorTint },
		compact: { borderRadius: radius.md },
		grow: { flexGrow: 1 },
		wraps: { flexShrink: 1 },
		disabled: { opacity: 0.45 },
		content: {
			flexDirection: "column",
			alignItems: "stretch",
			minHeight: size.control,
			padding: space.sm,
		},
		narrow: { paddingHorizontal: space.xs },
		short: { minHeight: size.target },
		large: { minHeight: size.selling, paddingHorizontal: 0 },
		// Matches the margin that Paper puts before an icon.
		face: { marginRight: space.sm },
		noLabel: { display: "none" },
	});
