/** Takes the second tap of a double tap, when the first has changed what is under the thumb. */
import { StyleSheet, View } from "react-native";
import { SIZE } from "../../../constants/scales.js";
import useTapStore, { prolongTap } from "./useTapStore.js";

/** It is only a thumb wide, so a quick tap elsewhere still counts. */
export default function TapShield() {
	const spot = useTapStore((state) => state.shielded);
	if (!spot) return null;
	return (
		<View
			aria-hidden
			collapsable={false}
			onStartShouldSetResponder={() => true}
			onResponderGrant={spot.lastsWhileTapped ? prolongTap : undefined}
			style={[styles.shield, { left: spot.x - SIZE.selling / 2, top: spot.y - SIZE.selling / 2 }]}
		/>
	);
}

const styles = StyleSheet.create({
	shield: { position: "absolute", width: SIZE.selling, height: SIZE.selling },
});
