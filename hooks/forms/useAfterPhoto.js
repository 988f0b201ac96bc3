/** Makes a form's Save or Pay wait for a photo that is still being resized. */
import { useEffect, useRef, useState } from "react";

/**
 * `onBusy` goes to the `PhotoField` whose value is `photoId`. If no photo comes of the wait, `action`
 * isn't called, so the form stays open with the reason.
 */
export function useAfterPhoto(action, photoId) {
	const [stage, setStage] = useState("idle");
	const isAsked = useRef(false);
	useEffect(() => {
		if (stage !== "idle" || !isAsked.current) return;
		isAsked.current = false;
		if (photoId) action();
	});
	return {
		isWaiting: stage === "awaited",
		onBusy: (isBusy) => setStage(isBusy ? "busy" : "idle"),
		run() {
			if (stage === "idle") return action();
			isAsked.current = true;
			return setStage("awaited");
		},
	};
}
