/** The look of a tile in the grid. */
import { StyleSheet } from "react-native";

export const createTileStyles = ({ colors, radius, space, textScale }) =>
	StyleSheet.create({
		tile: {
			flexShrink: 1,
			minHeight: 86,
			paddingHorizontal: 6,
			paddingTop: 3,
			paddingBottom: 1,
			borderRadius: radius.md,
			borderWidth: 2,
			borderColor: "transparent",
			overflow: "hidden",
		},
		untinted: { backgroundColor: colors.neutralTint },
		inCart: { borderStyle: "solid", borderColor: colors.accentFill },
		dim: { borderStyle: "dashed", borderColor: colors.outline },
		dimGround: { backgroundColor: colors.page },
		picture: { flexGrow: 1, marginHorizontal: -6, marginTop: -3, marginBottom: 2 },
		faded: { opacity: 0.35 },
		onPicture: {
			position: "absolute",
			top: 0,
			left: 0,
			paddingHorizontal: 6,
			borderBottomRightRadius: radius.sm,
		},
		// As tall as the badge, so that the grid doesn't move when one appears.
		foot: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.xs / 2,
			minHeight: 24 * textScale,
			marginTop: "auto",
		},
	});
