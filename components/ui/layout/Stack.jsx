/** Children one under another, with a gap from the spacing scale. */
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../../constants/scales.js";
import { styleForEach } from "../../../src/styles/styleForEach.js";

const PLACES = { start: "flex-start", center: "center", end: "flex-end" };

export default function Stack({ gap = "md", padding, align, justify, grow, style, ...rest }) {
	const layout = [gaps[gap], paddings[padding], aligned[align], justified[justify]];
	return <View style={[layout, grow && styles.grow, style]} {...rest} />;
}

const gaps = styleForEach(SPACE, "gap");
const paddings = styleForEach(SPACE, "padding");
const aligned = styleForEach({ ...PLACES, stretch: "stretch" }, "alignItems");
const justified = styleForEach({ ...PLACES, between: "space-between" }, "justifyContent");
const styles = StyleSheet.create({ grow: { flex: 1 } });
