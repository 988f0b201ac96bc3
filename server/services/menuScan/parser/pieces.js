/** Cuts OCR boxes into pieces of text and prices, each with its place on the straightened page. */
import { z } from "zod";
import { currencyRespeller } from "./currencyWord.js";
import { bracketDietaryMarks } from "./dietaryMarks.js";
import { quantile } from "./geometry.js";
import { mendLeaders } from "./leaders.js";
import { findPrices, isCurrency } from "./prices.js";
import { distance, straightener } from "./straighten.js";
import { countLetters, isColumnTitle } from "./wording.js";

const MAX_PIECES = 1000;
const MAX_LINE_LENGTH = 300;
const LEGIBLE_TEXT = 0.65;
const LEGIBLE_PRICE = 0.3;
// Small letters with nothing rising above them are about this share of a capital's height.
const SMALL_LETTER_HEIGHT = 0.73;
// For a word whose ink could not be told from glare or shadow.
const USUAL_PRINT = { rise: 0.55, stroke: 0.08 };

const share = z.number().min(0).max(1);
const place = z.number().min(-1e5).max(1e5);
const boxSchema = z.object({
	corners: z.array(z.object({ x: place, y: place })).length(4),
	colour: z.array(z.number()).length(3),
	words: z
		.array(
			z.object({
				text: z.string().min(1),
				from: share,
				to: share,
				confidence: share,
				rise: share,
				stroke: share,
			}),
		)
		.min(1),
});

/** Mends the letters that OCR takes for their look-alikes. */
const respell = (word) =>
	word
		.normalize("NFKC")
		.replace(/\s/g, " ")
		.replace(/[。·]/g, ".")
		.replaceAll("{", "(")
		.replaceAll("}", ")")
		.replace(/^一$/, "-")
		.replace(/[“”]/g, '"')
		.replace(/(?<=^\d+)O+(?=(gr?|ml)$)/, (zeros) => "0".repeat(zeros.length))
		.replace(/(?<=\d)0(?=z\b)/gi, "o")
		.replace(/(?<=[A-Z]{2})0(?![\d.,])|(?<![\d.,])0(?=[A-Z]{2})/g, "O")
		.replace(/^[lI](?=(kg|lb|pc)\b)/, "1")
		.replace(/^l(?=[cdnrst][a-z])/, "I");

/** A bullet or an icon comes out as one unsure character. */
const isSpeck = ({ text, confidence }) =>
	text.length === 1 && confidence < (/[\w&$.,/-]/.test(text) ? 0.5 : 0.8);

/** "A,C,G,3" after a name. In small raised print OCR loses most of its commas. */
function isAllergenCode({ text, rise }, first) {
	if (/^([a-z]{1,2}|\d),(\w{1,3}[,.])+\w{1,3}$/i.test(text) && !/\d{3}/.test(text)) return true;
	const isCode = /^[\w.,]+$/.test(text) && /[a-z].*\d|\d.*[a-z]|^[A-Z]{1,2}[.,][A-Z]/i.test(text);
	const isAmount = findPrices(text).some(({ start, end }) => start === 0 && end >= text.length - 1);
	return isCode && rise < 0.72 * first.rise && !isAmount && !isColumnTitle(text);
}

/** A small "NEW" before a name. */
const isBadge = ({ text, rise }, next) =>
	/^(new|nuevo|novo|baru)!?$/i.test(text) && rise < 0.72 * next?.rise;

function toLine({ corners, colour, words }, toPage) {
	const [a, b, c, d] = corners.map(toPage);
	const left = (a.x + d.x) / 2;
	const right = (b.x + c.x) / 2;
	const height = distance(corners[0], corners[3]);
	let text = "";
	const spelt = words
		.filter((word, index) => !isSpeck(word) && !isBadge(word, words[index + 1]))
		.map((word) => ({ ...word, text: respell(word.text) }))
		.filter((word, _, [first]) => !isAllergenCode(word, first));
	const placed = bracketDietaryMarks(mendLeaders(spelt)).map((word) => {
		const spelling = word.text;
		const start = text.length;
		text += `${spelling} `;
		const { rise, stroke } = word.rise > 0.15 && word.stroke > 0 ? word : USUAL_PRINT;
		const isLow = /^[acegmnopqrsuvwxyz.,]+$/.test(spelling);
		return {
			text: spelling,
			start,
			end: start + spelling.length,
			left: left + word.from * (right - left),
			right: left + word.to * (right - left),
			size: (rise * height) / (isLow ? SMALL_LETTER_HEIGHT : 1),
			stroke: stroke * height,
			confidence: word.confidence,
		};
	});
	return {
		text: text.trimEnd().slice(0, MAX_LINE_LENGTH),
		words: placed,
		left,
		right,
		y: (a.y + b.y + c.y + d.y) / 4,
		colour,
	};
}

/** The piece of a line between two of its characters. */
export function slice(line, start, end) {
	const words = line.words
		.filter((word) => word.end > start && word.start < end)
		.map((word) => {
			const from = Math.max(start, word.start);
			const to = Math.min(end, word.end);
			const x = (index) =>
				word.left + ((index - word.start) / word.text.length) * (word.right - word.left);
			return { ...word, text: line.text.slice(from, to), left: x(from), right: x(to) };
		});
	const byLetter = words.flatMap((word) => (word.text.match(/[\p{L}\d]/gu) ?? []).map(() => word));
	const typical = (key, rank = 0.5) =>
		quantile(
			(byLetter.length > 0 ? byLetter : words).map((word) => word[key]),
			rank,
		);
	return {
		line,
		start,
		words,
		text: line.text.slice(start, end),
		left: words[0].left,
		right: words.at(-1).right,
		y: line.y,
		colour: line.colour,
		// Faint ascenders make a word measure short more often than anything makes it tall.
		size: typical("size", 0.7),
		stroke: typical("stroke"),
		confidence: typical("confidence"),
	};
}

/** The words between two characters, less the bullets and leaders around them. */
function textBetween(line, start, end) {
	const found = line.text.slice(start, end).match(/[\p{L}\d(&"#](.*[\p{L}\d)&,:!?%"'/])?/u);
	if (!found || isCurrency(found[0])) return [];
	if (countLetters(found[0]) === 0 && found[0] !== "&" && !/\d"/.test(found[0])) return [];
	return [slice(line, start + found.index, start + found.index + found[0].length)];
}

export const joinPieces = (first, second) => ({
	...first,
	text: `${first.text} ${second.text}`,
	right: second.right,
	words: [...first.words, ...second.words],
});

export function toPieces(boxes) {
	const valid = boxes.filter((box) => boxSchema.safeParse(box).success);
	const { toPage, toPhoto } = straightener(valid.map((box) => box.corners));
	const texts = [];
	const prices = [];
	const lines = valid.map((box) => toLine(box, toPage));
	const withSign = currencyRespeller(lines.map((line) => line.text));
	for (const line of lines.map((read) => ({ ...read, text: withSign(read.text) }))) {
		let cursor = 0;
		for (const price of findPrices(line.text)) {
			texts.push(...textBetween(line, cursor, price.start));
			prices.push({ ...price, ...slice(line, price.start, price.end) });
			cursor = price.end;
		}
		texts.push(...textBetween(line, cursor, line.text.length));
	}
	const usable = (pieces, legible) =>
		pieces
			.filter((piece) => piece.confidence >= legible && piece.size > 0 && piece.right > piece.left)
			.slice(0, MAX_PIECES)
			.sort((a, b) => a.y - b.y);
	return { texts: usable(texts, LEGIBLE_TEXT), prices: usable(prices, LEGIBLE_PRICE), toPhoto };
}
