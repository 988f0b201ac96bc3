/** Turns away a newer app, as this server would drop the fields that it doesn't know. */
import { PROTOCOL, PROTOCOL_HEADER, serverBehind } from "@awning/core/sync/protocol.js";

/** Puts the caller's number, if it sent one, on `request.appProtocol`. */
export function checkProtocol(request, response, next) {
	request.appProtocol = Number(request.get(PROTOCOL_HEADER)) || undefined;
	if (request.appProtocol > PROTOCOL) throw serverBehind();
	next();
}
