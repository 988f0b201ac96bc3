/** A queue card's swipe, right for the next stage and left for the last, and its flash as it moves. */
import { useEffect, useRef } from "react";
import { Gesture } from "react-native-gesture-handler";
import {
	ReduceMotion,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const SLACK = 14;
const FAR_ENOUGH = 72;
const SETTLE = { duration: 180 };
const FADE = { duration: 450 };

export function useCardMotion({ status, next, back, enabled, onSwipe }) {
	const offset = useSharedValue(0);
	const swiping = useSharedValue(0);
	const flash = useSharedValue(0);
	const shown = useRef(status);

	useEffect(() => {
		if (shown.current === status) return;
		shown.current = status;
		flash.set(1);
		flash.set(withTiming(0, FADE));
	}, [status, flash]);

	const swipe = Gesture.Pan()
		.enabled(enabled)
		.activeOffsetX([-SLACK, SLACK])
		.failOffsetY([-SLACK, SLACK])
		.onUpdate(({ translationX }) => {
			swiping.set(1);
			offset.set((translationX > 0 ? next : back) ? translationX : 0);
		})
		.onEnd(({ translationX }, finished) => {
			const target = translationX > 0 ? next : back;
			if (finished && target && Math.abs(translationX) > FAR_ENOUGH) scheduleOnRN(onSwipe, target);
			offset.set(withTiming(0, SETTLE));
			swiping.set(withTiming(0, { ...SETTLE, reduceMotion: ReduceMotion.Never }));
		});

	return {
		swipe,
		/** The card travels with the finger, so letting go of a swipe can look like a tap too. */
		isSwiping: () => swiping.get() > 0,
		card: useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] })),
		behind: useAnimatedStyle(() => ({ opacity: Math.min(1, Math.abs(offset.get()) / FAR_ENOUGH) })),
		flash: useAnimatedStyle(() => ({ opacity: flash.get() })),
	};
}
