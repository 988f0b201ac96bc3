/** A sheet's rise as it opens, and the drag that closes it. */
import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
	Easing,
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

// A short rise: the sheet can be read, and tapped, from its first frame.
const RISE = 72;
const SETTLE = { duration: 180, easing: Easing.out(Easing.cubic) };
const CLOSING_DISTANCE = 96;
const CLOSING_SPEED = 900;

export function useSheetMotion(onDragAway) {
	const offset = useSharedValue(useReducedMotion() ? 0 : RISE);

	useEffect(() => {
		offset.set(withTiming(0, SETTLE));
	}, [offset]);

	const drag = Gesture.Pan()
		.activeOffsetY(8)
		.onUpdate(({ translationY }) => {
			offset.set(Math.max(translationY, 0));
		})
		.onEnd(({ translationY, velocityY }, finished) => {
			const away = translationY > CLOSING_DISTANCE || velocityY > CLOSING_SPEED;
			if (finished && away) scheduleOnRN(onDragAway);
			offset.set(withTiming(0, SETTLE));
		});

	const position = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
	return { drag, position };
}
