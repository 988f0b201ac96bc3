/** A panel over the screen, mounted while it is open: at the foot of a phone, centred on a tablet. */
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useLatestCallback from "use-latest-callback";
import { t } from "@awning/core/language/messages.js";
import { KEY_ROLE } from "../../../constants/keyRoles.js";
import { SPACE } from "../../../constants/scales.js";
import { useUnloadGuard } from "../../../hooks/forms/useUnloadGuard.js";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import { confirmDiscard } from "../../../src/stores/useDialogStore.js";
import IconButton from "../controls/IconButton.jsx";
import Text from "../text/Text.jsx";
import Layer from "./Layer.jsx";
import LayerTitle from "./LayerTitle.jsx";
import Scrim from "./Scrim.jsx";
import Toaster from "./Toaster.jsx";
import { ClearsHomeBarContext } from "../layout/usePage.js";
import { useSheetMotion } from "./useSheetMotion.js";

export default function Sheet({ title, onClose, dirty, ...panel }) {
	useUnloadGuard(dirty);
	const requestClose = useLatestCallback(async () => {
		if (!dirty || (await confirmDiscard())) onClose();
	});

	return (
		<Layer label={title} onRequestClose={requestClose}>
			<Scrim onPress={requestClose} />
			<Panel title={title} onClose={requestClose} {...panel} />
		</Layer>
	);
}

function Panel({
	title,
	subtitle,
	onClose,
	footer,
	scroll = true,
	padded = true,
	tall = !scroll,
	gap = "lg",
	children,
}) {
	const styles = useStyles(createStyles);
	const insets = useSafeAreaInsets();
	const { wide } = useLayout();
	const { drag, position } = useSheetMotion(onClose);

	const body = [{ gap: SPACE[gap] }, padded && styles.padded];
	const margins = {
		marginTop: insets.top + SPACE.xxl,
		marginBottom: wide ? insets.bottom + SPACE.xxl : 0,
	};

	return (
		// The keyboard covers the home bar, so the room kept for that is given back.
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={-insets.bottom}
			style={styles.stage}
		>
			<View style={[styles.stage, wide && styles.centred, margins]}>
				<Animated.View
					onAccessibilityEscape={onClose}
					style={[
						styles.panel,
						wide ? styles.floating : { paddingBottom: insets.bottom },
						tall && styles.tall,
						position,
					]}
				>
					<GestureDetector gesture={drag}>
						<View collapsable={false} style={styles.header}>
							{wide ? null : <View style={styles.handle} />}
							<View style={styles.titleRow}>
								<View style={styles.titles}>
									<LayerTitle lines={2}>{title}</LayerTitle>
									{subtitle ? (
										<Text variant="caption" tone="secondary" lines={3}>
											{subtitle}
										</Text>
									) : null}
									<Toaster inSheet />
								</View>
								<IconButton icon="close" label={t("common.close")} onPress={onClose} />
							</View>
						</View>
					</GestureDetector>
					<ClearsHomeBarContext value>
						{scroll ? (
							<ScrollView
								tabIndex={0}
								keyboardShouldPersistTaps="handled"
								alwaysBounceVertical={false}
								contentContainerStyle={body}
							>
								{children}
							</ScrollView>
						) : (
							<View style={[styles.still, body]}>{children}</View>
						)}
					</ClearsHomeBarContext>
					{footer ? (
						<View dataSet={KEY_ROLE.footer} style={styles.footer}>
							{footer}
						</View>
					) : null}
				</Animated.View>
			</View>
		</KeyboardAvoidingView>
	);
}

const createStyles = ({ colors, radius, size, space }) =>
	StyleSheet.create({
		stage: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
		centred: { justifyContent: "center" },
		panel: {
			flexShrink: 1,
			width: "100%",
			maxWidth: size.sheet,
			alignSelf: "center",
			borderTopLeftRadius: radius.sheet,
			borderTopRightRadius: radius.sheet,
			backgroundColor: colors.card,
			overflow: "hidden",
		},
		floating: { borderRadius: radius.sheet, borderWidth: 1, borderColor: colors.hairline },
		tall: { height: size.page },
		// Above the body, which a long toast hangs over.
		header: {
			zIndex: 1,
			paddingVertical: space.sm,
			borderBottomWidth: 1,
			borderColor: colors.hairline,
		},
		handle: {
			width: 36,
			height: 4,
			alignSelf: "center",
			borderRadius: radius.pill,
			backgroundColor: colors.outline,
		},
		titleRow: {
			flexDirection: "row",
			alignItems: "center",
			paddingLeft: space.lg,
			paddingRight: space.xs,
		},
		titles: {
			flex: 1,
			justifyContent: "center",
			minHeight: size.target,
			paddingVertical: space.xs,
		},
		still: { flexGrow: 1, flexShrink: 1 },
		padded: { padding: space.lg },
		footer: {
			gap: space.sm,
			paddingHorizontal: space.lg,
			paddingVertical: space.md,
			borderTopWidth: 1,
			borderColor: colors.hairline,
		},
	});
