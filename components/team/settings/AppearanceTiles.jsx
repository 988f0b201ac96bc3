/** This phone's theme and text size, each choice a tile that previews it. */
import { StyleSheet, View } from "react-native";
import { phrase, t, translated } from "@awning/core/language/messages.js";
import { FONT_SIZE, TEXT_SCALE } from "../../../constants/scales.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import useAppearanceStore from "../../../src/stores/useAppearanceStore.js";
import { PALETTES } from "@awning/core/base/palettes.js";
import { SectionLabel, Stack, Text, Touchable } from "../../ui/index.js";

const MODES = translated({
	dark: phrase("settings.theme.dark"),
	light: phrase("settings.theme.light"),
	system: phrase("settings.theme.system"),
});
const TEXT_SIZES = translated({
	normal: phrase("settings.textSize.normal"),
	large: phrase("settings.textSize.large"),
	largest: phrase("settings.textSize.largest"),
});

function ThemePreview({ choice }) {
	const styles = useStyles(createStyles);
	const palettes = choice === "system" ? Object.values(PALETTES) : [PALETTES[choice]];
	return palettes.map(({ page, text, outline, accentFill }) => (
		<View key={page} style={[styles.page, { backgroundColor: page }]}>
			<View style={[styles.line, { width: "75%", backgroundColor: text }]} />
			<View style={[styles.line, { width: "45%", backgroundColor: outline }]} />
			<View style={[styles.button, { backgroundColor: accentFill }]} />
		</View>
	));
}

function TextPreview({ choice }) {
	const styles = useStyles(createStyles);
	const fontSize = FONT_SIZE.xl * TEXT_SCALE[choice];
	return (
		<View style={styles.specimen}>
			<Text bold style={{ fontSize, lineHeight: fontSize * 1.25 }}>
				{t("settings.textSize.specimen")}
			</Text>
		</View>
	);
}

function Tiles({ title, choices, preview: Preview, value, onChange }) {
	const styles = useStyles(createStyles);
	return (
		<Stack gap="sm">
			<SectionLabel>{title}</SectionLabel>
			<View role="radiogroup" aria-label={title} style={styles.tiles}>
				{Object.entries(choices).map(([choice, label]) => (
					<Touchable
						key={choice}
						role="radio"
						label={label}
						aria-checked={choice === value}
						onPress={() => onChange(choice)}
						style={[styles.tile, choice === value && styles.chosen]}
					>
						<View aria-hidden style={styles.preview}>
							<Preview choice={choice} />
						</View>
						<Text variant="label" tone={choice === value ? "accent" : "secondary"} align="center">
							{label}
						</Text>
					</Touchable>
				))}
			</View>
		</Stack>
	);
}

export default function AppearanceTiles() {
	const { mode, setMode, textSize, setTextSize } = useAppearanceStore();
	return (
		<>
			<Tiles
				title={t("settings.theme.title")}
				choices={MODES}
				preview={ThemePreview}
				value={mode}
				onChange={setMode}
			/>
			<Tiles
				title={t("settings.textSize.title")}
				choices={TEXT_SIZES}
				preview={TextPreview}
				value={textSize}
				onChange={setTextSize}
			/>
		</>
	);
}

const createStyles = ({ colors, radius, size, space }) =>
	StyleSheet.create({
		tiles: { flexDirection: "row", gap: space.sm },
		tile: {
			flex: 1,
			gap: space.sm,
			padding: space.sm,
			borderRadius: radius.lg,
			borderWidth: 1.5,
			borderColor: colors.hairline,
			backgroundColor: colors.card,
		},
		chosen: { backgroundColor: colors.accentTint, borderColor: colors.accentFill },
		preview: {
			flexDirection: "row",
			height: size.selling,
			overflow: "hidden",
			borderRadius: radius.sm,
			borderWidth: 1,
			borderColor: colors.hairline,
		},
		page: { flex: 1, gap: space.xs, padding: space.sm },
		line: { height: space.xs, borderRadius: radius.pill },
		button: { height: space.md, marginTop: "auto", borderRadius: space.xs },
		specimen: {
			flex: 1,
			alignItems: "center",
			justifyContent: "center",
			backgroundColor: colors.page,
		},
	});
