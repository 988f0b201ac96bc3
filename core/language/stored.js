/** A phrase is stored or sent with its English beside it, for a release that doesn't know it. */
import { DEFAULT_LANGUAGE } from "./languages.js";
import { say, wordsFor } from "./messages.js";

export const englishOf = wordsFor({ language: DEFAULT_LANGUAGE }).say;

/** Another release may have stored no phrase, or one that this one doesn't know. */
export function sayStored(unworded, english) {
	try {
		return say(unworded);
	} catch {
		return english;
	}
}

/** An error that was kept, or the `error` of a reply, in this reader's language. */
export const messageOf = (error) => sayStored(error.phrase, error.message);
