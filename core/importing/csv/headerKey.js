/** Comparing a column's name with those that Awning knows. */
import { fold } from "../../base/fold.js";
import { spellingsOf } from "../words/index.js";

/** "Price [Main stall]", "price (€)", "Preço R$" and " PRICE " lose their extras, but "Price (Net)" doesn't. */
export const headerKey = (header) =>
	fold(header)
		.replace(/^(price|preis|prix) ?\((gross|net|brutto|netto|ttc|ht)\)/, "$1$2")
		.replace(/\[[^[\]]*\]|\([^()]*\)| (?:r\$|rp\.?|s\/\.?)$/g, "")
		.replace(/[^\p{L}\d#%]/gu, "");

/** Every language's keys for the columns with these meanings, which have spaces between them. */
export const headerKeysOf = (meanings) => [
	...new Set(
		meanings.split(" ").flatMap((meaning) => spellingsOf("columns", meaning).map(headerKey)),
	),
];
