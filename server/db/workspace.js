/** Runs `core`'s rules on a business's stored records, and writes what they change. */
import { LIMITS } from "@awning/core/base/limits.js";
import { LimitedDraft } from "./limitedDraft.js";
import { changeTooLarge, StoredRecords } from "./storedRecords.js";
import { writeChanges } from "./writeChanges.js";

const INCOMPLETE = Symbol("read records that weren't loaded");

function tombstonesFor(changes, stored) {
	const tombstones = new Map();
	for (const [kind, changed] of Object.entries(changes)) {
		for (const [recordId, record] of changed) {
			if (record) continue;
			const id = `${kind}:${recordId}`;
			const locationId = stored.get(kind, recordId)?.locationId;
			tombstones.set(id, { id, kind, recordId, locationId });
		}
	}
	return tombstones;
}

/** Calls `work({ run, flush, db })`, writes its changes, and resolves to `{ result, hasWritten }`. */
export async function inWorkspace(db, businessId, work) {
	const stored = new StoredRecords(businessId);
	let draft = new LimitedDraft(stored);
	let hasWritten = false;
	const roomLeft = () => LIMITS.changeBytes - stored.bytes - draft.bytes;

	/**
	 * Calls `rule(draft)`, whole or not at all, and again until all that it reads is loaded. So a
	 * rule must do nothing but read and write the draft.
	 */
	async function run(rule) {
		for (;;) {
			try {
				return draft.attempt(() => {
					const result = rule(draft);
					if (stored.hasMisses) throw INCOMPLETE;
					if (roomLeft() < 0) throw changeTooLarge();
					return result;
				});
			} catch (error) {
				if (!stored.hasMisses) throw error;
				await stored.loadMisses(db, roomLeft());
			}
		}
	}

	/** Writes what has changed so far. A long import calls it between slices. */
	async function flush() {
		await run(() => draft.finishPostponed());
		const changes = draft.changes();
		if (Object.keys(changes).length === 0) return;
		await writeChanges(db, businessId, { ...changes, tombstone: tombstonesFor(changes, stored) });
		stored.absorb(changes);
		draft = new LimitedDraft(stored, draft.usage);
		hasWritten = true;
	}

	const result = await work({ run, flush, db });
	await flush();
	return { result, hasWritten };
}
