/** What charts share: a tap reads a point out, and a screen reader gets it all in words. */
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "@awning/core/language/messages.js";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import Text from "../text/Text.jsx";

const HEIGHT = 168;
const MOST_SPOKEN = 31;

/** "12.5k", for the axis. */
function shorten(value) {
	const size = Math.abs(value);
	const per = (unit) => Number((value / unit).toFixed(2));
	if (size >= 1e12) return t("ui.chart.trillions", { figure: per(1e12) });
	if (size >= 1e9) return t("ui.chart.billions", { figure: per(1e9) });
	if (size >= 1e6) return t("ui.chart.millions", { figure: per(1e6) });
	if (size >= 1e3) return t("ui.chart.thousands", { figure: per(1e3) });
	return t("ui.chart.ones", { figure: per(1) });
}

const plotOf = (points, { colors, type }) => ({
	height: HEIGHT,
	data: points.map((point, index) => ({
		place: String(index),
		value: Number(point.value),
		before: Number(point.before ?? 0),
	})),
	xKey: "place",
	yDomain: {
		min: points.some((point) => point.value < 0 || point.before < 0) ? "dataMin" : 0,
		max: "dataMax",
		includeZero: true,
		nice: true,
	},
	formatXLabel: (place) => points[place]?.tick ?? points[place]?.label ?? "",
	formatYLabel: shorten,
	showHorizontalGridLines: true,
	legend: false,
	tooltip: false,
	theme: {
		background: colors.card,
		plotBackground: colors.card,
		grid: colors.hairline,
		axis: colors.hairline,
		text: colors.text,
		mutedText: colors.secondary,
		typography: { fontFamily: "System, sans-serif", axisLabelSize: type.tiny.fontSize },
	},
});

/**
 * Each point is `{ label, value }`, with a shorter `tick` for the axis and a `before` to compare.
 * `draw(plot, index)` gets the props that every plot takes, and the place of the point read out.
 */
export default function ChartFrame({ label, points, formatValue, draw }) {
	const theme = useTheme();
	const [width, setWidth] = useState(0);
	const [tappedLabel, setTappedLabel] = useState(null);
	if (points.length === 0) return null;

	const readOut = (point) =>
		point.before === undefined
			? `${point.label}: ${formatValue(point.value)}`
			: t("ui.chart.against", {
					label: point.label,
					value: formatValue(point.value),
					before: formatValue(point.before),
				});
	const highest = points.reduce((a, b) => (Number(b.value) > Number(a.value) ? b : a));
	const shown = points.find((point) => point.label === tappedLabel) ?? highest;
	const words =
		points.length > MOST_SPOKEN
			? t("ui.chart.summary", {
					first: points[0].label,
					last: points.at(-1).label,
					highest: readOut(highest),
				})
			: points.map(readOut).join("; ");
	const onSelect = ({ x: place }) => setTappedLabel(points[place].label);
	const plot = { ...plotOf(points, theme), width, interaction: { mode: "tap", onSelect } };

	return (
		<View accessible role="img" aria-label={`${label}. ${words}`}>
			<View
				aria-hidden
				style={styles.plot}
				onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
			>
				{width > 0 ? draw(plot, points.indexOf(shown)) : null}
			</View>
			<Text variant="label" tone="secondary" align="center">
				{readOut(shown)}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
