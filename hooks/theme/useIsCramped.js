/** Whether a narrow phone has text so large that a usual row of controls doesn't fit. */
import { useLayout } from "./useLayout.js";
import { useTheme } from "./useTheme.js";

const ROOMY_FROM = 300;

export function useIsCramped() {
	const { width } = useLayout();
	const { textScale } = useTheme();
	return width < ROOMY_FROM * textScale;
}
