/** Turns whatever went wrong into `{ error: { code, message } }`. */
import { megabytes } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { numbered } from "./protocol.js";

const STATUSES = {
	invalid: 400,
	signedOut: 401,
	removed: 401,
	forbidden: 403,
	plan: 403,
	missing: 404,
	conflict: 409,
	serverBehind: 409,
	restored: 409,
	tooLarge: 413,
	limit: 422,
	tooOften: 429,
	busy: 503,
};

function asRefusal(error) {
	if (error instanceof Refusal) return error;
	if (error.type === "entity.too.large") {
		return new Refusal(
			"tooLarge",
			`That is too much at once. The limit is ${megabytes(error.limit)}.`,
		);
	}
	if (error.status >= 400 && error.status < 500)
		return new Refusal("invalid", "That request can't be read.");
	return null;
}

export function notFound() {
	throw new Refusal("missing", "There is nothing at this address.");
}

export function sendError(error, request, response, next) {
	if (response.headersSent) return next(error);
	const refusal = asRefusal(error);
	if (!refusal) {
		response.err = error;
		const message = "Something went wrong on our side. Try again in a moment.";
		return response.status(500).json({ error: { code: "server", message } });
	}
	return response
		.status(STATUSES[refusal.code])
		.json(numbered(request, { error: refusal.toReply() }));
}
