/** A line with a fading fill. A tap reads a point out, and a screen reader gets it all in words. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { LineChart as Plot } from "react-native-chart-kit/v2";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import Text from "../text/Text.jsx";

const HEIGHT = 168;
const MOST_DOTS = 14;
const MOST_SPOKEN = 31;
const SCALES = Object.entries({ T: 1e12, B: 1e9, M: 1e6, k: 1e3 });

function shorten(value) {
	const [letter, size] = SCALES.find(([, least]) => Math.abs(value) >= least) ?? ["", 1];
	return `${Number((value / size).toFixed(2))}${letter}`;
}

/** Each point is `{ label, value }`, with a shorter `tick` for the axis and a `before` to compare. */
export default function LineChart({ label, points, formatValue }) {
	const { colors, type } = useTheme();
	const [width, setWidth] = useState(0);
	const [tappedLabel, setTappedLabel] = useState(null);
	if (points.length === 0) return null;

	const compares = points[0].before !== undefined;
	const say = (point) =>
		`${point.label}: ${formatValue(point.value)}${compares ? ` against ${formatValue(point.before)}` : ""}`;
	const highest = points.reduce((a, b) => (Number(b.value) > Number(a.value) ? b : a));
	const shown = points.find((point) => point.label === tappedLabel) ?? highest;
	const words =
		points.length > MOST_SPOKEN
			? `${points[0].label} to ${points.at(-1).label}. Highest, ${say(highest)}`
			: points.map(say).join("; ");
	const line = {
		yKey: "value",
		color: colors.accentFill,
		strokeWidth: 2.5,
		dot: points.length <= MOST_DOTS,
		area: true,
		areaFill: { fromOpacity: 0.35, toOpacity: 0 },
	};
	const dashed = { color: colors.outline, strokeWidth: 1.5, strokeDasharray: [4, 4] };

	return (
		<View accessible role="img" aria-label={`${label}. ${words}`}>
			<View
				aria-hidden
				style={styles.plot}
				onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
			>
				{width > 0 ? (
					<Plot
						width={width}
						height={HEIGHT}
						data={points.map((point, index) => ({
							place: String(index),
							value: Number(point.value),
							before: Number(point.before ?? 0),
						}))}
						xKey="place"
						series={compares ? [{ yKey: "before", dot: false, ...dashed }, line] : [line]}
						curve="monotone"
						yDomain={{
							min: points.some((point) => point.value < 0 || point.before < 0) ? "dataMin" : 0,
							max: "dataMax",
							includeZero: true,
							nice: true,
						}}
						formatXLabel={(place) => points[place]?.tick ?? points[place]?.label ?? ""}
						formatYLabel={shorten}
						labelStrategy="skip"
						labelMinGap={12}
						showHorizontalGridLines
						legend={false}
						tooltip={false}
						selectedIndex={points.indexOf(shown)}
						interaction={{
							mode: "tap",
							onSelect: ({ index }) => setTappedLabel(points[index].label),
						}}
						theme={{
							background: colors.card,
							plotBackground: colors.card,
							grid: colors.hairline,
							axis: colors.hairline,
							text: colors.text,
							mutedText: colors.secondary,
							typography: { fontFamily: "System, sans-serif", axisLabelSize: type.tiny.fontSize },
						}}
					/>
				) : null}
			</View>
			<Text variant="label" tone="secondary" align="center">
				{say(shown)}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
