/** The two calls that sync makes: pushing a batch, and pulling until the server has no more. */
import { LIMITS } from "@awning/core/base/limits.js";
import { PROTOCOL, serverBehind } from "@awning/core/sync/protocol.js";
import { unreachable } from "../http.js";

/** The characters that always fit in a batch, at three bytes each. */
const BATCH_LENGTH = Math.floor(LIMITS.batchBytes / 3) - 1000;

/** The first of the outbox's entries: `most` of them, or as many as fit. */
export function nextBatch(entries, most) {
	let length = 0;
	return entries.slice(0, most).filter(({ size }) => (length += size) <= BATCH_LENGTH);
}

// A 1.0.0 server reads no protocol number, but it refuses a whole batch whose `after` is null.
function explainRefusedBatch(error) {
	throw error.details?.field === "after" ? serverBehind() : error;
}

function requireProtocol({ protocol = 1 }) {
	if (protocol < PROTOCOL) throw serverBehind();
}

/** Returns the entries that were answered, with their results. `after` is a command to wait for. */
export async function pushBatch(http, batch, after = null) {
	const commands = batch.map(({ command }) => command);
	const reply = await http.post("/sync", { after, commands }).catch(explainRefusedBatch);
	const { results } = reply;
	const firstUnanswered = batch.findIndex(
		({ command }, index) => results?.[index]?.id !== command.id,
	);
	if (firstUnanswered === 0) throw unreachable();
	requireProtocol(reply);
	return { answered: firstUnanswered < 0 ? batch : batch.slice(0, firstUnanswered), results };
}

/** Gathers every page of a pull into one set of changes, as only the whole is consistent. */
export async function pullChanges(http, cursor) {
	const pulled = { changes: {}, reset: false, removed: {} };
	const tableOf = (kind) => (pulled.changes[kind] ??= new Map());
	for (let since = cursor; ;) {
		const page = await http.get("/sync", { params: { since } });
		if (typeof page.cursor !== "string") throw unreachable();
		requireProtocol(page);
		if (page.reset) Object.assign(pulled, { changes: {}, reset: true });
		for (const [kind, ids] of Object.entries(page.removed)) {
			for (const id of ids) tableOf(kind).set(id, null);
			pulled.removed[kind] = ids.concat(pulled.removed[kind] ?? []);
		}
		for (const [kind, records] of Object.entries(page.records)) {
			for (const record of records) tableOf(kind).set(record.id, record);
		}
		if (!page.more) return { ...pulled, cursor: page.cursor, today: page.today, now: page.now };
		since = page.cursor;
	}
}
