/**
 * Sends a phone what changed since its cursor, or a fresh snapshot. A round covers everything up
 * to the version at which it began, and may take several pages.
 */
import { z } from "zod";
import * as field from "@awning/core/base/fields.js";
import { isHistory, KINDS, localStart } from "@awning/core/records/kinds.js";
import { maySeeKind, visibleTo } from "@awning/core/sync/visibility.js";
import { headOf, Statement } from "../../db/statement.js";
import { decodeCursor, encodeCursor } from "./cursor.js";
import { hash } from "../secrets.js";
import { noteSync } from "../accounts/sessions.js";
import { loadViewer } from "./viewer.js";

const PAGE_ROWS = 1500;

const mark = z.object({ version: z.int().min(1), stamp: z.uuid() });
const cursorSchema = z.object({
	scope: z.string(),
	day: field.day,
	/** Null while a snapshot is under way. */
	since: mark.nullable(),
	/** Within a round: where it ends, and the last id sent of each kind that has more. */
	round: z
		.object({
			until: mark,
			after: z.partialRecord(z.enum(Object.keys(KINDS)), z.string().regex(/^[\w.:-]+$/)),
		})
		.nullable(),
});

/** Null when only a fresh snapshot will do. */
async function readPage({ pool }, { businessId }, viewer, { since, round }) {
	const kinds = Object.keys(KINDS).filter((kind) => maySeeKind(viewer, kind));
	if (since) kinds.push("tombstone");
	const statement = new Statement(businessId);
	const { bind } = statement;
	const issued = round?.until ?? since;
	const reads = { head: headOf("$1::text") };
	if (issued) {
		reads.wasIssued = `EXISTS (SELECT FROM business_versions WHERE business_id = $1::text
			AND version = ${bind(issued.version)} AND stamp = ${bind(issued.stamp)})`;
	}
	const changed = since && statement.afterVersion(since.version);
	for (const kind of kinds) {
		if (round && !round.after[kind]) continue;
		const conditions = [
			changed || (isHistory(kind) && statement.fromDay(localStart(kind, viewer.today))),
			round && `id > ${bind(round.after[kind])}`,
		];
		// Sorting by an expression stops PostgreSQL from walking the whole table in id order.
		reads[kind] = statement.records(
			kind,
			conditions.filter(Boolean),
			`ORDER BY t.id || '' LIMIT ${PAGE_ROWS}`,
		);
	}
	const { head, wasIssued = true, ...rows } = await statement.select(pool, reads);
	// A tombstone on a later page would remove a record that has since been made again.
	return wasIssued && rows.tombstone?.length !== PAGE_ROWS ? { head, rows } : null;
}

/** Sorts rows into records to keep and ids to drop: those deleted, or now too old for a phone. */
function forViewer(viewer, { tombstone = [], ...rows }) {
	const records = {};
	const removed = {};
	const drop = (kind, id, locationId) => {
		if (maySeeKind(viewer, kind) && (!locationId || viewer.isAt(locationId)))
			(removed[kind] ??= []).push(id);
	};
	for (const { kind, recordId, locationId } of tombstone) drop(kind, recordId, locationId);
	for (const [kind, list] of Object.entries(rows)) {
		const oldest = list.length > 0 && isHistory(kind) && localStart(kind, viewer.today);
		for (const row of list) {
			const isTooOld = oldest && row.day < oldest;
			const visible = !isTooOld && visibleTo(viewer, kind, row);
			if (isTooOld) drop(kind, row.id, row.locationId);
			if (visible) (records[kind] ??= []).push(visible);
		}
	}
	return { records, removed };
}

export async function pull(context, session, cursorText) {
	const viewer = await loadViewer(context, session);
	const fresh = {
		scope: hash(viewer.scope).slice(0, 16),
		day: viewer.today,
		since: null,
		round: null,
	};
	const given = decodeCursor(cursorSchema, cursorText);
	// After days away, a snapshot is smaller than all that has changed.
	const isCurrent = given?.scope === fresh.scope && given.day >= localStart("order", viewer.today);
	const resumed = isCurrent && (await readPage(context, session, viewer, given));
	const cursor = resumed ? given : fresh;
	const { head, rows } = resumed || (await readPage(context, session, viewer, fresh));

	const until = cursor.round?.until ?? head;
	const unfinished = Object.entries(rows).filter(([, list]) => list.length === PAGE_ROWS);
	const after = Object.fromEntries(unfinished.map(([kind, list]) => [kind, list.at(-1).id]));
	const next =
		unfinished.length > 0 ? { ...cursor, round: { until, after } } : { ...fresh, since: until };
	// Pages that were read at different versions only agree after one more round.
	const more = unfinished.length > 0 || until.version !== head.version;
	if (!more) await noteSync(context, session);
	return {
		...forViewer(viewer, rows),
		reset: !cursor.since && !cursor.round,
		cursor: encodeCursor(next),
		more,
		today: viewer.today,
		now: context.now(),
	};
}
