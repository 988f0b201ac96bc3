/** Touch feedback, for a seller who is looking at the customer. */
import * as Haptics from "expo-haptics";

// A phone that can't buzz must not fail the tap that asked it to.
function play(feedback) {
	feedback.catch(() => {});
}

export const tap = () => play(Haptics.selectionAsync());

export const success = () =>
	play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success));

export const warn = () => play(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning));
