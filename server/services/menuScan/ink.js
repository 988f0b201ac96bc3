/** Measures how words are printed, which is what tells a heading from a name from a description. */

const quantile = (sorted, share) => sorted[Math.floor(share * (sorted.length - 1))];

/** Grey levels less the ground's, which is taken from the strip's rim as light varies along it. */
function againstGround({ values, width, height }) {
	const plane = width * height;
	const grey = new Float32Array(plane);
	for (let at = 0; at < plane; at++) {
		grey[at] = 0.11 * values[at] + 0.59 * values[plane + at] + 0.3 * values[2 * plane + at];
	}
	const top = grey.slice(0, width);
	const bottom = grey.slice(-width);
	for (let start = 0; start < width; start += height) {
		const around = [Math.max(0, start - height), start + 2 * height];
		const rim = Float32Array.from([...top.subarray(...around), ...bottom.subarray(...around)]);
		const ground = quantile(rim.sort(), 0.5);
		for (let column = start; column < Math.min(width, start + height); column++) {
			for (let at = column; at < plane; at += width) grey[at] -= ground;
		}
	}
	return grey;
}

/** How much of each pixel is ink, from 0 to 1, whether the ink is dark or light. */
export function inkCover(strip) {
	const levels = againstGround(strip);
	const sample = Float32Array.from({ length: levels.length / 7 }, (_, at) => levels[at * 7]).sort();
	const dark = quantile(sample, 0.02);
	const light = quantile(sample, 0.98);
	const ink = (-dark > light ? dark : light) || 1;
	for (let at = 0; at < levels.length; at++) {
		levels[at] = Math.min(1, Math.max(0, (2 * levels[at]) / ink - 0.5));
	}
	return levels;
}

function inkColour({ values }, cover) {
	const sums = [0, 0, 0];
	let count = 0;
	for (let at = 0; at < cover.length; at++) {
		if (cover[at] < 1) continue;
		count += 1;
		for (let channel = 0; channel < 3; channel++)
			sums[channel] += values[channel * cover.length + at];
	}
	return sums.reverse().map((sum) => Math.round((sum / (count || 1) + 1) * 127.5));
}

/** Rows from the baseline, where ink thins out, up to the tip of the tallest letter. */
function countRisingRows(rows) {
	const middle = rows.slice(rows.length / 4, (3 * rows.length) / 4);
	const fullest = Math.max(...middle);
	const usual = quantile(
		[...middle].sort((a, b) => a - b),
		0.65,
	);
	let top = rows.length / 4 + middle.indexOf(fullest);
	let bottom = top;
	while (rows[top - 1] > 0.05 * usual) top -= 1;
	while (rows[bottom + 1] > 0.07 * usual) bottom += 1;
	while (rows[bottom] < 0.5 * usual) bottom -= 1;
	return bottom - top + 1;
}

/** The letters' height and the width of their strokes, as shares of the strip's height. */
function measureWord({ width, height }, cover, { from, to }) {
	const rows = new Array(height).fill(0);
	let outline = 0;
	for (let row = 0; row < height - 1; row++) {
		for (let column = Math.floor(from * width); column < to * width - 1; column++) {
			const at = row * width + column;
			rows[row] += cover[at];
			outline += Math.sqrt((cover[at + 1] - cover[at]) ** 2 + (cover[at + width] - cover[at]) ** 2);
		}
	}
	const area = rows.reduce((sum, ink) => sum + ink, 0);
	return {
		rise: countRisingRows(rows) / height,
		stroke: Math.min(1, (2 * area) / (outline || 1) / height),
	};
}

export function measureInk(strip, words) {
	const cover = inkCover(strip);
	return {
		colour: inkColour(strip, cover),
		words: words.map((word) => ({ ...word, ...measureWord(strip, cover, word) })),
	};
}
