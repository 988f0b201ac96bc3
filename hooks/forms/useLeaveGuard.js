/** Asks before a screen with unsaved changes is left. */
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { confirmDiscard } from "../../src/stores/useDialogStore.js";
import { useUnloadGuard } from "./useUnloadGuard.js";

/** Returns `leave()`, which goes back without asking, for use after a save. */
export function useLeaveGuard(dirty) {
	const navigation = useNavigation();
	const saved = useRef(false);

	useUnloadGuard(dirty);
	usePreventRemove(dirty, async ({ data }) => {
		if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
	});

	return useCallback(() => {
		saved.current = true;
		navigation.goBack();
	}, [navigation]);
}
