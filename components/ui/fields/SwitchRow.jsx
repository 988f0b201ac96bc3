/** A setting that is on or off. The whole row is the switch, so it is one large target. */
import { StyleSheet } from "react-native";
import { Switch } from "react-native-paper";
import { SPACE } from "../../../constants/scales.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import Face from "../controls/Face.jsx";
import FieldFrame from "./FieldFrame.jsx";
import ListRow from "../layout/ListRow.jsx";

export default function SwitchRow({ label, hint, icon, value, onChange, error, disabled, flush }) {
	const { colors } = useTheme();

	return (
		<FieldFrame error={error}>
			<ListRow
				role="switch"
				label={label}
				accessibilityHint={hint || undefined}
				aria-checked={Boolean(value)}
				icon={icon}
				title={label}
				subtitle={hint}
				chevron={false}
				disabled={disabled}
				onPress={() => onChange(!value)}
				style={flush && styles.flush}
				trailing={
					<Face>
						<Switch
							value={Boolean(value)}
							color={colors.accentFill}
							thumbColor={colors.thumb}
							trackColor={{ false: colors.outline, true: colors.accentFill }}
							ios_backgroundColor={colors.outline}
						/>
					</Face>
				}
			/>
		</FieldFrame>
	);
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0, paddingVertical: SPACE.xs } });
