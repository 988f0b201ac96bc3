/** Writes a draft's changes in one set-based statement, as the business's next version. */
import { remember } from "@awning/core/base/remember.js";
import { runPrepared } from "./statement.js";
import { TABLES } from "./tables.js";

/**
 * The rows as a table, from the values that `valuesOf` makes. PostgreSQL reads JSON that is nested
 * in a record set three times over, so a `bulky` field travels apart.
 */
function rowsOf({ fields, derived, bulky }, nextValue) {
	const apart = [...Object.keys(derived), ...(bulky ? [bulky] : [])];
	const packed = fields.filter(({ key }) => !apart.includes(key));
	const sources = [
		`json_to_recordset(${nextValue()}) AS (${packed.map(({ key, wire }) => `"${key}" ${wire}`)})`,
		...apart.map((key) =>
			key === bulky
				? `unnest(string_to_array(${nextValue()}, E'\\n')::json[])`
				: `json_array_elements_text(${nextValue()})`,
		),
	];
	const keys = [...packed.map(({ key }) => key), ...apart];
	return `ROWS FROM (${sources}) r(${keys.map((key) => `"${key}"`)})`;
}

function valuesOf({ derived, bulky }, records) {
	const rows = bulky ? records.map((record) => ({ ...record, [bulky]: undefined })) : records;
	const lists = [rows, ...Object.values(derived).map((derive) => records.map(derive))];
	const values = lists.map((list) => JSON.stringify(list));
	if (bulky) values.push(records.map((record) => JSON.stringify(record[bulky])).join("\n"));
	return values;
}

function put(table, nextValue) {
	const { name, fields, businessColumn, appendOnly } = table;
	const list = (part) => fields.map(part).join(", ");
	const [ownerColumn, owner] = businessColumn === "id" ? ["", ""] : ["business_id,", "$1::text,"];
	const update = `ON CONFLICT (${ownerColumn} id) DO UPDATE
		SET version = excluded.version, ${list(({ column }) => `${column} = excluded.${column}`)}`;
	return `INSERT INTO ${name} (${ownerColumn} version, ${list(({ column }) => column)})
		SELECT ${owner} (SELECT version FROM next), ${list(({ write }) => write)}
		FROM ${rowsOf(table, nextValue)} ${appendOnly ? "" : update}`;
}

const remove = ({ name }, nextValue) =>
	`DELETE FROM ${name} WHERE business_id = $1::text AND id = ANY(${nextValue()}::text[])`;

/** `outline` lists the steps, as in "put order,remove level", whose values start at `$4`. */
const statementFor = remember((outline) => {
	let values = 3;
	const steps = outline.split(",").map((step) => {
		const [action, kind] = step.split(" ");
		return `"${step}" AS (${{ put, remove }[action](TABLES[kind], () => `$${++values}`)})`;
	});
	return `WITH next AS (SELECT * FROM next_version($1, $2, $3)), ${steps} SELECT FROM next`;
});

/**
 * The new version gets `stamp`. Unless the business's latest stamp is `after`, this writes nothing
 * and fails as `isOvertaken`.
 */
export function writeChanges(db, businessId, { changes, after, stamp }) {
	const steps = {};
	for (const kind in TABLES) {
		if (!changes[kind]) continue;
		const rows = [];
		const removedIds = [];
		changes[kind].forEach((record, id) => (record ? rows.push(record) : removedIds.push(id)));
		if (rows.length > 0) steps[`put ${kind}`] = valuesOf(TABLES[kind], rows);
		if (removedIds.length > 0) steps[`remove ${kind}`] = [removedIds];
	}
	const text = statementFor(Object.keys(steps).join());
	return runPrepared(db, text, [businessId, after, stamp, ...Object.values(steps).flat()]);
}

export const isOvertaken = (error) => error.code === "40001";
