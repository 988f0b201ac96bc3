/** Awning's mark: a striped stall on a navy tile. */
import { View } from "react-native";
import { G, Path, Rect, Svg } from "react-native-svg";
import { BRAND } from "@awning/core/base/palettes.js";

const scallop = (left) => `M${left} 42h18v5a9 9 0 0 1-18 0z`;

export default function BrandMark({ size = 72 }) {
	return (
		<View aria-hidden>
			<Svg width={size} height={size} viewBox="0 0 100 100">
				<Rect width={100} height={100} rx={24} fill={BRAND.ground} />
				<G transform="translate(14 14) scale(0.72)">
					<Path fill={BRAND.post} d="M15 48h5v30h-5zM80 48h5v30h-5z" />
					<Rect fill={BRAND.stripe} x={9} y={76} width={82} height={10} rx={4} />
					<Path fill={BRAND.stripe} d="M21 14h58q2.8 0 4 2.5L95 42H5l12-25.5q1.2-2.5 4-2.5z" />
					<Path fill={BRAND.canvas} d="M30.8 14h12.8L41 42H23zM56.4 14h12.8L77 42H59z" />
					<Path fill={BRAND.stripeShade} d={[5, 41, 77].map(scallop).join("")} />
					<Path fill={BRAND.canvasShade} d={[23, 59].map(scallop).join("")} />
				</G>
			</Svg>
		</View>
	);
}
