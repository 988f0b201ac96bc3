/**
 * A rule saying no, in words that a stall owner can act on.
 * `code` is such as "invalid", "forbidden" or "plan". `details` may name the `field` at
 * fault, or the `feature` or `plan` that would allow the action.
 */
export class Refusal extends Error {
	constructor(code, message, details = {}) {
		super(message);
		this.code = code;
		this.details = details;
	}
}

/** Its `recordId` is for the rules alone, so it stays out of the `details` that a reply carries. */
export class MissingRecord extends Refusal {
	constructor(kind, recordId, message) {
		super("missing", message, { kind });
		this.recordId = recordId;
	}
}
