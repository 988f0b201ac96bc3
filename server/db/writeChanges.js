/** Writes a draft's changes in one set-based statement, as the business's next version. */
import { remember } from "@awning/core/remember.js";
import { runPrepared, Statement } from "./statement.js";
import { TABLES } from "./tables.js";

const NEXT_VERSION = `next AS (
	INSERT INTO business_versions (business_id, version)
	VALUES ($1::text, 1 + coalesce((SELECT version FROM business_versions
		WHERE business_id = $1::text ORDER BY version DESC LIMIT 1), 0))
	RETURNING version, stamp)`;

const upsert = remember(({ name, fields, businessColumn, appendOnly }, placeholder) => {
	const list = (part) => fields.map(part).join(", ");
	const [ownerColumn, owner] = businessColumn === "id" ? ["", ""] : ["business_id,", "$1::text,"];
	const update = `ON CONFLICT (${ownerColumn} id) DO UPDATE
		SET version = excluded.version, ${list(({ column }) => `${column} = excluded.${column}`)}`;
	return `INSERT INTO ${name} (${ownerColumn} version, ${list(({ column }) => column)})
		SELECT ${owner} (SELECT version FROM next), ${list(({ write }) => write)}
		FROM json_to_recordset(${placeholder}) AS r(${list(({ key, wire }) => `"${key}" ${wire}`)})
		${appendOnly ? "" : update}`;
});

function toRow({ derived }, record) {
	let row = record;
	for (const key in derived) row = { ...row, [key]: derived[key](record) };
	return row;
}

/** Resolves to the new version's stamp. */
export async function writeChanges(db, businessId, changes) {
	const { bind, values } = new Statement(businessId);
	const steps = [NEXT_VERSION];
	for (const [kind, table] of Object.entries(TABLES)) {
		if (!changes[kind]) continue;
		const [rows, removedIds] = [[], []];
		for (const [id, record] of changes[kind]) {
			if (record) rows.push(toRow(table, record));
			else removedIds.push(id);
		}
		if (rows.length > 0)
			steps.push(`put_${table.name} AS (${upsert(table, bind(JSON.stringify(rows)))})`);
		if (removedIds.length > 0) {
			steps.push(`remove_${table.name} AS (DELETE FROM ${table.name}
				WHERE business_id = $1::text AND id = ANY(${bind(removedIds)}::text[]))`);
		}
	}
	const { rows } = await runPrepared(db, `WITH ${steps.join(", ")} SELECT stamp FROM next`, values);
	return rows[0].stamp;
}
