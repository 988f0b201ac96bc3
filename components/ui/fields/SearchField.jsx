/** A search box with a button that clears it. On a laptop, Enter calls `onEnter` and clears it. */
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Searchbar } from "react-native-paper";
import { t } from "@awning/core/language/messages.js";
import { useServices } from "../../../hooks/data/useServices.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import IconButton from "../controls/IconButton.jsx";
import Icon from "../text/Icon.jsx";
import { useTypedText } from "./useTypedText.js";

const renderGlass = () => <Icon name="search" size={18} />;

export default function SearchField({
	label = t("ui.search"),
	value,
	onChange,
	onEnter,
	grow,
	...rest
}) {
	const { colors } = useTheme();
	const styles = useStyles(createStyles);
	const text = useTypedText(value, onChange);
	const [focused, setFocused] = useState(false);
	const { keyboard } = useServices();
	const takesEnter = onEnter && value.trim() !== "" && keyboard?.isAttached();

	function enter() {
		onEnter();
		text.onChangeText("");
	}

	// Paper's own clear button is too small for a thumb.
	const renderClear = () =>
		value ? (
			<IconButton icon="close-circle" label={t("ui.clearSearch")} onPress={() => onChange("")} />
		) : null;

	return (
		<Searchbar
			role="searchbox"
			aria-label={label}
			placeholder={label}
			placeholderTextColor={colors.muted}
			icon={renderGlass}
			searchAccessibilityLabel={t("ui.searchIcon")}
			right={renderClear}
			autoCapitalize="none"
			autoCorrect={false}
			onFocus={() => setFocused(true)}
			onBlur={() => setFocused(false)}
			style={[styles.box, focused && styles.focused, grow && styles.grow]}
			inputStyle={styles.input}
			{...(takesEnter && { onSubmitEditing: enter, blurOnSubmit: false })}
			{...text}
			{...rest}
		/>
	);
}

const createStyles = ({ colors, radius, size, space, type }) =>
	StyleSheet.create({
		box: {
			height: size.control,
			borderRadius: radius.lg,
			borderWidth: 1,
			borderColor: colors.hairline,
			backgroundColor: colors.raised,
		},
		focused: { borderColor: colors.accent },
		grow: { flex: 1 },
		input: {
			minHeight: 0,
			marginLeft: -space.sm,
			color: colors.text,
			fontSize: type.body.fontSize,
		},
	});
