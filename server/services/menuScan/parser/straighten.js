/** Undoes a photo's tilt and perspective, so that what is printed on one row gets one `y`. */
import { median } from "./geometry.js";

export const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

export const midpoint = (a, b) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

/** Fits `slope = base + fan * y`: seen at an angle, rows fan out from a vanishing point. */
function fitSlopes(rows) {
	let base = 0;
	let fan = 0;
	for (const tolerance of [0.1, 0.04, 0.02, 0.01]) {
		const weighted = rows.map((row) => {
			const miss = (row.slope - base - fan * row.y) / tolerance;
			return { ...row, weight: row.length ** 2 / (1 + miss ** 2) };
		});
		const total = weighted.reduce((sum, row) => sum + row.weight, 0);
		const mean = (value) => weighted.reduce((sum, row) => sum + row.weight * value(row), 0) / total;
		const y = mean((row) => row.y);
		const slope = mean((row) => row.slope);
		// Rows that lie close together say little about the fan, so their length damps it.
		const spread = mean((row) => (row.y - y) ** 2 + (row.length / 10) ** 2);
		fan = mean((row) => (row.y - y) * (row.slope - slope)) / spread;
		base = slope - fan * y;
	}
	return { base, fan };
}

/** Gives `toPage`, from a point of the photo to its place on the flat page, and `toPhoto`, back. */
export function straightener(quads) {
	const long = quads.filter(([a, b, , d]) => distance(a, b) > 3 * distance(a, d));
	if (long.length === 0) return { toPage: (point) => point, toPhoto: (point) => point };

	const angle = median(long.map(([a, b]) => Math.atan2(b.y - a.y, b.x - a.x)));
	const middle = median(long.map(([a, b]) => midpoint(a, b).x));
	const turn = ({ x, y }) => ({
		x: (x - middle) * Math.cos(angle) + y * Math.sin(angle),
		y: y * Math.cos(angle) - (x - middle) * Math.sin(angle),
	});
	const { base, fan } = fitSlopes(
		long.map((quad) => {
			const [a, b] = quad.map(turn);
			const slope = (b.y - a.y) / (b.x - a.x || 1);
			return { slope, y: midpoint(a, b).y, length: distance(a, b) };
		}),
	);
	const spread = (x) => Math.max(0.2, 1 + fan * x);
	return {
		toPage(point) {
			const { x, y } = turn(point);
			return { x, y: (y - base * x) / spread(x) };
		},
		toPhoto({ x, y: row }) {
			const y = row * spread(x) + base * x;
			return {
				x: middle + x * Math.cos(angle) - y * Math.sin(angle),
				y: y * Math.cos(angle) + x * Math.sin(angle),
			};
		},
	};
}
