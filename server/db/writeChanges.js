/** Writes a draft's changes in one set-based statement, as the business's next version. */
import { runPrepared, Statement } from "./statement.js";
import { requireColumns, TABLES } from "./tables.js";

const NEXT_VERSION = `INSERT INTO business_versions (business_id, version, stamp)
	VALUES ($1::text, 1 + coalesce((SELECT version FROM business_versions
		WHERE business_id = $1::text ORDER BY version DESC LIMIT 1), 0), gen_random_uuid())
	RETURNING version`;

/**
 * The records as a table. PostgreSQL reads JSON that is nested in a record set three times over,
 * so a `bulky` field travels apart, as a line of text for each record.
 */
function rowsOf({ fields, derived, bulky }, records, bind) {
	const packed = fields.filter(({ key }) => key !== bulky && !derived[key]);
	const rows = bulky ? records.map((record) => ({ ...record, [bulky]: undefined })) : records;
	const types = packed.map(({ key, wire }) => `"${key}" ${wire}`);
	const keys = packed.map(({ key }) => key);
	const sources = [`json_to_recordset(${bind(JSON.stringify(rows))}) AS (${types})`];
	for (const [key, derive] of Object.entries(derived)) {
		keys.push(key);
		sources.push(`json_array_elements_text(${bind(JSON.stringify(records.map(derive)))})`);
	}
	if (bulky) {
		const lines = records.map((record) => JSON.stringify(record[bulky])).join("\n");
		keys.push(bulky);
		sources.push(`unnest(string_to_array(${bind(lines)}, E'\\n')::json[])`);
	}
	return `ROWS FROM (${sources}) r(${keys.map((key) => `"${key}"`)})`;
}

function put(table, records, bind) {
	const { name, fields, businessColumn, appendOnly } = table;
	const list = (part) => fields.map(part).join(", ");
	const [ownerColumn, owner] = businessColumn === "id" ? ["", ""] : ["business_id,", "$1::text,"];
	const update = `ON CONFLICT (${ownerColumn} id) DO UPDATE
		SET version = excluded.version, ${list(({ column }) => `${column} = excluded.${column}`)}`;
	return `INSERT INTO ${name} (${ownerColumn} version, ${list(({ column }) => column)})
		SELECT ${owner} (SELECT version FROM next), ${list(({ write }) => write)}
		FROM ${rowsOf(table, records, bind)} ${appendOnly ? "" : update}`;
}

const remove = ({ name }, ids, bind) =>
	`DELETE FROM ${name} WHERE business_id = $1::text AND id = ANY(${bind(ids)}::text[])`;

/** The caller holds the business's lock. */
export function writeChanges(db, businessId, changes) {
	const { bind, values } = new Statement(businessId);
	const steps = [`next AS (${NEXT_VERSION})`];
	// In a fixed order, so that like changes share one prepared statement.
	for (const kind of Object.keys(changes).sort()) {
		const records = [];
		const removedIds = [];
		changes[kind].forEach((record, id) => (record ? records.push(record) : removedIds.push(id)));
		requireColumns(kind, records);
		if (records.length > 0) steps.push(`"put ${kind}" AS (${put(TABLES[kind], records, bind)})`);
		if (removedIds.length > 0) {
			steps.push(`"remove ${kind}" AS (${remove(TABLES[kind], removedIds, bind)})`);
		}
	}
	return runPrepared(db, `WITH ${steps} SELECT FROM next`, values);
}
