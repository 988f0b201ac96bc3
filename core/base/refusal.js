import { phrase, say } from "../language/messages.js";
import { englishOf } from "../language/stored.js";

/**
 * A rule saying no, for a `reason` that a stall owner can act on, which is a phrase.
 * `code` is such as "invalid", "forbidden" or "plan". `details` may name the `field` at
 * fault, or the `feature` or `plan` that would allow the action.
 */
export class Refusal extends Error {
	constructor(code, reason, details = {}) {
		// An older server's reason is in words already.
		const given = typeof reason === "string" ? phrase("common.verbatim", { text: reason }) : reason;
		super(say(given));
		this.code = code;
		this.phrase = given;
		this.details = details;
	}

	/** The `error` of a reply or of a command's result. Its `message` is always English. */
	toReply() {
		return {
			code: this.code,
			message: englishOf(this.phrase),
			phrase: this.phrase,
			...this.details,
		};
	}
}

/** Its `recordId` is for the rules alone, so it stays out of the `details` that a reply carries. */
export class MissingRecord extends Refusal {
	constructor(kind, recordId, reason) {
		super("missing", reason, { kind });
		this.recordId = recordId;
	}
}

/** The refusal that a reply or a stored result holds, in this reader's language. */
export function refusalFrom({ code, message, phrase: reason, ...details }) {
	try {
		return new Refusal(code, reason, details);
	} catch {
		// Another release may have sent no phrase, or one that this one doesn't know.
		return new Refusal(code, message, details);
	}
}
