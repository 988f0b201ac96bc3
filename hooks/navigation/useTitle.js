/** Sets the title in the header of the screen that it is used on. */
import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";

export function useTitle(title) {
	const navigation = useNavigation();
	useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
