/** The window's size, and whether there is room for a tablet's layout. */
import { useWindowDimensions } from "react-native";
import { SIZE } from "../../constants/scales.js";

export function useLayout() {
	const { width, height } = useWindowDimensions();
	return { width, height, wide: width >= SIZE.wideFrom };
}
