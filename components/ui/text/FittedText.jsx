/** One line, scaled down to its box. iOS's own fitting can shrink a line of fixed height to a speck. */
import { useRef, useState } from "react";
import { Platform, StyleSheet, Text, View } from "react-native";

const JUSTIFY = { left: "flex-start", center: "center", right: "flex-end" };

export default function FittedText({ align = "left", boxStyle, style, ...rest }) {
	// Most lines fit, and those are measured without being drawn again.
	const sizes = useRef({ room: 0, needed: 0, scale: 1 });
	const [scale, setScale] = useState(1);

	function measured(part, { nativeEvent }) {
		sizes.current[part] = nativeEvent.layout.width;
		const { room, needed, scale: before } = sizes.current;
		sizes.current.scale = room > 0 && needed > room ? room / needed : 1;
		// React can render once more even for a state that is set to what it was.
		if (sizes.current.scale !== before) setScale(sizes.current.scale);
	}

	return (
		<View
			onLayout={(event) => measured("room", event)}
			style={[styles.box, { justifyContent: JUSTIFY[align] }, boxStyle]}
		>
			<Text
				numberOfLines={1}
				onLayout={(event) => measured("needed", event)}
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
