/** Where on the photo an item is printed, so that the owner can check it against the print. */
import { distance, midpoint } from "./straighten.js";

// Round the middles of the lines, in letter heights.
const MARGIN = 1.3;

/** The tilted rectangle round a name and its prices: its centre, its size and its `angle` in radians. */
export function printedArea({ lines, prices }, toPhoto) {
	const pieces = [...lines, ...prices];
	const margin = MARGIN * Math.max(...pieces.map((piece) => piece.size));
	const top = Math.min(...pieces.map((piece) => piece.y)) - margin;
	const bottom = Math.max(...pieces.map((piece) => piece.y)) + margin;
	const y = (top + bottom) / 2;
	const start = toPhoto({ x: Math.min(...pieces.map((piece) => piece.left)) - margin, y });
	const end = toPhoto({ x: Math.max(...pieces.map((piece) => piece.right)) + margin, y });
	return {
		...midpoint(start, end),
		width: distance(start, end),
		height: bottom - top,
		angle: Math.atan2(end.y - start.y, end.x - start.x),
	};
}
