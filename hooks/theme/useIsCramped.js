/** Whether a narrow phone has text so large that a usual row of controls doesn't fit. */
import { useWindowDimensions } from "react-native";
import { useTheme } from "./useTheme.js";

const ROOMY_FROM = 300;

export function useIsCramped() {
	const { width, fontScale } = useWindowDimensions();
	const { textScale } = useTheme();
	return width < ROOMY_FROM * textScale * fontScale;
}
