/**
 * A rule saying no, in words that a stall owner can act on.
 * Codes: invalid, missing, conflict, forbidden, plan, limit. `details` may name the `field` at
 * fault, or the `feature` or `plan` that would allow the action.
 */
export class Refusal extends Error {
	constructor(code, message, details = {}) {
		super(message);
		this.code = code;
		this.details = details;
	}
}
