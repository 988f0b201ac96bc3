/** Opens the menu scan over the tabs, once, for a business that was just created. */
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import useSessionStore from "../../src/stores/useSessionStore.js";

export function useScanOffer() {
	const navigation = useNavigation();
	useEffect(() => {
		if (!useSessionStore.getState().isNewBusiness) return;
		useSessionStore.setState({ isNewBusiness: false });
		navigation.navigate("MenuScan", { isOffer: true });
	}, [navigation]);
}
