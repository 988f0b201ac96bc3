// What ends a row: text, set in bold, or any other part.
import { isValidElement } from "react";
import { StyleSheet, View } from "react-native";
import Text from "./Text.jsx";

export default function Trailing({ children }) {
	if (!children && children !== 0) return null;
	return (
		<View style={styles.end}>
			{isValidElement(children) ? (
				children
			) : (
				<Text variant="strong" align="right">
					{children}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ end: { maxWidth: "55%" } });
