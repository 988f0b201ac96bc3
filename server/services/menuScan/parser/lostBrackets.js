/** Puts back an opening bracket that OCR missed, so that the aside after it stays out of the name. */
import { minBy } from "./geometry.js";
import { closesUnopenedBracket, spell, startsOpen } from "./wording.js";

const mean = (words, key) => words.reduce((sum, word) => sum + word[key], 0) / words.length;

const beginsWithCapital = ({ text }) => /^\p{Lu}/u.test(text);

/** How likely it is that the bracket stood between `name` and `aside`. */
function likelihood({ name, aside }) {
	const last = name.at(-1);
	const [first] = aside;
	const fade = (key) => Math.log(mean(name, key) / mean(aside, key));
	// The unread bracket leaves a gap, unless the aside starts a new line.
	const gap = first.left < last.left ? 1 : Math.min(1, (first.left - last.right) / name[0].size);
	const clues = [
		[0.4, name.every(beginsWithCapital) && !beginsWithCapital(first) && first.text !== "&"],
		[0.2, first.text !== "&" && startsOpen(spell(aside))],
		[0.4, /^\d/.test(first.text)],
		[0.3, /[,/]/.test(first.text) || aside[1]?.text === "/"],
		[-1, /[,/]/.test(spell(name))],
	];
	return clues.reduce(
		(sum, [weight, holds]) => sum + (holds ? weight : 0),
		fade("size") + fade("stroke") + gap,
	);
}

/** The wording of a name's lines, with its brackets in pairs. */
export function withOpeningBracket(lines) {
	const printed = spell(lines);
	if (!closesUnopenedBracket(printed)) return printed;
	const words = lines.flatMap((line) => line.words);
	const closing = words.findIndex((word) => word.text.includes(")"));
	const cuts = words.slice(0, closing).map((_, index) => ({
		name: words.slice(0, index + 1),
		aside: words.slice(index + 1, closing + 1),
	}));
	const cut = minBy(cuts, (other) => -likelihood(other));
	return cut ? `${spell(cut.name)} (${spell(words.slice(cut.name.length))}` : printed;
}
