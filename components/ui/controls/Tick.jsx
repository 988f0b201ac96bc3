/** The mark of a radio button or a tick box. */
import { StyleSheet, View } from "react-native";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Icon from "../text/Icon.jsx";

export default function Tick({ checked, round }) {
	const styles = useStyles(createStyles);
	return (
		<View style={[styles.box, round && styles.round, checked && styles.checked]}>
			{checked ? <Icon name="checkmark-sharp" size={16} tone="onAccent" /> : null}
		</View>
	);
}

const createStyles = ({ colors, radius }) =>
	StyleSheet.create({
		box: {
			width: 24,
			height: 24,
			alignItems: "center",
			justifyContent: "center",
			borderRadius: radius.sm,
			borderWidth: 2,
			borderColor: colors.outline,
		},
		round: { borderRadius: radius.pill },
		checked: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
	});
