/**
 * Sends a phone what changed since its cursor, or a fresh snapshot. A round covers everything up
 * to the version at which it began, and may take several pages.
 */
import { z } from "zod";
import * as field from "@awning/core/base/fields.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { isHistory, keptDayOf, KINDS, localStart } from "@awning/core/records/kinds.js";
import { PROTOCOL } from "@awning/core/sync/protocol.js";
import { maySeeAt, maySeeKind, visibleTo } from "@awning/core/sync/visibility.js";
import { pageAcrossKinds } from "../../db/pageAcrossKinds.js";
import { headOf, Statement } from "../../db/statement.js";
import { decodeCursor, encodeCursor } from "./cursor.js";
import { hash } from "../secrets.js";
import { noteSync } from "../accounts/sessions.js";
import { loadViewer } from "./viewer.js";

/** Removals come first, as a record may have been made again. Then what a phone needs to sell. */
const KINDS_IN_TURN = [
	"tombstone",
	...Object.keys(KINDS).filter((kind) => !isHistory(kind)),
	...Object.keys(KINDS).filter(isHistory),
];

const mark = z.object({ version: z.int().min(1), stamp: z.uuid() });
const cursorSchema = z.object({
	scope: z.string(),
	day: field.day,
	/** Null while a snapshot is under way. */
	since: mark.nullable(),
	/** Within a round: where it ends, and the last record sent. */
	round: z
		.object({ until: mark, kind: z.enum(KINDS_IN_TURN), id: z.string().regex(/^[^\0]+$/) })
		.nullable(),
});

/** The rows that `keptDayOf` keeps for good, as their indexes name them. */
const STILL_OPEN = { order: "balance <> 0", preOrder: "status = 'open'" };

/** The sets of a kind's rows that a phone keeps. Joined by OR, they would make PostgreSQL read all. */
function keptSets(statement, kind, today) {
	if (!isHistory(kind)) return [null];
	const oldest = localStart(kind, today);
	const recent = statement.fromDay(oldest);
	const open = STILL_OPEN[kind];
	if (!open) return [recent];
	const movedLately = statement.fromLastDay(oldest);
	return [
		recent,
		`${movedLately} AND (${recent}) IS NOT TRUE`,
		`${open} AND (${recent} OR ${movedLately}) IS NOT TRUE`,
	];
}

/** Null when only a fresh snapshot will do. */
async function readPage({ pool }, { businessId }, viewer, { since, round }, bytes) {
	const kinds = KINDS_IN_TURN.slice(round ? KINDS_IN_TURN.indexOf(round.kind) : 0).filter((kind) =>
		kind === "tombstone" ? since : maySeeKind(viewer, kind),
	);
	if (kinds.length === 0) return null;
	const statement = new Statement(businessId);
	const { bind } = statement;
	const issued = round?.until ?? since;
	const reads = { head: headOf("$1::text") };
	if (issued) {
		reads.wasIssued = `EXISTS (SELECT FROM business_versions WHERE business_id = $1::text
			AND version = ${bind(issued.version)} AND stamp = ${bind(issued.stamp)})`;
	}
	const changed = since && statement.afterVersion(since.version);
	const parts = kinds.flatMap((kind) =>
		(changed ? [changed] : keptSets(statement, kind, viewer.today)).map((set) => ({
			kind,
			conditions: [set, kind === round?.kind && `id > ${bind(round.id)}`].filter(Boolean),
		})),
	);
	reads.page = pageAcrossKinds(statement, parts, bytes);
	const {
		head,
		wasIssued = true,
		page,
	} = await statement.select(pool, reads, { prepared: !round });
	return wasIssued ? { head, ...page } : null;
}

/** Sorts rows into records to keep and ids to drop: those deleted, or now too old for a phone. */
function forViewer(viewer, rows) {
	const records = {};
	const removed = {};
	const drop = (kind, id, locationId) => {
		if (maySeeKind(viewer, kind) && maySeeAt(viewer, kind, locationId))
			(removed[kind] ??= []).push(id);
	};
	const oldest = {};
	for (const [kind, row] of rows) {
		if (isHistory(kind)) oldest[kind] ??= localStart(kind, viewer.today);
		if (kind === "tombstone") drop(row.kind, row.recordId, row.locationId);
		else if (keptDayOf(row) < oldest[kind]) drop(kind, row.id, row.locationId);
		else {
			const visible = visibleTo(viewer, kind, row);
			if (visible) (records[kind] ??= []).push(visible);
		}
	}
	return { records, removed };
}

export async function pull(context, session, cursorText, bytes = LIMITS.pullBytes) {
	const viewer = await loadViewer(context, session);
	const fresh = {
		// A release's migrations add fields to records that haven't changed.
		scope: hash(`${PROTOCOL} ${viewer.scope}`).slice(0, 16),
		day: viewer.today,
		since: null,
		round: null,
	};
	const given = decodeCursor(cursorSchema, cursorText);
	// After days away, a snapshot is smaller than all that has changed.
	const isCurrent = given?.scope === fresh.scope && given.day >= localStart("order", viewer.today);
	const read = (from) =>
		readPage(context, session, viewer, from, Math.min(bytes, LIMITS.pullBytes));
	const resumed = isCurrent && (await read(given));
	const cursor = resumed ? given : fresh;
	const { head, rows, isCut } = resumed || (await read(fresh));

	const until = cursor.round?.until ?? head;
	const [kind, last] = rows.at(-1) ?? [];
	const next = isCut
		? { ...cursor, round: { until, kind, id: last.id } }
		: { ...fresh, since: until };
	// Pages that were read at different versions only agree after one more round.
	const more = isCut || until.version !== head.version;
	if (!more) await noteSync(context, session);
	return {
		...forViewer(viewer, rows),
		reset: !cursor.since && !cursor.round,
		cursor: encodeCursor(next),
		more,
		hasCatalogue: !isCut || isHistory(kind),
		today: viewer.today,
		now: context.now(),
	};
}
