/** One page of several kinds' records, which PostgreSQL cuts to size so that no more is loaded. */
import { TABLES } from "./tables.js";

// No more rows are weighed than would fill the page at this size each.
const SMALL_RECORD_BYTES = 500;

/**
 * An expression for `{ rows, isCut }`, where each row is `[kind, record]`. `parts` lists the
 * `{ kind, conditions }` to read, a kind at a time and each by id. The last row may take it past
 * `bytes`.
 */
export function pageAcrossKinds({ bind }, parts, bytes) {
	const mostRows = bind(Math.ceil(bytes / SMALL_RECORD_BYTES));
	const selects = parts.map(({ kind, conditions }) => {
		const turn = parts.findIndex((part) => part.kind === kind);
		const { name, selectList, businessColumn } = TABLES[kind];
		const where = [`${businessColumn} = $1::text`, ...conditions].join(" AND ");
		// Sorting by an expression stops PostgreSQL from walking the whole table in id order.
		return `SELECT ${turn} AS turn, '${kind}' AS kind, r.id, to_json(r) AS record FROM (
			SELECT ${selectList} FROM ${name} t WHERE ${where} ORDER BY t.id || '' LIMIT ${mostRows}) r`;
	});
	return `(SELECT json_build_object(
			'rows', coalesce(json_agg(json_build_array(kind, record) ORDER BY turn, id) FILTER (WHERE fits), '[]'),
			'isCut', count(*) = ${mostRows} OR count(*) FILTER (WHERE NOT fits) > 0)
		FROM (
			SELECT *, coalesce(sum(octet_length(record::text)) OVER earlier, 0) < ${bind(bytes)} AS fits
			FROM (${selects.join(" UNION ALL ")} ORDER BY turn, id LIMIT ${mostRows}) candidates
			WINDOW earlier AS (ORDER BY turn, id ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING)
		) weighed)`;
}
