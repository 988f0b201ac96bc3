/** The one builder that feeds the style factories, Paper and React Navigation. */
import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { FONT_SIZE, RADIUS, SIZE, SPACE, TEXT_SCALE } from "../../constants/scales.js";
import { CATEGORY_TINTS, PALETTES } from "@awning/core/base/palettes.js";

const BRAND_FONT = "Fraunces_700Bold";

function buildType(scale) {
	const sized = (step, leading = 1.35) => ({
		fontSize: Math.round(FONT_SIZE[step] * scale),
		lineHeight: Math.round(FONT_SIZE[step] * scale * leading),
	});
	return {
		overline: { ...sized("xs"), fontWeight: "700", letterSpacing: 1, textTransform: "uppercase" },
		tiny: { ...sized("xs"), fontWeight: "600" },
		caption: { ...sized("sm"), fontWeight: "400" },
		label: { ...sized("sm"), fontWeight: "600" },
		body: { ...sized("md"), fontWeight: "400" },
		strong: { ...sized("md"), fontWeight: "600" },
		subtitle: { ...sized("lg"), fontWeight: "700" },
		title: { ...sized("xl", 1.25), fontWeight: "700" },
		heading: { ...sized("xxl", 1.25), fontWeight: "700" },
		amount: { ...sized("xxxl", 1.2), fontWeight: "700", letterSpacing: -0.4 },
		hero: { ...sized("hero", 1.2), fontWeight: "800", letterSpacing: -0.6 },
		brand: { ...sized("xl", 1.3), fontFamily: BRAND_FONT },
		brandLarge: { ...sized("hero", 1.25), fontFamily: BRAND_FONT },
	};
}

const buildTones = (colors) => ({
	neutral: { color: colors.secondary, tint: colors.neutralTint },
	accent: { color: colors.accent, tint: colors.accentTint },
	warning: { color: colors.accent, tint: colors.accentTint },
	success: { color: colors.success, tint: colors.successTint },
	error: { color: colors.error, tint: colors.errorTint },
	info: { color: colors.info, tint: colors.infoTint },
});

const buildInks = (colors, tones) => ({
	...colors,
	...Object.fromEntries(Object.entries(tones).map(([tone, { color }]) => [tone, color])),
});

const forPaper = (base, colors, reducedMotion) => ({
	...base,
	fonts: configureFonts({ config: { fontFamily: "System", letterSpacing: 0 } }),
	animation: { scale: reducedMotion ? 0 : 1 },
	colors: {
		...base.colors,
		primary: colors.accent,
		onPrimary: colors.card,
		primaryContainer: colors.accentTint,
		onPrimaryContainer: colors.accent,
		background: colors.page,
		onBackground: colors.text,
		surface: colors.card,
		onSurface: colors.text,
		surfaceVariant: colors.neutralTint,
		onSurfaceVariant: colors.secondary,
		inverseSurface: colors.raised,
		inversePrimary: colors.accent,
		outline: colors.outline,
		outlineVariant: colors.hairline,
		error: colors.error,
		backdrop: colors.scrim,
	},
});

const forNavigation = (base, colors) => ({
	...base,
	colors: {
		primary: colors.accent,
		background: colors.page,
		card: colors.card,
		text: colors.text,
		border: colors.hairline,
		notification: colors.accentFill,
	},
});

/** `scheme` is "dark" or "light"; `textSize` is a key of the text scale. */
export function buildTheme({ scheme, textSize, reducedMotion }) {
	const dark = scheme === "dark";
	const colors = PALETTES[scheme];
	const tones = buildTones(colors);
	return {
		dark,
		colors,
		tones,
		categoryTints: CATEGORY_TINTS[scheme],
		/** The colour of text or an icon, by tone ("warning") or by palette token ("muted"). */
		inks: buildInks(colors, tones),
		type: buildType(TEXT_SCALE[textSize]),
		textScale: TEXT_SCALE[textSize],
		space: SPACE,
		radius: RADIUS,
		size: SIZE,
		paper: forPaper(dark ? MD3DarkTheme : MD3LightTheme, colors, reducedMotion),
		navigation: forNavigation(dark ? DarkTheme : DefaultTheme, colors),
	};
}
