/** This phone's theme and text size, each choice a tile that previews it. */
import { StyleSheet, View } from "react-native";
import { FONT_SIZE, TEXT_SCALE } from "../../../constants/scales.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import useAppearanceStore from "../../../src/stores/useAppearanceStore.js";
import { PALETTES } from "@awning/core/base/palettes.js";
import { SectionLabel, Stack, Text, Touchable } from "../../ui/index.js";

const MODES = { dark: "Dark", light: "Light", system: "System" };
const TEXT_SIZES = { normal: "Normal", large: "Large", largest: "Largest" };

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
				Aa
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
			<Tiles title="Theme" choices={MODES} preview={ThemePreview} value={mode} onChange={setMode} />
			<Tiles
				title="Text size"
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
