/** Builds one SQL statement for one business, whose id is always `$1`. */
import { asTimestamp, TABLES } from "./tables.js";

const MOST_PREPARED = 200;
const names = new Map();

function nameFor(text) {
	if (!names.has(text) && names.size < MOST_PREPARED) names.set(text, `awning_${names.size}`);
	return names.get(text);
}

/** Runs a statement that PostgreSQL should plan once on each connection, not every time. */
export const runPrepared = (db, text, values) => db.query({ name: nameFor(text), text, values });

function rowsOf(kind, conditions = [], ending = "") {
	const { name, selectList, businessColumn } = TABLES[kind];
	const where = [`${businessColumn} = $1::text`, ...conditions].join(" AND ");
	return `(SELECT ${selectList} FROM ${name} t WHERE ${where} ${ending})`;
}

export class Statement {
	constructor(businessId) {
		this.values = [businessId];
	}

	/** Adds a value and returns its placeholder. */
	bind = (value) => `$${this.values.push(value)}`;

	// PostgreSQL expects a third of all rows from an open range, and would scan the table for them.
	fromDay = (day) => `day BETWEEN ${this.bind(day)} AND 'infinity'`;
	fromLastDay = (day) => `last_day BETWEEN ${this.bind(day)} AND 'infinity'`;
	afterVersion = (version) =>
		`version BETWEEN ${this.bind(version + 1)} AND ${Number.MAX_SAFE_INTEGER}`;

	/** An expression for the business's records of a kind, as a JSON array. */
	records(kind, conditions, ending, forEach = "") {
		return `(SELECT coalesce(json_agg(r), '[]') FROM ${forEach} ${rowsOf(kind, conditions, ending)} r)`;
	}

	/** As `records`, but gives the `rows` that start within `bytes`, and how many were `found`. */
	page(kind, conditions, ending, bytes) {
		return `(SELECT json_build_object('found', count(*), 'rows',
				coalesce(json_agg(record) FILTER (WHERE coalesce(start, 0) < ${this.bind(bytes)}), '[]'))
			FROM (SELECT record, sum(octet_length(record::text))
					OVER (ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS start
				FROM ${rowsOf(kind, conditions, ending)} r, to_json(r) record) weighed)`;
	}

	/** An expression for how many `records` of a kind the business has, and their `bytes` as JSON. */
	usage(kind) {
		return `(SELECT json_build_object('records', count(*),
			'bytes', coalesce(sum(octet_length(to_json(r)::text)), 0)) FROM ${rowsOf(kind)} r)`;
	}

	/** An expression's value as text, or null if that is longer than `bytes`. */
	textWithin(expression, bytes) {
		return `(SELECT value FROM concat(${expression}) value WHERE octet_length(value) <= ${this.bind(bytes)})`;
	}

	/** Looks each id up by itself. Given the list, PostgreSQL may read all that the business has. */
	recordsById(kind, ids) {
		const forEach = `unnest(${this.bind(ids)}::text[]) wanted, LATERAL`;
		return this.records(kind, ["id = wanted"], "LIMIT 1", forEach);
	}

	/** Looks each span of history up by itself, so that nothing between two of them is read. */
	recordsWithin(kind, spans) {
		const forEach = `json_to_recordset(${this.bind(JSON.stringify(spans))})
			span("from" date, "to" date, at bigint), LATERAL`;
		const conditions = ['day BETWEEN span."from" AND span."to"'];
		const { soldAt, at: time = soldAt } = TABLES[kind].columns;
		if (time) conditions.push(`t.${time} >= ${asTimestamp("coalesce(span.at, 0)")}`);
		return this.records(kind, conditions, "OFFSET 0", forEach);
	}

	/** Evaluates named expressions together, so that they see the database at one instant. */
	async select(db, expressions, { prepared = true } = {}) {
		const columns = Object.entries(expressions).map(([key, sql]) => `${sql} AS "${key}"`);
		const text = `SELECT ${columns.join(", ")}`;
		const result = await (prepared
			? runPrepared(db, text, this.values)
			: db.query(text, this.values));
		return result.rows[0];
	}
}

/** An expression for a business's latest `{ version, stamp }`. */
export const headOf = (businessId) => `(SELECT json_build_object('version', version, 'stamp', stamp)
	FROM business_versions WHERE business_id = ${businessId} ORDER BY version DESC LIMIT 1)`;
