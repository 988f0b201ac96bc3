/** Has a screen reader say something as it appears or changes. iOS has no live regions. */
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

export function useAnnouncement(words) {
	useEffect(() => {
		if (words) AccessibilityInfo.announceForAccessibility(words);
	}, [words]);
}
