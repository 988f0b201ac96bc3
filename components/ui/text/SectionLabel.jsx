/** A section's heading in small tracked capitals, with an optional action at its right. */
import { StyleSheet } from "react-native";
import { SIZE, SPACE } from "../../../constants/scales.js";
import Row from "../layout/Row.jsx";
import Text from "./Text.jsx";
import Touchable from "../controls/Touchable.jsx";

export default function SectionLabel({ action, children }) {
	return (
		<Row style={styles.row}>
			<Text role="heading" aria-level={2} variant="overline" tone="secondary" grow>
				{children}
			</Text>
			{action ? (
				<Touchable onPress={action.onPress} style={styles.action}>
					<Text variant="label" tone="accent">
						{action.label}
					</Text>
				</Touchable>
			) : null}
		</Row>
	);
}

const styles = StyleSheet.create({
	row: { marginTop: SPACE.xs, marginBottom: -SPACE.xs },
	// A full-size target that leaves the row as low as one without it.
	action: {
		minHeight: SIZE.target,
		minWidth: SIZE.target,
		marginVertical: -SPACE.md,
		alignItems: "flex-end",
		justifyContent: "center",
	},
});
