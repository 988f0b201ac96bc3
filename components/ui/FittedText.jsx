/** One line, scaled down to its box. iOS's own fitting can shrink a line of fixed height to a speck. */
import { useState } from "react";
import { Platform, StyleSheet, Text, View } from "react-native";

const JUSTIFY = { left: "flex-start", center: "center", right: "flex-end" };

export default function FittedText({ align = "left", boxStyle, style, ...rest }) {
	const [room, setRoom] = useState(0);
	const [needed, setNeeded] = useState(0);
	const scale = room > 0 && needed > room ? room / needed : 1;

	return (
		<View
			onLayout={(event) => setRoom(event.nativeEvent.layout.width)}
			style={[styles.box, { justifyContent: JUSTIFY[align] }, boxStyle]}
		>
			<Text
				numberOfLines={1}
				onLayout={(event) => setNeeded(event.nativeEvent.layout.width)}
				style={[style, styles.unclipped, { transform: [{ scale }], transformOrigin: align }]}
				{...rest}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	box: {
		flexDirection: "row",
		flexShrink: 1,
		maxWidth: "100%",
		// Both clip, but a phone measures the line at its full width only inside "scroll".
		overflow: Platform.OS === "web" ? "hidden" : "scroll",
	},
	unclipped: { flexShrink: 0, maxWidth: 10_000 },
});
