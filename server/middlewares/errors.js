/** Turns whatever went wrong into `{ error: { code, message, phrase } }`. */
import { megabytes } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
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
		return new Refusal("tooLarge", phrase("limits.bodySize", { size: megabytes(error.limit) }));
	}
	if (error.status >= 400 && error.status < 500)
		return new Refusal("invalid", phrase("server.unreadable"));
	return null;
}

export function notFound() {
	throw new Refusal("missing", phrase("server.notFound"));
}

export function sendError(error, request, response, next) {
	if (response.headersSent) return next(error);
	const refusal = asRefusal(error);
	if (!refusal) {
		response.err = error;
		const failure = new Refusal("server", phrase("server.failed"));
		return response.status(500).json({ error: failure.toReply() });
	}
	return response
		.status(STATUSES[refusal.code])
		.json(numbered(request, { error: refusal.toReply() }));
}
