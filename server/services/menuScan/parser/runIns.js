/** Parts a name or a heading from the description that runs on after it on the same line. */
import { median, minBy } from "./geometry.js";
import { slice } from "./pieces.js";
import {
	countLetters,
	countWords,
	endsOpen,
	isCapitals,
	isProse,
	spell,
	startsOpen,
	withoutAsides,
} from "./wording.js";

const lettered = (words) => words.filter((word) => countLetters(word.text) > 1);

const typical = (words, key) => median(lettered(words).map((word) => word[key]));

/** The weight and the size of `tail`, as shares of `head`'s. */
const fading = ({ head, tail }) =>
	["stroke", "size"].map((key) => typical(tail, key) / typical(head, key));

const edgeOf = ({ head, tail }) => lettered(tail)[0]?.stroke / lettered(head).at(-1)?.stroke;

const isAtDash = ({ head, tail }) => /^[-–|]/.test(spell(tail)) || /[-–|:]$/.test(spell(head));

/** Whether the print turns lighter, smaller or from capitals to prose between `head` and `tail`. */
function turnsToDescription(cut) {
	const { head, tail } = cut;
	const name = spell(head);
	const rest = spell(tail);
	if (countLetters(name) < 3 || countLetters(withoutAsides(rest)) < 2) return false;
	if (countLetters(rest) < 4 || /\([^)]*$/.test(name)) return false;
	const fade = Math.min(...fading(cut));
	if (isAtDash(cut)) return fade < 0.88 || isProse(rest) || countWords(rest) > 3;
	// Outlined letters measure wildly thin.
	if (fade < 0.45 || endsOpen(name)) return false;
	// One word is little to measure, so it must be both smaller and lighter.
	if (countWords(rest) < 2) return Math.max(...fading(cut)) < 0.72 && !/^\d/.test(rest);
	const leavesCapitals =
		!/\p{Ll}/u.test(name) && !lettered(tail).some((word) => isCapitals(word.text));
	if (leavesCapitals && countLetters(name) > 4 && (fade < 0.85 || /(^| )\p{Ll}|,/u.test(rest)))
		return true;
	const isAllLighter = tail.every((word) => word.stroke < 0.92 * typical(head, "stroke"));
	return startsOpen(rest)
		? fade < 0.82
		: isAllLighter && countLetters(name) > 3 && fade < 0.8 && edgeOf(cut) < 0.8;
}

/** The piece keeps its whole place on the page, and takes the wording and print of its start. */
export function withoutRunIn(piece) {
	const cuts = piece.words
		.map((_, index) => ({ head: piece.words.slice(0, index), tail: piece.words.slice(index) }))
		.filter(turnsToDescription);
	const cut = minBy(cuts, edgeOf);
	if (!cut) return piece;
	const length = spell(cut.head).replace(/[ –|-]+$/, "").length;
	return {
		...slice(piece.line, piece.start, piece.start + length),
		right: piece.right,
		runIn: piece.text.slice(length),
	};
}
