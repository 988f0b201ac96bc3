/** Takes the second tap of a double tap, when the first has closed the sheet that was under it. */
import { StyleSheet, View } from "react-native";
import { SIZE } from "../../../constants/scales.js";
import useLayerStore from "./useLayerStore.js";

/** It is only a thumb wide, so a quick tap elsewhere still counts. The topmost layer draws it. */
export default function TapShield({ layer }) {
	const spot = useLayerStore((state) => (state.ids.at(-1) === layer ? state.shielded : null));
	if (!spot) return null;
	return (
		<View
			aria-hidden
			collapsable={false}
			onStartShouldSetResponder={() => true}
			style={[styles.shield, { left: spot.x - SIZE.selling / 2, top: spot.y - SIZE.selling / 2 }]}
		/>
	);
}

const styles = StyleSheet.create({
	shield: { position: "absolute", width: SIZE.selling, height: SIZE.selling },
});
