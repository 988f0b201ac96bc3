/**
 * What the words in a file mean, whatever language the phone is in. Each language's file lists its
 * spellings of each meaning between commas. Case, accents and spaces don't matter.
 */
import { fold } from "../../base/fold.js";
import english from "./en.js";
import spanish from "./es.js";
import indonesian from "./id.js";
import others from "./others.js";
import portuguese from "./pt.js";

const WORD_LISTS = [english, spanish, portuguese, indonesian, others];
// "Precio de venta" is as often "Precio venta", and "Price per kg" "Price/kg".
const JOINING_WORD = / (?:de|del|do|da|per|por) /g;

/** Every language's spellings of one meaning. */
export const spellingsOf = (group, meaning) =>
	WORD_LISTS.flatMap((list) => list[group]?.[meaning]?.split(/,\s*/) ?? []).flatMap((spelling) => [
		...new Set([spelling, spelling.replace(JOINING_WORD, " ")]),
	]);

const cellKey = (text) => fold(text).replace(/\(s\)|[\s.:()]|\b-\b/g, "");

/** Returns a function that says whether a cell has this meaning. */
export function cellMeans(meaning) {
	const keys = new Set(spellingsOf("cells", meaning).map(cellKey));
	return (text) => keys.has(cellKey(text));
}

/** As `cellMeans`, for a meaning that is known by how its words begin. */
export function cellStarts(meaning) {
	const pattern = new RegExp(`^${anyOf("stems", meaning)}`);
	return (text) => pattern.test(fold(text));
}

/** A pattern for a meaning's spellings in folded text. */
export const anyOf = (group, meaning) => `(?:${spellingsOf(group, meaning).map(fold).join("|")})`;

/** Returns a function from a word, or its plural, to its meaning in a group, or to null. */
export function meaningIn(group) {
	const meanings = WORD_LISTS.flatMap((list) => Object.keys(list[group] ?? {}));
	const byKey = new Map(
		[...new Set(meanings)].flatMap((meaning) =>
			spellingsOf(group, meaning).map((spelling) => [cellKey(spelling), meaning]),
		),
	);
	return (text) => {
		const key = cellKey(text);
		const without = (ending) => byKey.get(key.replace(ending, ""));
		return byKey.get(key) ?? without(/s$/) ?? without(/es$/) ?? null;
	};
}
