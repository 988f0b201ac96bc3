/** Reads the message catalogues for the lint rules. */
import { IntlMessageFormat } from "intl-messageformat";

// Literal text and a plural's `#` name no value.
const LITERAL = 0;

function namesIn(elements) {
	return elements.flatMap(({ type, value, options = {} }) => [
		...(type === LITERAL || value === undefined ? [] : [value]),
		...Object.values(options).flatMap((option) => namesIn(option.value)),
	]);
}

/** The names of a message's values, such as "count, name". Throws if it isn't valid ICU. */
export function valuesOf(message) {
	const elements = new IntlMessageFormat(message, "en", {}, { ignoreTag: true }).getAst();
	return [...new Set(namesIn(elements))].sort().join(", ");
}
