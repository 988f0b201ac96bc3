/** A drawing of a menu in a camera's frame. */
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { useTheme } from "../../hooks/theme/useTheme.js";

const NAME_WIDTHS = [46, 34, 52, 40, 30];
const CORNERS =
	"M4 30V14Q4 4 14 4H30M130 4H146Q156 4 156 14V30M156 140V156Q156 166 146 166H130M30 166H14Q4 166 4 156V140";

export default function MenuSketch() {
	const { colors } = useTheme();
	return (
		<View aria-hidden>
			<Svg width="100%" height={170} viewBox="0 0 160 170">
				<Path
					d={CORNERS}
					fill="none"
					stroke={colors.accentFill}
					strokeWidth={4}
					strokeLinecap="round"
				/>
				<Rect
					x={24}
					y={18}
					width={112}
					height={134}
					rx={8}
					fill={colors.raised}
					stroke={colors.outline}
				/>
				<Rect x={56} y={32} width={48} height={8} rx={4} fill={colors.text} />
				{NAME_WIDTHS.map((width, index) => (
					<G key={width} transform={`translate(0 ${56 + index * 18})`}>
						<Rect x={38} width={width} height={6} rx={3} fill={colors.outline} />
						<Rect x={104} width={18} height={6} rx={3} fill={colors.accentFill} />
					</G>
				))}
			</Svg>
		</View>
	);
}
