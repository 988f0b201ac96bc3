/** Searching a list: every typed word, in any order, whatever its case or accents. */
import { fold, isSameName, searchWords } from "@awning/core/base/fold.js";

/** Texts are folded at the first search, so a list that is only shown costs nothing. */
export function createSearch(entries, textOf) {
	let texts;
	const folded = () => (texts ??= entries.map((entry) => fold(textOf(entry))));
	return {
		find(query) {
			const words = searchWords(query);
			if (words.length === 0) return entries;
			return entries.filter((_entry, index) =>
				words.every((word) => folded()[index].includes(word)),
			);
		},
		hasExactly: (text) => entries.some((entry) => isSameName(textOf(entry), text)),
	};
}

/** An option is found by its label, and by `keywords` that it doesn't show. */
export const optionText = ({ label, keywords }) => (keywords ? `${label} ${keywords}` : label);
