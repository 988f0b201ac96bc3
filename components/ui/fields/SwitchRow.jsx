/** A setting that is on or off. The whole row is the switch, so it is one large target. */
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import FieldFrame from "./FieldFrame.jsx";
import ListRow from "../layout/ListRow.jsx";

const THUMB_TRAVEL = 20;

export default function SwitchRow({ label, hint, icon, value, onChange, error, disabled, flush }) {
	const styles = useStyles(createStyles);
	const slide = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
	}));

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
					<View style={[styles.track, value && styles.on]}>
						<Animated.View style={[styles.thumb, slide]} />
					</View>
				}
			/>
		</FieldFrame>
	);
}

const createStyles = ({ colors, radius, space }) =>
	StyleSheet.create({
		flush: { paddingHorizontal: 0, paddingVertical: space.xs },
		track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
		on: { backgroundColor: colors.accentFill },
		thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.thumb },
	});
