/** The window's width, and whether there is room for a tablet's layout. */
import { useWindowDimensions } from "react-native";
import { SIZE } from "../constants/scales.js";

export function useLayout() {
	const { width } = useWindowDimensions();
	return { width, wide: width >= SIZE.wideFrom };
}
