/** Learns from a menu the word that it uses for its money, such as "din", "birr" or "Tk". */
import { minBy } from "./geometry.js";
import { findPrices } from "./prices.js";
import { isColumnTitle } from "./wording.js";

const FEWEST_USES = 4;
const AFTER_NUMBER = /(?<=\d ?)\p{L}{1,7}\.?$/u;
const BEFORE_LONE_NUMBER = /^\p{L}{1,4}\.?(?= ?\d[\d.,]*$)/u;

const wordIn = (text) =>
	(text.match(AFTER_NUMBER) ?? text.match(BEFORE_LONE_NUMBER))?.[0].replace(".", "").toLowerCase();

/** Gives a function that writes that word as "$", keeping the text's length. */
export function currencyRespeller(texts) {
	const words = texts.map(wordIn);
	const uses = (word) => words.filter((other) => other === word).length;
	const isUnknown = (word) =>
		word && !isColumnTitle(`1 ${word}`) && findPrices(`10 ${word}`).length === 0;
	const word = minBy([...new Set(words)].filter(isUnknown), (other) => -uses(other));
	const pricedWithout = texts.filter(
		(text, at) => words[at] !== word && findPrices(text).length > 0,
	);
	if (!word || uses(word) < Math.max(FEWEST_USES, 2 * pricedWithout.length)) return (text) => text;

	const beside = new RegExp(`(?<=\\d ?)(${word})(?!\\p{L})|(?<!\\p{L})${word}\\.?(?= ?\\d)`, "giu");
	return (text) =>
		text.replace(beside, (found, after) =>
			after ? "$".padEnd(found.length) : "$".padStart(found.length),
		);
}
