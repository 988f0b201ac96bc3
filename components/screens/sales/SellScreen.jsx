/** The point of sale: the menu's grid and the cart. */
import { StyleSheet, View } from "react-native";
import { useIsLocked } from "../../../hooks/account/useBusiness.js";
import { useTill } from "../../../hooks/sales/useTill.js";
import { useLayout } from "../../../hooks/theme/useLayout.js";
import { useLocation } from "../../../hooks/account/useLocation.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import Cart from "../../sales/till/Cart.jsx";
import Catalogue from "../../sales/till/Catalogue.jsx";
import SellerBar from "../../team/lock/SellerBar.jsx";
import { Screen } from "../../ui/index.js";

const WIDEST_CART = 360;

export default function SellScreen() {
	const { location, closedReason } = useLocation();
	const isLocked = useIsLocked();
	const { width } = useLayout();
	const { size, textScale } = useTheme();
	const wide = width >= size.wideFrom * textScale;
	const cartWidth = wide ? Math.min(WIDEST_CART, width / 2) : 0;
	const shared = { till: useTill(location.id), isClosed: Boolean(closedReason) };
	return (
		<Screen scroll={false} fullWidth>
			{isLocked ? <SellerBar locationId={location.id} /> : null}
			<View key={location.id} style={[styles.parts, wide && styles.sideBySide]}>
				<Catalogue {...shared} width={width - cartWidth} />
				<Cart {...shared} width={cartWidth} />
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({ parts: { flex: 1 }, sideBySide: { flexDirection: "row" } });
