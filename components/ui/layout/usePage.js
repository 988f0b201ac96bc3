/** The width and safe-area rules that Screen and List share. */
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE } from "../../../constants/scales.js";
import { useLayout } from "../../../hooks/theme/useLayout.js";

/** True inside a part that already keeps its content above the home bar. */
export const ClearsHomeBarContext = createContext(false);

/** True on a laptop's screen whose list has its header beside its rows. */
export const HeaderAsideContext = createContext(false);

const FULL = { width: "100%" };
const CENTRED = { ...FULL, maxWidth: SIZE.page, alignSelf: "center" };
const SPREAD = { ...CENTRED, maxWidth: SIZE.spread };
const LAPTOP_SPREAD = { ...CENTRED, maxWidth: SIZE.laptopSpread };

export function usePage(fullWidth, spread) {
	const insets = useSafeAreaInsets();
	const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
	const cleared = useContext(ClearsHomeBarContext);
	const widest = useLayout().isLaptop ? LAPTOP_SPREAD : SPREAD;
	const centred = spread ? widest : CENTRED;
	return {
		column: fullWidth ? FULL : centred,
		insets: { ...insets, bottom: aboveTabs || cleared ? 0 : insets.bottom },
	};
}
