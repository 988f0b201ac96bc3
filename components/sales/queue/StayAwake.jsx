/** Keeps the screen on while its tab is in view. A phone that refuses just dims as usual. */
import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";

function Awake() {
	useKeepAwake("queue", { suppressDeactivateWarnings: true });
	return null;
}

export default function StayAwake() {
	return useIsFocused() ? <Awake /> : null;
}
