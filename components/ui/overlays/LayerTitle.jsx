/** A sheet's or a dialog's title. A phone's screen reader moves to it when its layer comes on top. */
import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import Text from "../text/Text.jsx";
import { useIsTopmost } from "./useLayerStore.js";

export default function LayerTitle(text) {
	const title = useRef(null);
	const isTopmost = useIsTopmost();
	const [isLaidOut, setLaidOut] = useState(false);

	useEffect(() => {
		if (Platform.OS === "web" || !isTopmost || !isLaidOut) return;
		AccessibilityInfo.sendAccessibilityEvent(title.current, "focus");
	}, [isTopmost, isLaidOut]);

	return (
		<Text
			ref={title}
			role="heading"
			aria-level={2}
			variant="title"
			onLayout={() => setLaidOut(true)}
			{...text}
		/>
	);
}
