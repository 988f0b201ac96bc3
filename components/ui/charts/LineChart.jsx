/** A line with a fading fill, for a figure that runs on between its points. */
import { LineChart as Plot } from "react-native-chart-kit/v2";
import { useTheme } from "../../../hooks/theme/useTheme.js";
import ChartFrame from "./ChartFrame.jsx";

const MOST_DOTS = 14;

export default function LineChart(chart) {
	const { colors } = useTheme();
	const line = {
		yKey: "value",
		color: colors.accentFill,
		strokeWidth: 2.5,
		dot: chart.points.length <= MOST_DOTS,
		area: true,
		areaFill: { fromOpacity: 0.35, toOpacity: 0 },
	};
	const draw = (plot, shownIndex) => (
		<Plot
			{...plot}
			series={[line]}
			curve="monotone"
			labelStrategy="skip"
			labelMinGap={12}
			selectedIndex={shownIndex}
		/>
	);
	return <ChartFrame {...chart} draw={draw} />;
}
