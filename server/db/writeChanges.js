/** Writes a draft's changes in one set-based statement, as the business's next version. */
import { remember } from "@awning/core/remember.js";
import { runPrepared } from "./statement.js";
import { TABLES } from "./tables.js";

function put({ name, fields, businessColumn, appendOnly }, rows) {
	const list = (part) => fields.map(part).join(", ");
	const [ownerColumn, owner] = businessColumn === "id" ? ["", ""] : ["business_id,", "$1::text,"];
	const update = `ON CONFLICT (${ownerColumn} id) DO UPDATE
		SET version = excluded.version, ${list(({ column }) => `${column} = excluded.${column}`)}`;
	return `INSERT INTO ${name} (${ownerColumn} version, ${list(({ column }) => column)})
		SELECT ${owner} (SELECT version FROM next), ${list(({ write }) => write)}
		FROM json_to_recordset(${rows}) AS r(${list(({ key, wire }) => `"${key}" ${wire}`)})
		${appendOnly ? "" : update}`;
}

const remove = ({ name }, ids) =>
	`DELETE FROM ${name} WHERE business_id = $1::text AND id = ANY(${ids}::text[])`;

/** `outline` lists the steps, as in "put order,remove level", whose values start at `$3`. */
const statementFor = remember((outline) => {
	const steps = outline.split(",").map((step, index) => {
		const [action, kind] = step.split(" ");
		return `"${step}" AS (${{ put, remove }[action](TABLES[kind], `$${index + 3}`)})`;
	});
	return `WITH next AS (SELECT * FROM next_version($1, $2)), ${steps} SELECT stamp FROM next`;
});

function toRow({ derived }, record) {
	let row = record;
	for (const key in derived) row = { ...row, [key]: derived[key](record) };
	return row;
}

/**
 * Returns `write(db, stamp)`, which resolves to the new stamp. It writes nothing, and
 * fails as `isOvertaken`, unless the business's latest stamp is the one given.
 */
export function prepareWrite(businessId, changes) {
	const steps = {};
	for (const kind in TABLES) {
		if (!changes[kind]) continue;
		const [rows, removedIds] = [[], []];
		changes[kind].forEach((record, id) =>
			record ? rows.push(toRow(TABLES[kind], record)) : removedIds.push(id),
		);
		if (rows.length > 0) steps[`put ${kind}`] = JSON.stringify(rows);
		if (removedIds.length > 0) steps[`remove ${kind}`] = removedIds;
	}
	const text = statementFor(Object.keys(steps).join());
	return async (db, stamp) =>
		(await runPrepared(db, text, [businessId, stamp, ...Object.values(steps)])).rows[0].stamp;
}

export const isOvertaken = (error) => error.code === "40001";
