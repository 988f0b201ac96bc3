/** Android's Back, or Escape in a browser, asks the topmost layer to close. */
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";
import useLatestCallback from "use-latest-callback";

function listenForBack(onBack) {
	const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
		onBack();
		return true;
	});
	return () => subscription.remove();
}

function listenForEscape(page, onEscape) {
	const onKeyUp = ({ key }) => key === "Escape" && onEscape();
	page.addEventListener("keyup", onKeyUp);
	return () => page.removeEventListener("keyup", onKeyUp);
}

export function useBackKey(frame, isTopmost, onRequestClose) {
	const close = useLatestCallback(onRequestClose);
	useEffect(() => {
		if (!isTopmost) return undefined;
		return Platform.OS === "web"
			? listenForEscape(frame.current.ownerDocument, close)
			: listenForBack(close);
	}, [frame, isTopmost, close]);
}
