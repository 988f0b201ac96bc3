/** Comparing text that people type in different ways. */

// Letters that Unicode doesn't take apart, as they are typed on a keyboard that lacks them.
const PLAIN_LETTERS = {
	đ: "d",
	ð: "d",
	ħ: "h",
	ı: "i",
	ł: "l",
	ø: "o",
	æ: "ae",
	œ: "oe",
	ß: "ss",
	þ: "th",
	ς: "σ",
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

/** A name whatever its case, its spacing and the shape of its quotes and dashes. Accents stay. */
export const nameKey = (name) =>
	name
		.replace(/[‘’ʼ´`]/g, "'")
		.replace(/[“”]/g, '"')
		.replace(/[‐‑–—]/g, "-")
		.normalize("NFKC")
		.trim()
		.replace(/\s+/g, " ")
		.toLowerCase();

/** Text as a search sees it, which is without its accents too. */
export const fold = (text) =>
	nameKey(text)
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]);

/** "Tra da" is "Trà đá" without its accents, but "dừa" and "dứa" are coconut and pineapple. */
export const isSameName = (a, b) =>
	nameKey(a) === nameKey(b) || nameKey(a) === fold(b) || fold(a) === nameKey(b);

/** The words that a search must find in a folded text, in any order. */
export const searchWords = (query) => fold(query).split(" ").filter(Boolean);
