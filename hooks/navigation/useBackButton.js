/** Gives Android's back button a job on a step that no navigator knows of. */
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

export function useBackButton(onBack) {
	const goBack = useEffectEvent(() => {
		onBack();
		return true;
	});

	useEffect(() => {
		if (Platform.OS !== "android") return undefined;
		const subscription = BackHandler.addEventListener("hardwareBackPress", goBack);
		return () => subscription.remove();
	}, []);
}
