/** The strip of a photographed page on which one dish is printed, turned level. */
import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { RADIUS } from "../../constants/scales.js";

// Every strip lays its page out in the same square and then scales it, so all share one bitmap.
const PAGE_SIDE = 800;
const TALLEST = 96;

export default function DraftStrip({ page, draft: { name, area } }) {
	const [width, setWidth] = useState(0);
	const aspectRatio = area.width / area.height;
	const transform = [
		{ scale: width / (area.width * PAGE_SIDE) },
		{ rotate: `${-area.angle}deg` },
		{ translateX: -area.x * PAGE_SIDE },
		{ translateY: -area.y * PAGE_SIDE },
	];
	return (
		<View
			accessible
			role="img"
			aria-label={t("scan.draft.asPrinted", { name })}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
			style={[styles.strip, { maxWidth: TALLEST * aspectRatio }]}
		>
			<View aria-hidden style={{ aspectRatio }}>
				{width > 0 ? (
					<Image
						source={page.uri}
						accessibilityLabel=""
						contentFit="contain"
						cachePolicy="memory"
						style={[styles.page, { transform }]}
					/>
				) : null}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	strip: { borderRadius: RADIUS.sm, overflow: "hidden" },
	page: {
		position: "absolute",
		left: "50%",
		top: "50%",
		width: PAGE_SIDE,
		height: PAGE_SIDE,
		marginLeft: -PAGE_SIDE / 2,
		marginTop: -PAGE_SIDE / 2,
	},
});
