/** A label at the left and its amount, in bold, at the right, over an optional hint. */
import { StyleSheet } from "react-native";
import { SPACE } from "../../../constants/scales.js";
import Row from "../layout/Row.jsx";
import Text from "./Text.jsx";

export default function LedgerRow({ label, hint, value, total, tone = total ? "accent" : "text" }) {
	return (
		<Row accessible wrap gap="none" style={styles.row}>
			<Text
				variant={total ? "subtitle" : "body"}
				tone={total ? "text" : "secondary"}
				style={styles.label}
			>
				{label}
			</Text>
			<Text
				variant={total ? "title" : "strong"}
				bold
				tone={tone}
				align="right"
				style={styles.value}
			>
				{value}
			</Text>
			{hint ? (
				<Text variant="caption" tone="muted" style={styles.hint}>
					{hint}
				</Text>
			) : null}
		</Row>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: 26, alignContent: "center", columnGap: SPACE.md },
	// An amount that would squeeze the label further drops to a line of its own.
	label: { flexGrow: 1, flexBasis: "35%" },
	value: { marginLeft: "auto" },
	hint: { width: "100%" },
});
