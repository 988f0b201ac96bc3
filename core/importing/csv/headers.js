/** Finding a field's columns by their names. */
import { FIELDS } from "./fields.js";
import { headerKey } from "./headerKey.js";

/** How far down a file its column names may sit. */
export const HEADER_SEARCH_ROWS = 30;

export const columnsAmong = (names, keys) =>
	keys.flatMap((key, index) => (names.includes(key) ? [index] : []));

/** The columns that share the best of a field's names. */
export const columnsNamed = ({ names }, keys) =>
	names.map((rank) => columnsAmong(rank, keys)).find((columns) => columns.length > 0) ?? [];

/** How many fields these cells would name, for the kind of file that fits them best. */
export function countKnownHeaders(cells) {
	const keys = cells.map(headerKey);
	const count = (fields) => fields.filter((field) => columnsNamed(field, keys).length > 0).length;
	return Math.max(...Object.values(FIELDS).map(count));
}

export function guessColumn({ field, hint }, keys, taken) {
	const [firstOption] = optionColumns(keys);
	if (field === "variant" && firstOption !== undefined) return firstOption;
	const index = keys.findIndex((key, at) => !taken.includes(at) && hint.test(key));
	return index < 0 ? null : index;
}

/**
 * The columns that hold a variant's name in Loyverse's and Zettle's items. In every language,
 * Loyverse has a handle, and its options are pairs: "Option 1 name", then "Option 1 value".
 */
export function optionColumns(keys) {
	const columns = ["1", "2", "3"].map((digit) => {
		const named = keys.indexOf(`option${digit}value`);
		if (named >= 0 || !keys.includes("handle")) return named;
		return keys.findIndex((key, at) => key.includes(digit) && keys[at - 1]?.includes(digit));
	});
	return columns.filter((index) => index >= 0);
}
