/** Turns away a newer app, as this server would drop the fields that it doesn't know. */
import { PROTOCOL, PROTOCOL_HEADER, serverBehind } from "@awning/core/sync/protocol.js";

/** A reply with this server's number and any `newer` fields. A call with no number gets neither. */
export const numbered = ({ appProtocol }, reply, newer) =>
	appProtocol ? { protocol: PROTOCOL, ...reply, ...newer } : reply;

/** Puts the caller's number, if it sent one, on `request.appProtocol`. */
export function checkProtocol(request, response, next) {
	request.appProtocol = Number(request.get(PROTOCOL_HEADER)) || undefined;
	if (request.appProtocol > PROTOCOL) throw serverBehind();
	next();
}
