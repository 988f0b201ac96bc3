/** Android's Back, or a browser's Back or Escape, asks the topmost layer to close. */
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";
import useLatestCallback from "use-latest-callback";
import useLayerStore from "./useLayerStore.js";

function listenForBack(onBack) {
	const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
		onBack();
		return true;
	});
	return () => subscription.remove();
}

function listenInBrowser(page, close) {
	const onKeyUp = ({ key }) => key === "Escape" && close();
	page.addEventListener("keyup", onKeyUp);
	useLayerStore.setState({ closeTopmost: close });
	return () => {
		page.removeEventListener("keyup", onKeyUp);
		useLayerStore.setState({ closeTopmost: null });
	};
}

export function useBackKey(frame, isTopmost, onRequestClose) {
	const close = useLatestCallback(onRequestClose);
	useEffect(() => {
		if (!isTopmost) return undefined;
		return Platform.OS === "web"
			? listenInBrowser(frame.current.ownerDocument, close)
			: listenForBack(close);
	}, [frame, isTopmost, close]);
}
