/** The room that a screen has beside a laptop's side bar, and whether a tablet's layout fits in it. */
import { Platform, useWindowDimensions } from "react-native";
import { SIZE } from "../../constants/scales.js";

export function useLayout() {
	const { width, height } = useWindowDimensions();
	const isLaptop = Platform.OS === "web" && width >= SIZE.laptopFrom;
	const sideBarWidth = isLaptop ? SIZE.sideBar : 0;
	return {
		width: width - sideBarWidth,
		height,
		wide: width >= SIZE.wideFrom,
		isLaptop,
		sideBarWidth,
	};
}
