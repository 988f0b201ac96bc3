/** A quantity that is typed or tapped up and down. Its value is a decimal string, or "" for blank. */
import { add, compare, max as larger, min as smaller, negate } from "@awning/core/base/decimal.js";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { KEY_ROLE } from "../../../constants/keyRoles.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import FieldFrame from "./FieldFrame.jsx";
import NativeInput from "./NativeInput.jsx";
import IconButton from "../controls/IconButton.jsx";
import { readNumber, spellNumber } from "./typedNumbers.js";

const DIGIT_WIDTH = 0.66;

function readQuantity(typed, whole) {
	const reading = readNumber(typed);
	if (reading.value?.startsWith("-")) return { error: t("base.belowZero") };
	if (whole && reading.value?.includes(".")) return { error: t("base.enterWholeNumber") };
	return /^\d{10}/.test(reading.value) ? { error: t("ui.stepper.tooLong") } : reading;
}

/**
 * `start` is what a blank stepper shows faintly and steps from, such as the expected count. Typing
 * calls `onChange(value, text)`, where the value of text that can't be read is "". `unread` shows
 * such text again.
 */
export default function Stepper({
	label,
	value,
	onChange,
	step = "1",
	min = "0",
	max,
	start,
	unread = null,
	whole,
	edited,
	large,
	disabled,
	hint,
	error,
	onBlur,
	ref,
}) {
	const { colors, dark, size, space, type } = useTheme();
	const styles = useStyles(createStyles);
	const quantity = String(value ?? "");
	const [first] = useState(quantity);
	// Kept while typing, so that "1." is not tidied to "1" under the thumb.
	const [typed, setTyped] = useState(unread);

	const from = quantity || String(start ?? "0");
	const text = typed ?? spellNumber(quantity);
	const doubt = typed && readQuantity(typed, whole).error;
	const amber = edited ?? quantity !== first;
	const width = Math.max(
		size.target,
		(text || from).length * type.subtitle.fontSize * DIGIT_WIDTH + space.sm,
	);
	const within = (next) => larger(min, smaller(next, max ?? next));

	function stepBy(change) {
		setTyped(null);
		onChange(within(add(from, change)));
	}

	function enter(next) {
		const reading = readQuantity(next, whole);
		setTyped(next);
		onChange(reading.value ? within(reading.value) : "", next);
	}

	function finishTyping() {
		if (!doubt) setTyped(null);
		onBlur?.();
	}

	return (
		<FieldFrame hint={hint} error={doubt || error}>
			<View
				style={[
					styles.box,
					large && styles.large,
					amber && styles.edited,
					Boolean(doubt || error) && styles.invalid,
				]}
			>
				<IconButton
					icon="remove"
					tone="text"
					label={t("ui.stepper.decrease", { label })}
					large={large}
					disabled={disabled || (quantity !== "" && compare(from, min) <= 0)}
					onPress={() => stepBy(negate(step))}
				/>
				<NativeInput
					ref={ref}
					aria-label={label}
					aria-invalid={Boolean(doubt || error)}
					value={text}
					onChangeText={enter}
					onBlur={finishTyping}
					readOnly={disabled}
					inputMode={whole ? "numeric" : "decimal"}
					enterKeyHint="done"
					dataSet={KEY_ROLE.stepper}
					selectTextOnFocus
					maxFontSizeMultiplier={1.1}
					placeholder={spellNumber(start ?? "–")}
					placeholderTextColor={colors.muted}
					selectionColor={colors.accentFill}
					keyboardAppearance={dark ? "dark" : "light"}
					style={[styles.input, { width }, text === "" && styles.blank, amber && styles.editedText]}
				/>
				<IconButton
					icon="add"
					tone="text"
					label={t("ui.stepper.increase", { label })}
					large={large}
					disabled={disabled || (max !== undefined && compare(from, max) >= 0)}
					onPress={() => stepBy(step)}
				/>
			</View>
		</FieldFrame>
	);
}

const createStyles = ({ colors, radius, type }) =>
	StyleSheet.create({
		box: {
			flexDirection: "row",
			alignSelf: "flex-start",
			borderRadius: radius.md,
			borderWidth: 1,
			borderColor: colors.outline,
			backgroundColor: colors.card,
		},
		large: { borderRadius: radius.lg },
		edited: { borderColor: colors.accentFill, backgroundColor: colors.accentTint },
		invalid: { borderColor: colors.error },
		input: {
			padding: 0,
			color: colors.text,
			fontSize: type.subtitle.fontSize,
			fontWeight: "700",
			fontVariant: ["tabular-nums"],
			textAlign: "center",
		},
		blank: { fontWeight: "400" },
		editedText: { color: colors.accent },
	});
