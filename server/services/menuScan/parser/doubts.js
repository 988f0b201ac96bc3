/** Decides which rows the owner should check before saving. */
import { shareOf } from "./geometry.js";
import { emphasis } from "./style.js";
import { countLetters, isColumnTitle, isProse } from "./wording.js";

const SURELY_READ = 0.85;
const RARE = 0.15;
// A digit stuck to a word, a capital inside one, a lone bracket or a comma.
const GARBLED = /\p{L}{2}\d|\p{Ll}\p{Lu}{2}|^[^(]*\)|,/u;

/** A menu sets its items alike, so a row that breaks one of its habits was likely misread. */
const HABITS = [
	function beginsSmall({ name }) {
		return /^\p{Ll}/u.test(name);
	},
	function wraps({ lines }) {
		return lines.length > 1;
	},
	function runsIntoDescription({ lines }) {
		return Boolean(lines.at(-1).runIn);
	},
	function isLevelWithPrice({ lines, prices }) {
		return lines.some((line) => Math.abs(line.y - prices[0].y) < line.size);
	},
	function hasWordsAfterPrice({ prices }) {
		const { line, end } = prices.at(-1);
		return /\p{L}{2}/u.test(line.text.slice(end));
	},
];

function isUnlikeTheRest(entry, entries) {
	const isRare = (isAlike) => shareOf(entries, isAlike) < RARE;
	return (
		isRare((other) => Math.abs(emphasis(other.lines[0], entry.lines[0])) < 0.2) ||
		HABITS.some((habit) => isRare((other) => habit(other) === habit(entry)))
	);
}

export function isDoubtful(entry, entries) {
	const { name, category, lines, prices } = entry;
	const words = lines
		.flatMap((line) => line.words)
		.filter((word) => countLetters(word.text) > 1 && name.includes(word.text.slice(0, -1)));
	return (
		[...words, ...prices].some((piece) => piece.confidence < SURELY_READ || piece.doubtful) ||
		Boolean(entry.sharesPrice) ||
		isProse(name) ||
		isColumnTitle(name) ||
		GARBLED.test(name) ||
		entries.some(
			(other) => other !== entry && other.name === name && other.category === category,
		) ||
		isUnlikeTheRest(entry, entries)
	);
}
