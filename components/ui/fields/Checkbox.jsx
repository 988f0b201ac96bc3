/** A tick box with its label beside it, or with `hideLabel` alone. */
import { StyleSheet } from "react-native";
import { Checkbox as PaperCheckbox } from "react-native-paper";
import { SIZE, SPACE } from "../../../constants/scales.js";
import FieldFrame from "./FieldFrame.jsx";
import Text from "../text/Text.jsx";
import Face from "../controls/Face.jsx";
import Touchable from "../controls/Touchable.jsx";

export default function Checkbox({ label, hideLabel, value, onChange, hint, error, disabled }) {
	return (
		<FieldFrame hint={hint} error={error}>
			<Touchable
				role="checkbox"
				label={label}
				aria-checked={Boolean(value)}
				disabled={disabled}
				onPress={() => onChange(!value)}
				style={[styles.row, hideLabel && styles.alone]}
			>
				<Face>
					<PaperCheckbox.Android status={value ? "checked" : "unchecked"} />
				</Face>
				{hideLabel ? null : <Text>{label}</Text>}
			</Touchable>
		</FieldFrame>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.xs,
		minHeight: SIZE.target,
		minWidth: SIZE.target,
	},
	alone: { justifyContent: "center" },
});
