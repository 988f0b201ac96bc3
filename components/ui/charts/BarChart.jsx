/** A bar for each point, so a closed day is a gap. A loss is red, and what came `before` is grey. */
import { BarChart as Plot } from "react-native-chart-kit/v2";
import { Rect } from "react-native-svg";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import ChartFrame from "./ChartFrame.jsx";

const UNREAD_OPACITY = 0.75;

export default function BarChart(chart) {
	const { colors } = useTheme();
	const series = [
		chart.points[0]?.before !== undefined && { yKey: "before", color: colors.outline },
		{ yKey: "value", color: colors.accentFill },
	].filter(Boolean);
	const draw = (plot, shownIndex) => (
		<Plot
			{...plot}
			series={series}
			barRadius={3}
			barWidthRatio={0.95}
			barGapRatio={0}
			selectionAnimation={false}
			renderBar={({ bar, radius }) => (
				<Rect
					x={bar.x}
					y={bar.y}
					width={bar.width}
					height={bar.height}
					rx={radius}
					fill={bar.seriesKey === "value" && bar.value < 0 ? colors.error : bar.color}
					opacity={bar.dataIndex === shownIndex ? 1 : UNREAD_OPACITY}
				/>
			)}
		/>
	);
	return <ChartFrame {...chart} draw={draw} />;
}
