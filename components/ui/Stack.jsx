/** Children one under another, with a gap from the spacing scale. */
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/scales.js";

const FLEX_WORDS = { start: "flex-start", end: "flex-end", between: "space-between" };

export default function Stack({ gap = "md", padding, align, justify, grow, style, ...rest }) {
	const layout = {
		gap: SPACE[gap],
		padding: SPACE[padding],
		alignItems: FLEX_WORDS[align] ?? align,
		justifyContent: FLEX_WORDS[justify] ?? justify,
	};
	return <View style={[layout, grow && styles.grow, style]} {...rest} />;
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
