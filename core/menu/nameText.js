/** Words an item's name: without its number, its marks or a description that runs on after it. */
import { LIMITS } from "../limits.js";
import { median } from "./geometry.js";
import { countLetters, countWords, isCapitals, isProse, startsOpen } from "./wording.js";

const ITEM_NUMBER = /^(?:#|no\.? ?)?[a-z]?\d{1,3}[a-z]? ?[.):,-] ?(?=\p{L})/iu;
const LEADING_NUMBER = /^#?[A-Z]?\d{1,3} ?(?=\p{L}{2})/u;
const ASIDE = / ?[([][^)\]]*[)\]]?/g;

const spell = (words) => words.map((word) => word.text).join(" ");

const typical = (words, key) =>
	median(words.filter((word) => countLetters(word.text) > 1).map((word) => word[key]));

/** Whether the print turns lighter, smaller or from capitals to prose between `head` and `tail`. */
function turnsToDescription(head, tail) {
	const [name, rest] = [spell(head), spell(tail)];
	if (countLetters(name) < 3 || countLetters(rest) < 4) return false;
	const fade = Math.min(
		...["stroke", "size"].map((key) => typical(tail, key) / typical(head, key)),
	);
	if (/^[-–|]/.test(rest) || /[-–|:]$/.test(name))
		return fade < 0.88 || isProse(rest) || countWords(rest) > 3;
	// Outlined letters measure wildly thin.
	if (countWords(rest.replace(ASIDE, "")) < 2 || fade < 0.45) return false;
	if (
		!/\p{Ll}/u.test(name) &&
		countLetters(name) > 4 &&
		!tail.some((word) => countLetters(word.text) > 1 && isCapitals(word.text))
	)
		return true;
	const edge = typical(tail.slice(0, 1), "stroke") / typical(head.slice(-1), "stroke");
	const isAllLighter = tail.every((word) => word.stroke < 0.92 * typical(head, "stroke"));
	return startsOpen(rest)
		? fade < 0.82
		: isAllLighter && countLetters(name) > 3 && fade < 0.78 && edge < 0.8;
}

function withoutDescription(words) {
	const cut = words.findIndex((_, index) =>
		turnsToDescription(words.slice(0, index), words.slice(index)),
	);
	return cut < 0 ? words : words.slice(0, cut);
}

export const tidy = (text) =>
	text
		.replace(/[*†•_]|\.{2,}|^[0oO] /g, " ")
		.replace(/(?<=\p{L}{2}) ?& ?(?=\p{L}{2})/gu, " & ")
		.replace(/\s+/g, " ")
		.slice(0, LIMITS.nameLength)
		.replace(/^[ .,:;|/-]+|[ .,:;|/(+–-]+$/g, "");

/** The names of all entries. What is in brackets stays only where it tells two of them apart. */
export function wordNames(entries) {
	const printed = entries.map(({ lines }) =>
		spell(withoutDescription(lines.flatMap((line) => line.words))),
	);
	const numbered = printed.filter((name) => ITEM_NUMBER.test(name) || LEADING_NUMBER.test(name));
	const isNumberedList = numbered.length > Math.max(2, printed.length / 2);
	const full = printed.map((name) =>
		tidy(
			name.replace(isNumberedList && !ITEM_NUMBER.test(name) ? LEADING_NUMBER : ITEM_NUMBER, ""),
		),
	);
	const short = full.map((name) => tidy(name.replace(ASIDE, " ")));
	return short.map((name, index) => {
		const clashes = short.some(
			(other, at) =>
				other === name &&
				full[at] !== full[index] &&
				entries[at].category === entries[index].category,
		);
		return clashes ? full[index] : name;
	});
}
