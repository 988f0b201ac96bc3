/** Turns the recogniser's odds for each step along a line into words and their places. */
import { median } from "./parser/geometry.js";

const LIKELY_SPACE = 0.5;
const POSSIBLE_SPACE = 0.02;

function likeliest(odds) {
	let best = 0;
	for (let index = 1; index < odds.length; index++) if (odds[index] > odds[best]) best = index;
	return best;
}

function decodeLetters({ data, dims: [, steps, classes] }, alphabet) {
	if (classes !== alphabet.length) {
		throw new Error(
			`The model knows ${classes - 2} letters, and its dictionary lists ${alphabet.length - 2}.`,
		);
	}
	const letters = [];
	let previous = 0;
	let spaceOdds = 1;
	for (let step = 0; step < steps; step++) {
		const odds = data.subarray(step * classes, (step + 1) * classes);
		const best = likeliest(odds);
		const text = best === previous ? "" : alphabet[best].trim();
		const gap = step - (letters.at(-1)?.step ?? 0);
		if (text) letters.push({ text, step, gap, spaceOdds, confidence: odds[best] });
		spaceOdds = text ? 0 : Math.max(spaceOdds, odds[classes - 1]);
		previous = best;
	}
	return letters;
}

/** The model seldom ranks a space first, so small odds do where the gap or the spelling agrees. */
function startsWord(letter, word, usualGap) {
	if (letter.spaceOdds > LIKELY_SPACE) return true;
	const runsOn = /(\p{L}\p{Ll}|\p{Lu}{2}|[\d.]\d)$/u.test(word.text + letter.text);
	return letter.spaceOdds > POSSIBLE_SPACE && (!runsOn || letter.gap > 1.2 * usualGap);
}

/** `alphabet` starts with the blank and ends with the space. `from` and `to` run from 0 to 1. */
export function decodeWords(output, alphabet) {
	const steps = output.dims[1];
	const letters = decodeLetters(output, alphabet);
	const usualGap = median(letters.slice(1).map((letter) => letter.gap));
	const words = [];
	for (const letter of letters) {
		if (startsWord(letter, words.at(-1), usualGap)) {
			words.push({ text: "", from: Math.max(0, letter.step - 1) / steps, confidence: 0 });
		}
		const word = words.at(-1);
		word.text += letter.text;
		word.to = Math.min(steps, letter.step + 2) / steps;
		word.confidence += (letter.confidence - word.confidence) / word.text.length;
	}
	return words;
}
