/** The words of whoever sent a request, by its Accept-Language. */
import { readerOf } from "@awning/core/language/languages.js";
import { wordsFor } from "@awning/core/language/messages.js";

// Intl throws at a tag that is badly formed.
const PLAIN_TAG = /^[a-z]{2,3}(-[a-z]{4})?(-[a-z]{2}|-\d{3})?(?=-|$)/i;

export function callersWords(request) {
	const tags = request.acceptsLanguages().flatMap((tag) => PLAIN_TAG.exec(tag)?.[0] ?? []);
	return wordsFor(readerOf(tags));
}
