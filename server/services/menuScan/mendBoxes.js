/** Mends the detector's boxes where it joined rows, overlapped neighbours or clipped a digit. */
import { median } from "./parser/geometry.js";
import { distance } from "./parser/straighten.js";
import { inkCover } from "./ink.js";
import { cutStrip } from "./strip.js";

const MARGIN = 0.3;

const between = (a, b, share) => ({ x: a.x + share * (b.x - a.x), y: a.y + share * (b.y - a.y) });

const widthOf = (corners) => distance(corners[0], corners[1]);

const heightOf = (corners) => distance(corners[0], corners[3]);

const middleOf = (corners) => between(corners[0], corners[2], 0.5);

/** The stretches along a strip that have ink, as `[from, to]` shares of its length. */
function inkedStretches(strip) {
	const amounts = new Array(strip.width).fill(0);
	inkCover(strip).forEach((ink, at) => (amounts[at % strip.width] += ink));
	const floor = Math.min(...amounts) + 0.08 * Math.max(...amounts);
	const stretches = [];
	amounts.forEach((amount, column) => {
		if (amount <= floor) return;
		if (stretches.at(-1)?.[1] === column) stretches.at(-1)[1] += 1;
		else stretches.push([column, column + 1]);
	});
	return stretches
		.filter(([from, to]) => to - from > strip.height / 10)
		.map((ends) => ends.map((end) => end / strip.width));
}

/** A column of close prices is taken for one upright line: this parts it into its rows. */
function unstack(image, corners) {
	const [topLeft, topRight, bottomRight, bottomLeft] = corners;
	if (heightOf(corners) < 0.8 * widthOf(corners)) return [corners];
	const rows = inkedStretches(cutStrip(image, [topRight, bottomRight, bottomLeft, topLeft]));
	if (rows.length < 2) return [corners];
	return rows.map(([from, to]) => {
		const top = from - MARGIN * (to - from);
		const bottom = to + MARGIN * (to - from);
		return [
			between(topLeft, bottomLeft, top),
			between(topRight, bottomRight, top),
			between(topRight, bottomRight, bottom),
			between(topLeft, bottomLeft, bottom),
		];
	});
}

/** A lone digit is often found in scraps. Each is given a box as high as the page's lines. */
function growScraps(quads) {
	const side = 0.9 * median(quads.map(heightOf));
	const isScrap = (quad) => Math.max(widthOf(quad), heightOf(quad)) < 0.8 * side;
	const whole = quads.filter((quad) => !isScrap(quad));
	for (const { x, y } of quads
		.filter(isScrap)
		.sort((a, b) => heightOf(b) - heightOf(a))
		.map(middleOf)) {
		if (whole.some((quad) => distance(middleOf(quad), { x, y }) < 0.7 * side)) continue;
		const left = x - side / 2;
		const right = x + side / 2;
		const top = y - side / 2;
		const bottom = y + side / 2;
		whole.push([
			{ x: left, y: top },
			{ x: right, y: top },
			{ x: right, y: bottom },
			{ x: left, y: bottom },
		]);
	}
	return whole;
}

/** Neighbours that overlap would both read the letter between them, so each gives up half. */
function withoutOverlap(quad, quads) {
	const shared = (first, second) => {
		const end = between(first[1], first[2], 0.5);
		const start = between(second[0], second[3], 0.5);
		const height = Math.min(heightOf(first), heightOf(second));
		const isNext =
			first !== second && Math.abs(end.y - start.y) < height / 3 && end.x - start.x < 0.8 * height;
		return isNext ? (end.x - start.x) / 2 / widthOf(quad) : 0;
	};
	const from = Math.max(...quads.map((other) => shared(other, quad)));
	const to = 1 - Math.max(...quads.map((other) => shared(quad, other)));
	const [topLeft, topRight, bottomRight, bottomLeft] = quad;
	return [
		between(topLeft, topRight, from),
		between(topLeft, topRight, to),
		between(bottomLeft, bottomRight, to),
		between(bottomLeft, bottomRight, from),
	];
}

export function mendBoxes(image, found) {
	const rows = found.filter((quad) => widthOf(quad) > 0).flatMap((quad) => unstack(image, quad));
	return growScraps(rows.map((quad) => withoutOverlap(quad, rows)));
}
