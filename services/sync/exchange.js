/** The two calls that sync makes: pushing a batch, and pulling a page. */
import { LIMITS } from "@awning/core/base/limits.js";
import { PROTOCOL, serverBehind } from "@awning/core/sync/protocol.js";
import { COMPRESSED, unreachable } from "../http.js";

/** The characters that always fit in a batch, at three bytes each. */
const BATCH_LENGTH = Math.floor(LIMITS.batchBytes / 3) - 1000;

/** The first of the outbox's entries: `most` of them, or as many as fit. */
export function nextBatch(entries, most) {
	let length = 0;
	return entries.slice(0, most).filter(({ size }) => (length += size) <= BATCH_LENGTH);
}

function requireProtocol({ protocol = 1 }) {
	if (protocol < PROTOCOL) throw serverBehind();
}

/**
 * Returns the entries that were answered, with their results. `after` is a command to wait for.
 * A 1.0.0 server reads no protocol number, but a null `after` makes it refuse the whole batch.
 */
export async function pushBatch(http, batch, { after = null, confirmed }) {
	const commands = batch.map(({ command }) => command);
	const reply = await http.post("/sync", { after, confirmed, commands }, COMPRESSED);
	const { results } = reply;
	const firstUnanswered = batch.findIndex(
		({ command }, index) => results?.[index]?.id !== command.id,
	);
	if (firstUnanswered === 0) throw unreachable();
	requireProtocol(reply);
	return { answered: firstUnanswered < 0 ? batch : batch.slice(0, firstUnanswered), results };
}

export async function pullPage(http, params) {
	const page = await http.get("/sync", { params });
	if (typeof page.cursor !== "string") throw unreachable();
	requireProtocol(page);
	return page;
}
