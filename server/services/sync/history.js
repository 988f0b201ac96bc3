/** Pages through history that is older than a phone keeps, newest first. */
import { z } from "zod";
import * as field from "@awning/core/base/fields.js";
import { searchWords } from "@awning/core/base/fold.js";
import { LIMITS } from "@awning/core/base/limits.js";
import { phrase } from "@awning/core/language/messages.js";
import { EXACT_FILTERS } from "@awning/core/sync/history.js";
import { timeOf } from "@awning/core/records/kinds.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { maySeeKind, visibleTo } from "@awning/core/sync/visibility.js";
import { Statement } from "../../db/statement.js";
import { asTimestamp, TABLES } from "../../db/tables.js";
import { decodeCursor, encodeCursor } from "./cursor.js";
import { loadViewer } from "./viewer.js";

const placeSchema = z.tuple([z.iso.date(), field.moment.max(8e12), z.string().regex(/^[\w.:-]+$/)]);

async function viewerOf(context, session, kind) {
	const viewer = await loadViewer(context, session);
	if (!maySeeKind(viewer, kind)) throw new Refusal("forbidden", phrase("rights.notIncluded"));
	return viewer;
}

function conditionsFor(kind, filter, viewer, { bind, fromDay, fromLastDay }) {
	const column = (key) => {
		if (TABLES[kind].columns[key]) return TABLES[kind].columns[key];
		throw new Refusal("invalid", phrase("server.history.badFilter", { filter: key }), {
			field: key,
		});
	};
	const { from, withLater, to, payMethod, itemId, search } = filter;
	// The bound lets PostgreSQL stop at the earliest such order, and not read all that came before.
	const sinceOrLater = (day) => `(${fromDay(day)} OR ${fromLastDay(day)})
		AND day BETWEEN least(${bind(day)}::date, (SELECT min(day + 0) FROM ${TABLES[kind].name}
			WHERE business_id = $1::text AND ${fromLastDay(day)})) AND 'infinity'`;
	const isLocated = viewer.locationIds && TABLES[kind].columns.locationId;
	return [
		"day IS NOT NULL",
		from && (withLater ? column("lastDay") && sinceOrLater(from) : fromDay(from)),
		to && `day <= ${bind(to)}`,
		viewer.historyFrom && fromDay(viewer.historyFrom),
		isLocated && `location_id = ANY(${bind(viewer.locationIds)}::text[])`,
		...EXACT_FILTERS.map((key) => filter[key] && `${column(key)} = ${bind(filter[key])}`),
		payMethod &&
			`((${column("payMethod")} = ${bind(payMethod)} AND payments IS NULL)
				OR payments::jsonb @> ${bind(JSON.stringify([{ kind: payMethod }]))})`,
		itemId &&
			(kind === "stockEntry" ? `lines ? ${bind(itemId)}` : `${column("itemId")} = ${bind(itemId)}`),
		...searchWords(search ?? "").map(
			(word) => `strpos(${column("searchText")}, ${bind(word)}) > 0`,
		),
	].filter(Boolean);
}

/** One page of `{ records, next }`, where `next` is the `before` of the page after, or null. */
export async function readHistory(context, session, kind, { before, limit, ...filter }) {
	const viewer = await viewerOf(context, session, kind);
	const statement = new Statement(session.businessId);
	const { bind } = statement;
	const { soldAt, at } = TABLES[kind].columns;
	const time = (soldAt ?? at) ? `t.${soldAt ?? at}` : asTimestamp(0);
	const conditions = conditionsFor(kind, filter, viewer, statement);
	if (before) {
		const place = decodeCursor(placeSchema, before);
		if (!place) throw new Refusal("invalid", phrase("server.history.noPage"), { field: "before" });
		const [day, moment, id] = place.map(bind);
		conditions.push(`(day, ${time}, id) < (${day}::date, ${asTimestamp(moment)}, ${id}::text)`);
	}
	const order = `ORDER BY t.day DESC, ${time} DESC, t.id DESC LIMIT ${bind(limit)}`;
	const read = { page: statement.page(kind, conditions, order, LIMITS.historyPageBytes) };
	const { rows, found } = (await statement.select(context.pool, read, { prepared: false })).page;
	const last = (found === limit || rows.length < found) && rows.at(-1);
	return {
		records: rows.map((row) => visibleTo(viewer, kind, row)).filter(Boolean),
		next: last ? encodeCursor([last.day, timeOf(last), last.id]) : null,
	};
}

export async function readRecord(context, session, kind, id) {
	const viewer = await viewerOf(context, session, kind);
	const statement = new Statement(session.businessId);
	const { rows } = await statement.select(context.pool, {
		rows: statement.records(kind, [`id = ${statement.bind(id)}`]),
	});
	const record = rows[0] && visibleTo(viewer, kind, rows[0]);
	if (!record) throw new Refusal("missing", phrase("records.missing", { kind }));
	return record;
}
