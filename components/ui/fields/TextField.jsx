/** A labelled text input. A `numeric` one holds a decimal string, however that was typed. */
import { StyleSheet, View } from "react-native";
import { TextInput } from "react-native-paper";
import { KEY_ROLE } from "../../../constants/keyRoles.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import FieldFrame from "./FieldFrame.jsx";
import NativeInput from "./NativeInput.jsx";
import Text from "../text/Text.jsx";
import { useNumberInput } from "./useNumberInput.js";
import { useTypedText } from "./useTypedText.js";

export default function TextField({
	label,
	hideLabel,
	hint,
	prefix,
	suffix,
	numeric,
	places,
	spelled,
	grow,
	style,
	...props
}) {
	const { colors, dark } = useTheme();
	const styles = useStyles(createStyles);
	const asNumber = useNumberInput(props, { places, spelled });
	const { value, onChange, error, ...rest } = numeric ? { ...props, ...asNumber } : props;
	const text = useTypedText(value, onChange);

	const renderInput = (input) => (
		<View style={styles.line}>
			{prefix ? (
				<Text tone="secondary" style={styles.prefix}>
					{prefix}
				</Text>
			) : null}
			<NativeInput {...input} style={[input.style, styles.input]} />
			{suffix ? (
				<Text tone="secondary" lines={1} style={styles.suffix}>
					{suffix}
				</Text>
			) : null}
		</View>
	);

	return (
		<FieldFrame
			label={label}
			hideLabel={hideLabel}
			hint={hint}
			error={error}
			grow={grow}
			style={style}
		>
			<TextInput
				mode="outlined"
				aria-label={label}
				aria-invalid={Boolean(error)}
				accessibilityHint={error || hint || undefined}
				error={Boolean(error)}
				inputMode={numeric ? "decimal" : undefined}
				// The number pads on iOS have no key that puts them away, until this adds one.
				enterKeyHint="done"
				dataSet={rest.multiline || rest.onSubmitEditing ? undefined : KEY_ROLE.field}
				selectTextOnFocus={numeric}
				keyboardAppearance={dark ? "dark" : "light"}
				placeholderTextColor={colors.muted}
				outlineStyle={styles.outline}
				style={[styles.field, rest.multiline && styles.tall]}
				render={renderInput}
				{...text}
				{...rest}
			/>
		</FieldFrame>
	);
}

const createStyles = ({ colors, radius, size, space, type }) =>
	StyleSheet.create({
		field: { height: size.control, backgroundColor: colors.card, fontSize: type.body.fontSize },
		tall: { height: size.control * 4 },
		outline: { borderRadius: radius.md },
		line: { flexDirection: "row", alignItems: "center" },
		input: { flex: 1, minWidth: 0, paddingHorizontal: space.md },
		prefix: { flexShrink: 0, marginLeft: space.md, marginRight: -space.xs },
		suffix: { flexShrink: 0, maxWidth: "45%", marginLeft: -space.xs, marginRight: space.md },
	});
