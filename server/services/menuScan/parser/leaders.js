/** Turns back into dots what OCR made of the dotted leader between a name and its price. */
import { countLetters, isColumnTitle, spell } from "./wording.js";

// As a share of the height of the line's tallest word.
const DOT_HEIGHT = 0.4;
const SURELY_READ = 0.85;
// "Chips..noo..." and "Chips...e"
const LETTERS_AMONG_DOTS = /(?<=\.\.)\p{L}{1,4}(?=\.\.)|(?<=\p{L}.*\.\.)\p{Ll}{1,3}\.?$/gu;
// "eeee", "mmm" and "ccceecc": no word has one small letter three times running.
const STUTTER = /^[acemnorsuw.]*([acemnorsu])\1\1[acemnorsuw.]*$/;
const STUTTER_AFTER_WORD = /(?<=\p{L}{3})([acemnorsu])\1{3,}\.*$/u;

function isLeader({ text, rise, confidence }, { tallest, hasDots }) {
	if (/\d/.test(text) || countLetters(text) === 0) return false;
	const isScrap = !/\p{L}{3}/u.test(text);
	return (
		STUTTER.test(text) ||
		(confidence < SURELY_READ && (rise < DOT_HEIGHT * tallest || (hasDots && isScrap)))
	);
}

const withoutStrayLetters = (text) =>
	text
		.replace(LETTERS_AMONG_DOTS, (letters) => (isColumnTitle(letters) ? letters : "."))
		.replace(STUTTER, "..")
		.replace(STUTTER_AFTER_WORD, "..");

/** Takes and gives the words of one line. A leader comes after the last of its real words. */
export function mendLeaders(words) {
	const line = {
		tallest: Math.max(...words.map((word) => word.rise)),
		hasDots: /\. ?\./.test(spell(words)),
	};
	const lastOfName = words.findLastIndex(
		(word) => countLetters(word.text) > 1 && !isLeader(word, line),
	);
	let isInLeader = false;
	return words.map((word, index) => {
		if (/\d/.test(word.text)) isInLeader = false;
		else isInLeader ||= index > Math.max(0, lastOfName) && isLeader(word, line);
		return { ...word, text: isInLeader ? ".." : withoutStrayLetters(word.text) };
	});
}
