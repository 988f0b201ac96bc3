/** Shows the current toast in the title's place, away from the selling buttons. Only Undo takes a tap. */
import { useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import useToastStore from "../../../src/stores/useToastStore.js";
import Button from "../controls/Button.jsx";
import Icon from "../text/Icon.jsx";
import Text from "../text/Text.jsx";
import { TONE_ICONS } from "../text/toneIcons.js";
import useLayerStore, { LayerContext } from "./useLayerStore.js";

/** The root and every layer hold one, and the topmost of them draws the toast. */
export default function Toaster({ inSheet }) {
	const layer = useContext(LayerContext);
	const styles = useStyles(createStyles);
	const { top } = useSafeAreaInsets();
	const current = useToastStore((state) => state.current);
	const dismiss = useToastStore((state) => state.dismiss);
	const besideBack = useToastStore((state) => state.backButtons > 0);
	const topmost = useLayerStore((state) => state.ids.at(-1) === layer);
	// Good news from before a sheet opened would only hide its title.
	const [earlier] = useState(current);
	const isOldNews = inSheet && current === earlier && current?.tone === "success";
	if (!current || !topmost || isOldNews) return null;

	function undo() {
		dismiss();
		current.undo();
	}

	const place = inSheet
		? styles.overTitles
		: [styles.overHeader, besideBack && styles.besideBack, { top }];
	return (
		<View style={[styles.lane, place]}>
			<View role="status" style={styles.toast}>
				<View style={styles.words}>
					<Icon name={TONE_ICONS[current.tone]} tone={current.tone} />
					<Text variant="strong" lines={current.tone === "success" ? 3 : undefined}>
						{current.message}
					</Text>
				</View>
				{current.undo ? <Button variant="ghost" compact label="Undo" onPress={undo} /> : null}
			</View>
		</View>
	);
}

const createStyles = ({ colors, radius, size, space, textScale }) =>
	StyleSheet.create({
		lane: {
			position: "absolute",
			left: 0,
			right: 0,
			flexDirection: "row",
			pointerEvents: "box-none",
		},
		overHeader: { minHeight: size.selling * textScale, padding: space.xs },
		besideBack: { left: size.target + space.xs },
		overTitles: { top: 0, left: -space.sm, minHeight: "100%" },
		toast: {
			flexDirection: "row",
			flex: 1,
			alignItems: "center",
			maxWidth: size.sheet,
			paddingRight: space.xs,
			borderRadius: radius.lg,
			borderWidth: 1,
			borderColor: colors.outline,
			backgroundColor: colors.raised,
			boxShadow: `0 6px 20px ${colors.shadow}`,
			pointerEvents: "box-none",
		},
		words: {
			flexDirection: "row",
			flex: 1,
			alignItems: "center",
			gap: space.sm,
			paddingHorizontal: space.md,
			paddingVertical: space.xs,
			pointerEvents: "none",
		},
	});
