/** A search box with a button that clears it. */
import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import Icon from "../text/Icon.jsx";
import IconButton from "../controls/IconButton.jsx";
import { useTypedText } from "./useTypedText.js";

export default function SearchField({ label = "Search", value, onChange, grow, ...rest }) {
	const { colors, dark } = useTheme();
	const styles = useStyles(createStyles);
	const text = useTypedText(value, onChange);
	const [focused, setFocused] = useState(false);

	return (
		<View style={[styles.box, focused && styles.focused, grow && styles.grow]}>
			<Icon name="search" size={18} />
			<TextInput
				role="searchbox"
				aria-label={label}
				placeholder={label}
				placeholderTextColor={colors.muted}
				selectionColor={colors.accentFill}
				keyboardAppearance={dark ? "dark" : "light"}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				onFocus={() => setFocused(true)}
				onBlur={() => setFocused(false)}
				style={styles.input}
				{...text}
				{...rest}
			/>
			{value ? (
				<IconButton icon="close-circle" label="Clear search" onPress={() => onChange("")} />
			) : null}
		</View>
	);
}

const createStyles = ({ colors, radius, size, space, type }) =>
	StyleSheet.create({
		box: {
			flexDirection: "row",
			alignItems: "center",
			paddingLeft: space.md,
			borderRadius: radius.lg,
			borderWidth: 1,
			borderColor: colors.hairline,
			backgroundColor: colors.raised,
		},
		focused: { borderColor: colors.accent },
		grow: { flex: 1 },
		input: {
			flex: 1,
			minWidth: 0,
			minHeight: size.control - 2,
			paddingHorizontal: space.sm,
			color: colors.text,
			fontSize: type.body.fontSize,
			outlineStyle: "solid",
			outlineWidth: 0,
		},
	});
