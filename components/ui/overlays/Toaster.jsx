/** Shows the current toast in the title's place, away from the selling buttons. */
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "@awning/core/language/messages.js";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import useToastStore from "../../../src/stores/useToastStore.js";
import Row from "../layout/Row.jsx";
import Icon from "../text/Icon.jsx";
import Text, { LARGEST_SYSTEM_SCALE } from "../text/Text.jsx";
import { TONE_ICONS } from "../text/toneIcons.js";
import { useIsTopmost } from "./useLayerStore.js";
import { shieldTap } from "./useTapStore.js";

const NARROWEST_TOAST = 220;

/** Between the header's Back button and its action. With no room there, an Undo goes under them. */
function usePlaceOverScreen(hasUndo) {
	const { size, space, textScale } = useTheme();
	const { width, sideBarWidth } = useLayout();
	const { top } = useSafeAreaInsets();
	const header = useToastStore((state) => state.header);
	const place = {
		top,
		left: header ? size.target + space.xs : 0,
		margin: space.xs,
		marginLeft: sideBarWidth + space.xs,
	};
	if (!header?.actionWidth) return place;
	const right = header.actionWidth + space.xs;
	if (width - place.left - right >= NARROWEST_TOAST * textScale) return { ...place, right };
	return hasUndo ? { ...place, left: 0, top: top + size.selling } : place;
}

/** The root and every layer hold one, and the topmost of them draws the toast. */
export default function Toaster({ inSheet }) {
	const styles = useStyles(createStyles);
	const current = useToastStore((state) => state.current);
	const overScreen = usePlaceOverScreen(Boolean(current?.undo));
	const isTopmost = useIsTopmost();
	// Good news from before a sheet opened would only hide its title.
	const [earlier] = useState(current);
	const isOldNews = inSheet && current === earlier && current?.tone === "success";
	if (!current || !isTopmost || isOldNews) return null;

	// Undo may have shown a toast of its own by now.
	function dismiss() {
		const toasts = useToastStore.getState();
		if (toasts.current === current) toasts.dismiss();
	}

	const undo = current.undo && {
		label: t("common.undo"),
		onPress() {
			shieldTap();
			current.undo();
		},
		maxFontSizeMultiplier: LARGEST_SYSTEM_SCALE,
		contentStyle: styles.undo,
		labelStyle: styles.undoLabel,
	};

	return (
		<Snackbar
			visible
			role="status"
			// The store announces and times a toast, once, however many layers it passes through.
			accessibilityLiveRegion={undefined}
			duration={Infinity}
			action={undo}
			onDismiss={dismiss}
			wrapperStyle={[styles.lane, inSheet ? styles.overTitles : overScreen]}
			style={styles.toast}
			contentStyle={styles.words}
		>
			<Row>
				<Icon name={TONE_ICONS[current.tone]} tone={current.tone} />
				<Text variant="strong" lines={current.tone === "success" ? 3 : undefined}>
					{current.message}
				</Text>
			</Row>
		</Snackbar>
	);
}

const createStyles = ({ colors, radius, size, space, textScale, type }) =>
	StyleSheet.create({
		lane: {
			left: 0,
			right: 0,
			bottom: "auto",
			width: "auto",
			maxWidth: size.sheet,
			paddingBottom: 0,
		},
		overTitles: { top: 0, left: -space.sm, minHeight: "100%", paddingHorizontal: 0 },
		toast: {
			flexGrow: 1,
			minHeight: size.selling * textScale - space.sm,
			margin: 0,
			borderRadius: radius.lg,
			borderWidth: 1,
			borderColor: colors.outline,
		},
		words: {
			justifyContent: "center",
			marginHorizontal: space.md,
			marginVertical: space.xs,
			pointerEvents: "none",
		},
		undo: { minHeight: size.target },
		undoLabel: { ...type.strong, fontWeight: "700" },
	});
