/** Rows that are put in order by dragging a handle, or with buttons. Each has an `id` and a `name`. */
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { t } from "@awning/core/language/messages.js";
import { SIZE, SPACE, RADIUS } from "../../../constants/scales.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import IconButton from "../controls/IconButton.jsx";
import Icon from "../text/Icon.jsx";
import Text from "../text/Text.jsx";
import List from "./List.jsx";

const ROW_HEIGHT = 60;

/** `drag` is null, or the row that is held: where it is `from`, its `distance`, and where it would go `to`. */
function ReorderRow({ name, index, count, drag, onMove }) {
	const { colors, textScale } = useTheme();
	const { accentTint } = colors;
	const height = ROW_HEIGHT * textScale;

	async function drop(to) {
		if (to !== index) await onMove(index, to);
		drag.set(null);
	}

	const pan = Gesture.Pan()
		.activeOffsetY([-2, 2])
		.onUpdate(({ translationY }) => {
			const distance = Math.min(
				Math.max(translationY, -index * height),
				(count - 1 - index) * height,
			);
			drag.set({ from: index, distance, to: index + Math.round(distance / height) });
		})
		.onEnd((_, finished) => {
			scheduleOnRN(drop, finished ? (drag.get()?.to ?? index) : index);
		});

	const position = useAnimatedStyle(() => {
		const held = drag.get();
		let translateY = 0;
		if (held?.from === index) translateY = held.distance;
		else if (held && held.from < index && index <= held.to) translateY = -height;
		else if (held && held.to <= index && index < held.from) translateY = height;
		return {
			transform: [{ translateY }],
			backgroundColor: held?.from === index ? accentTint : "transparent",
		};
	});

	return (
		<Animated.View style={[styles.row, { height }, position]}>
			<GestureDetector gesture={pan}>
				<View collapsable={false} testID={`Drag ${name}`} style={styles.handle}>
					<Icon name="reorder-three" size={26} />
				</View>
			</GestureDetector>
			<Text variant="strong" lines={2} grow>
				{name}
			</Text>
			<IconButton
				filled
				icon="arrow-up"
				label={t("ui.reorder.up", { name })}
				disabled={index === 0}
				onPress={() => onMove(index, index - 1)}
			/>
			<IconButton
				filled
				icon="arrow-down"
				label={t("ui.reorder.down", { name })}
				disabled={index === count - 1}
				onPress={() => onMove(index, index + 1)}
			/>
		</Animated.View>
	);
}

export default function ReorderList({ rows, onChange, ...list }) {
	const drag = useSharedValue(null);

	function move(from, to) {
		const moved = rows.filter((_, index) => index !== from);
		moved.splice(to, 0, rows[from]);
		AccessibilityInfo.announceForAccessibility(
			t("ui.reorder.moved", { name: rows[from].name, place: to + 1, count: rows.length }),
		);
		return onChange(moved);
	}

	return (
		<List
			gap="none"
			data={rows}
			keyExtractor={(row) => row.id}
			renderItem={({ item, index }) => (
				<ReorderRow name={item.name} index={index} count={rows.length} drag={drag} onMove={move} />
			)}
			{...list}
		/>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.sm,
		paddingRight: SPACE.xs,
		borderRadius: RADIUS.md,
	},
	handle: {
		width: SIZE.target,
		alignSelf: "stretch",
		alignItems: "center",
		justifyContent: "center",
	},
});
