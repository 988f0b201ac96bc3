/** Sets dietary marks, such as the "V" of "Falafel Wrap V", in brackets: like any aside, they are then no part of a name. */
import { countLetters, isDietaryMarks } from "./wording.js";

// "WrapV" and "WRAPGF". Other marks end too many words that are printed in capitals.
const STUCK_TO_NAME = /(?<=\p{Ll}{2})(?:V|VGN?|VE|GF|DF)$|(?<=\p{Lu}{3})(?:VGN?|GF|DF)$/u;

const inBrackets = (marks) => (/[()[\]]/.test(marks) ? marks : `(${marks})`);

/** Only marks that end the wording count, so "GF Brownie" and "V8 Juice" keep their names. */
export function bracketDietaryMarks(words) {
	const lastOfName = words.findLastIndex(
		({ text }) => countLetters(text) > 0 && !/\d/.test(text) && !isDietaryMarks(text),
	);
	// Before a number with no name, "N" is the naira.
	if (lastOfName < 0 && /\d/.test(words.at(-1)?.text)) return words;
	return words.map((word, index) => {
		if (index === lastOfName)
			return { ...word, text: word.text.replace(STUCK_TO_NAME, inBrackets) };
		const isMark = index > lastOfName && isDietaryMarks(word.text);
		return isMark ? { ...word, text: inBrackets(word.text) } : word;
	});
}
