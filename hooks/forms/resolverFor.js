/** Checks a form by one of `core`'s schemas, and puts its faults into words. */
import { zodResolver } from "@hookform/resolvers/zod";
import { phraseOf } from "@awning/core/base/faults.js";
import { say } from "@awning/core/language/messages.js";

function putIntoWords(errors) {
	for (const [name, value] of Object.entries(errors)) {
		if (name === "message" && typeof value === "string") errors.message = say(phraseOf(errors));
		// An error's `ref` is the field's input.
		else if (name !== "ref" && value instanceof Object) putIntoWords(value);
	}
}

export const resolverFor =
	(schema) =>
	async (...form) => {
		const result = await zodResolver(schema)(...form);
		putIntoWords(result.errors);
		return result;
	};
