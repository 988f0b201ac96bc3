/** The open invites to the signed-in address, asked for again whenever the app comes to the front. */
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import accountService from "../../services/accountService.js";

export function useOwnInvites() {
	const [answer, setAnswer] = useState({ invites: [], hasFailed: false });
	const [attempt, setAttempt] = useState(0);
	const retry = () => setAttempt((count) => count + 1);

	useEffect(() => {
		let isCurrent = true;
		accountService.ownInvites().then(
			(invites) => isCurrent && setAnswer({ invites, hasFailed: false }),
			() => isCurrent && setAnswer((last) => ({ ...last, hasFailed: true })),
		);
		const foreground = AppState.addEventListener(
			"change",
			(state) => state === "active" && retry(),
		);
		return () => {
			isCurrent = false;
			foreground.remove();
		};
	}, [attempt]);

	return { ...answer, retry };
}
