/** Puts the catalogues' messages into words. See docs/languages.md. */
// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { IntlMessageFormat } from "intl-messageformat";
import { DEFAULT_LANGUAGE, LANGUAGES } from "./languages.js";

/** A message that isn't in words yet, so that it can be stored, sent or kept in a table. */
export const phrase = (key, values = {}) => ({ key, values });

const isPhrase = (value) => typeof value?.key === "string" && typeof value.values === "object";

const mapValues = (object, change) =>
	Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

/** `t`, `say` and `listed` for one reader. The server, which has many, asks for each one's. */
export function wordsFor({ language, locale = language }) {
	const numbers = new Intl.NumberFormat(locale, { maximumFractionDigits: 6 });
	const plurals = new Intl.PluralRules(language);
	const formatters = { getNumberFormat: () => numbers, getPluralRules: () => plurals };
	const compiled = new Map();

	function compile(key) {
		const source = LANGUAGES[language].catalogue[key];
		const message = new IntlMessageFormat(source, language, {}, { formatters, ignoreTag: true });
		compiled.set(key, message);
		return message;
	}

	function inWords(value) {
		if (Array.isArray(value)) return listed(value.map(inWords));
		return isPhrase(value) ? say(value) : value;
	}

	const t = (key, values) =>
		(compiled.get(key) ?? compile(key)).format(values && mapValues(values, inWords));

	const say = ({ key, values }) => t(key, values);

	const listed = (parts) =>
		parts.length < 2
			? parts.join("")
			: t("common.list", { others: parts.slice(0, -1).join(", "), last: parts.at(-1) });

	return { language, locale, t, say, listed };
}

const ENGLISH = wordsFor({ language: DEFAULT_LANGUAGE });

// A phone has one reader at a time. The server never sets one, so its own messages are English.
let words = ENGLISH;

export function setReader(reader) {
	words = wordsFor(reader);
}

export const currentWords = () => words;

/** Returns what `write` gives in English, whoever is reading. It must not wait for anything. */
export function inEnglish(write) {
	const readersWords = words;
	words = ENGLISH;
	try {
		return write();
	} finally {
		words = readersWords;
	}
}

/** A value may be text, a number, a phrase, or a list of these. */
export const t = (key, values) => words.t(key, values);

export const say = (unworded) => words.say(unworded);

/** "Tea, cake and soup". */
export const listed = (parts) => words.listed(parts);

const isPlain = (value) => Array.isArray(value) || value?.constructor === Object;

/** A table whose phrases, at any depth, read as text in the language of the moment. */
export function translated(table) {
	for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(table))) {
		if (isPhrase(value)) Object.defineProperty(table, name, { get: () => say(value) });
		else if (isPlain(value)) translated(value);
	}
	return table;
}
