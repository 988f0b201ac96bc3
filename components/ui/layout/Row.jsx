/** Children side by side, with a gap from the spacing scale. */
import { StyleSheet } from "react-native";
import Stack from "./Stack.jsx";

export default function Row({ gap = "sm", align = "center", wrap, style, ...rest }) {
	return (
		<Stack gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />
	);
}

const styles = StyleSheet.create({ row: { flexDirection: "row" }, wrap: { flexWrap: "wrap" } });
