/** Pulsing outlines of the rows that are loading. */
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withTiming,
} from "react-native-reanimated";
import { t } from "@awning/core/language/messages.js";
import { useStyles } from "../../../hooks/theme/useStyles.js";
import Row from "../layout/Row.jsx";
import RowGroup from "../layout/RowGroup.jsx";
import Stack from "../layout/Stack.jsx";

const TITLE_WIDTHS = ["70%", "50%", "85%", "60%", "70%"];

export default function Skeleton() {
	const styles = useStyles(createStyles);
	const opacity = useSharedValue(1);
	const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(() => {
		opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
	}, [opacity]);

	return (
		<Animated.View accessible role="progressbar" aria-label={t("ui.loading")} style={pulse}>
			<RowGroup>
				{TITLE_WIDTHS.map((width, index) => (
					<Row key={index} gap="md" padding="lg">
						<View style={styles.tile} />
						<Stack gap="sm" grow>
							<View style={[styles.line, { width }]} />
							<View style={styles.line} />
						</Stack>
					</Row>
				))}
			</RowGroup>
		</Animated.View>
	);
}

const createStyles = ({ colors, radius }) =>
	StyleSheet.create({
		tile: { width: 36, height: 36, borderRadius: radius.md, backgroundColor: colors.neutralTint },
		line: {
			width: "35%",
			height: 10,
			borderRadius: radius.sm,
			backgroundColor: colors.neutralTint,
		},
	});
