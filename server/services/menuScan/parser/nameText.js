/** Words an item's name: without its number, its marks or its asides. */
import { LIMITS } from "@awning/core/base/limits.js";
import { withOpeningBracket } from "./lostBrackets.js";
import { countWords, withoutAsides } from "./wording.js";

const ITEM_NUMBER = /^(?:#|no\.? ?)?[a-z]?\d{1,3}[a-z]? ?[.):,-] ?(?=\p{L})/iu;
const LEADING_NUMBER = /^#?[A-Z]?\d{1,3} ?(?=\p{L}{2})/u;

export const tidy = (text) =>
	text
		.replace(/[*†•_]|\.{2,}|^[0oO] /g, " ")
		.replace(/(?<=\p{L}{2}) ?& ?(?=\p{L}{2})/gu, " & ")
		.replace(/\s+/g, " ")
		.slice(0, LIMITS.nameLength)
		.replace(/^[ .,:;|/-]+|[ .,:;|/(+–-]+$/g, "");

/** The names of all entries. Brackets and short descriptions stay only to tell two of them apart. */
export function wordNames(entries) {
	const printed = entries.map(({ lines }) => withOpeningBracket(lines));
	const numbered = printed.filter((name) => ITEM_NUMBER.test(name) || LEADING_NUMBER.test(name));
	const isNumberedList = numbered.length > Math.max(2, printed.length / 2);
	const unnumbered = printed.map((name) =>
		name.replace(isNumberedList && !ITEM_NUMBER.test(name) ? LEADING_NUMBER : ITEM_NUMBER, ""),
	);
	const short = unnumbered.map((name) => tidy(withoutAsides(name)));
	const full = unnumbered.map((name, index) => {
		const { runIn = "" } = entries[index].lines.at(-1);
		return tidy(countWords(runIn) > 2 ? name : name + runIn);
	});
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
