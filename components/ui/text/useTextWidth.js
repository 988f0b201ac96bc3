/** Roughly how wide text will be, so that a layout can be chosen before it is drawn. */
import { useWindowDimensions } from "react-native";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import { LARGEST_SYSTEM_SCALE } from "./Text.jsx";

// As a part of the type's size, and on the wide side.
const LETTER_WIDTH = 0.55;

export function useTextWidth(variant) {
	const { type } = useTheme();
	const { fontScale } = useWindowDimensions();
	const size = type[variant].fontSize * Math.min(fontScale, LARGEST_SYSTEM_SCALE);
	const widthOf = (text) => text.length * size * LETTER_WIDTH;
	const widestWord = (texts) => Math.max(...texts.join(" ").split(" ").map(widthOf));
	return { widthOf, widestWord };
}
