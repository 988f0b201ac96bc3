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
