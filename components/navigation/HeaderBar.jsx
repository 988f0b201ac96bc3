/** The bar at the top of every screen, clear of the status bar. */
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStyles } from "../../hooks/theme/useStyles.js";

export default function HeaderBar({ children }) {
	const styles = useStyles(createStyles);
	const { top, left, right } = useSafeAreaInsets();
	return (
		<View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
			<View style={styles.row}>{children}</View>
		</View>
	);
}

const createStyles = ({ colors, size, space }) =>
	StyleSheet.create({
		bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.hairline },
		row: {
			flexDirection: "row",
			alignItems: "center",
			gap: space.xs,
			minHeight: size.selling,
			paddingHorizontal: space.xs,
		},
	});
