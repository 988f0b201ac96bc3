/** Words an item's name: without its number, its marks or its asides. */
import { LIMITS } from "../limits.js";
import { withoutAsides } from "./wording.js";

const ITEM_NUMBER = /^(?:#|no\.? ?)?[a-z]?\d{1,3}[a-z]? ?[.):,-] ?(?=\p{L})/iu;
const LEADING_NUMBER = /^#?[A-Z]?\d{1,3} ?(?=\p{L}{2})/u;

export const tidy = (text) =>
	text
		.replace(/[*†•_]|\.{2,}|^[0oO] /g, " ")
		.replace(/(?<=\p{L}{2}) ?& ?(?=\p{L}{2})/gu, " & ")
		.replace(/\s+/g, " ")
		.slice(0, LIMITS.nameLength)
		.replace(/^[ .,:;|/-]+|[ .,:;|/(+–-]+$/g, "");

/** The names of all entries. What is in brackets stays only where it tells two of them apart. */
export function wordNames(entries) {
	const printed = entries.map(({ lines }) => lines.map((line) => line.text).join(" "));
	const numbered = printed.filter((name) => ITEM_NUMBER.test(name) || LEADING_NUMBER.test(name));
	const isNumberedList = numbered.length > Math.max(2, printed.length / 2);
	const full = printed.map((name) =>
		tidy(
			name.replace(isNumberedList && !ITEM_NUMBER.test(name) ? LEADING_NUMBER : ITEM_NUMBER, ""),
		),
	);
	const short = full.map((name) => tidy(withoutAsides(name)));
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
