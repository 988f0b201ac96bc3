/** What ends a row: text, set in bold, or any other part. */
import { isValidElement } from "react";
import { StyleSheet, View } from "react-native";
import Text from "../text/Text.jsx";

// An amount shrinks to stay on one line. Anything longer is words, which wrap.
const LONGEST_AMOUNT = 18;

export default function Trailing({ children }) {
	if (!children && children !== 0) return null;
	if (isValidElement(children)) return <View style={styles.part}>{children}</View>;
	return (
		<View style={styles.text}>
			<Text variant="strong" align="right" fit={String(children).length <= LONGEST_AMOUNT}>
				{children}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({ part: { maxWidth: "60%" }, text: { maxWidth: "38%" } });
