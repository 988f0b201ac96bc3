/** Text boxes as OCR gives them, for tests of the layout parser. */
import { parseMenu } from "../parser/parseMenu.js";

export const HEADING = { height: 46, stroke: 0.13 };
export const SMALL = { height: 22, stroke: 0.08 };

export function box(text, x, y, { height = 30, stroke = 0.1, confidence = 0.99 } = {}) {
	const right = x + text.length * height * 0.45;
	const words = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => {
		const from = index / text.length;
		const to = (index + word.length) / text.length;
		const rise = /^[acegmnopqrsuvwxyz.,]+$/.test(word) ? 0.47 : 0.65;
		return { text: word, from, to, confidence, rise, stroke };
	});
	const corners = [
		{ x, y },
		{ x: right, y },
		{ x: right, y: y + height },
		{ x, y: y + height },
	];
	return { corners, colour: [20, 20, 20], words };
}

/** One line whose print changes after `start`. */
export function mixedBox(start, rest, x, y, print = { stroke: 0.07 }, style = {}) {
	const line = box(`${start} ${rest}`, x, y, style);
	const count = start.split(" ").length;
	const words = line.words.map((word, index) => (index < count ? word : { ...word, ...print }));
	return { ...line, words };
}

/** Rows of `[name, ...prices]`, the prices in columns to the right. */
export const table = (x, y, rows) =>
	rows.flatMap((cells, row) =>
		cells.flatMap((cell, column) =>
			cell ? box(cell, x + (column && 300 + column * 130), y + row * 50) : [],
		),
	);

export const read = (boxes) =>
	parseMenu(boxes).map(({ name, price, category }) => `${category}|${name}|${price}`);

export const withoutArea = ({ area, ...item }) => item;
