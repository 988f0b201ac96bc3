/** A field whose value is chosen somewhere else: it looks like an input and opens a picker. */
import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import FieldFrame from "./FieldFrame.jsx";
import Icon from "../text/Icon.jsx";
import IconButton from "../controls/IconButton.jsx";
import Text from "../text/Text.jsx";
import Touchable from "../controls/Touchable.jsx";

/** `overlay` is an unseen control laid over the field, which takes the tap in place of `onPress`. */
export default function FieldButton({
	label,
	hideLabel,
	text,
	fit,
	placeholder = t("ui.choose"),
	icon = "chevron-down",
	onPress,
	onClear,
	overlay,
	disabled,
	hint,
	error,
	grow,
	style,
	children,
}) {
	const styles = useStyles(createStyles);
	const [focused, setFocused] = useState(false);
	const clearable = Boolean(onClear && text && !disabled);
	const face = (
		<>
			<Text tone={text ? "text" : "muted"} lines={2} fit={fit} grow>
				{text || placeholder}
			</Text>
			{clearable ? null : <Icon name={icon} size={18} />}
		</>
	);

	function open() {
		Keyboard.dismiss();
		onPress();
	}

	return (
		<View style={[grow && styles.grow, style]}>
			<FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
				<View
					onFocus={() => setFocused(true)}
					onBlur={() => setFocused(false)}
					style={[styles.box, focused && styles.focused, Boolean(error) && styles.invalid]}
				>
					{overlay ? (
						<View aria-hidden style={styles.face}>
							{face}
						</View>
					) : (
						<Touchable
							label={`${label}: ${text || placeholder}`}
							disabled={disabled}
							onPress={open}
							style={styles.face}
						>
							{face}
						</Touchable>
					)}
					{overlay}
					{clearable ? (
						<IconButton
							icon="close-circle"
							label={t("ui.clearField", { label })}
							onPress={onClear}
						/>
					) : null}
				</View>
			</FieldFrame>
			{children}
		</View>
	);
}

const createStyles = ({ colors, radius, size, space }) =>
	StyleSheet.create({
		grow: { flex: 1 },
		box: {
			flexDirection: "row",
			alignItems: "center",
			borderRadius: radius.md,
			borderWidth: 1,
			borderColor: colors.outline,
			backgroundColor: colors.card,
		},
		focused: { borderColor: colors.accent },
		invalid: { borderColor: colors.error },
		face: {
			flex: 1,
			flexDirection: "row",
			alignItems: "center",
			gap: space.xs,
			minHeight: size.control - 2,
			paddingHorizontal: space.md,
			paddingVertical: space.xs,
		},
	});
