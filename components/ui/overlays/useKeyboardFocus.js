/** In a browser, focus moves into the topmost layer, and back to what opened it when it closes. */
import { useEffect, useState } from "react";
import { Platform } from "react-native";

const IN_BROWSER = Platform.OS === "web";

let lastFocused = null;

export function noteFocus({ target }) {
	if (IN_BROWSER) lastFocused = target;
}

export function useKeyboardFocus(frame, isTopmost) {
	const [opener] = useState(() => lastFocused);
	useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

	useEffect(() => {
		if (IN_BROWSER && isTopmost && !frame.current.matches(":focus-within")) frame.current.focus();
	}, [frame, isTopmost]);
}
