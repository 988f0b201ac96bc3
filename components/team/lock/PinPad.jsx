/** Dots over a keypad. It hands on a PIN at its last digit, and starts again empty. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { PIN_LENGTH } from "@awning/core/team/phoneLock.js";
import { pressedBy } from "../../../constants/keyRoles.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { Icon, Row, Stack, Text, Touchable } from "../../ui/index.js";
import { useAnnouncement } from "../../ui/text/useAnnouncement.js";

const DIGIT_ROWS = ["123", "456", "789"];

export default function PinPad({ prompt, error, disabled, onEnter }) {
	const styles = useStyles(createStyles);
	const [typed, setTyped] = useState("");
	const problem = typed ? null : error;
	useAnnouncement(problem ?? prompt);

	function type(digit) {
		const pin = typed + digit;
		const isWhole = pin.length === PIN_LENGTH;
		setTyped(isWhole ? "" : pin);
		if (isWhole) onEnter(pin);
	}

	const digitKey = (digit) => (
		<Touchable
			key={digit}
			dataSet={pressedBy(digit)}
			disabled={disabled}
			onPress={() => type(digit)}
			style={[styles.key, styles.digit]}
			pressedStyle={styles.pressed}
		>
			<Text variant="heading">{digit}</Text>
		</Touchable>
	);

	return (
		<Stack gap="sm" style={styles.pad}>
			<Text aria-live="polite" align="center" tone={problem ? "error" : "secondary"}>
				{problem ?? prompt}
			</Text>
			<View
				accessible
				role="img"
				aria-label={t("team.pin.progress", { typed: typed.length, length: PIN_LENGTH })}
				style={styles.dots}
			>
				{Array.from({ length: PIN_LENGTH }, (_, index) => (
					<View
						key={index}
						style={[styles.dot, index < typed.length && styles.filled, problem && styles.wrong]}
					/>
				))}
			</View>
			{DIGIT_ROWS.map((digits) => (
				<Row key={digits}>{[...digits].map(digitKey)}</Row>
			))}
			<Row>
				<View style={styles.key} />
				{digitKey("0")}
				<Touchable
					label={t("team.pin.backspace")}
					dataSet={pressedBy("Backspace")}
					disabled={!typed}
					onPress={() => setTyped(typed.slice(0, -1))}
					style={styles.key}
					pressedStyle={styles.pressed}
				>
					<Icon name="backspace-outline" size={26} tone="secondary" />
				</Touchable>
			</Row>
		</Stack>
	);
}

const createStyles = ({ colors, radius, size, space, tones }) =>
	StyleSheet.create({
		pad: { width: "100%", maxWidth: 320, alignSelf: "center" },
		dots: { flexDirection: "row", justifyContent: "center", gap: space.lg, padding: space.md },
		dot: {
			width: 16,
			height: 16,
			borderRadius: radius.pill,
			borderWidth: 2,
			borderColor: colors.outline,
		},
		filled: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
		wrong: { borderColor: tones.error.color },
		key: {
			flex: 1,
			minHeight: size.selling,
			alignItems: "center",
			justifyContent: "center",
			borderRadius: radius.lg,
		},
		digit: { backgroundColor: colors.neutralTint },
		pressed: { backgroundColor: colors.accentTint },
	});
