/** A dump and restore of one business, which is quick and leaves the database's others alone. */
import { inTransaction } from "../../server/db/pool.js";

const FIND_TABLES = `SELECT table_name AS name, column_name AS key FROM information_schema.columns
	WHERE table_schema = 'public'
		AND (column_name = 'business_id' OR (table_name, column_name) = ('businesses', 'id'))`;

// In one statement, foreign keys are checked only at its end.
const together = (steps) =>
	`WITH ${steps.map((step, index) => `step${index} AS (${step})`)} SELECT`;

/** Reads every row that the business has, sessions included. Resolves to a function that restores them. */
export async function dumpBusiness({ context: { pool } }, businessId) {
	const { rows: tables } = await pool.query(FIND_TABLES);
	const reads = tables.map(
		({ name, key }) => `ARRAY(SELECT t::text FROM ${name} t WHERE ${key} = $1)`,
	);
	const { rows } = await pool.query({
		text: `SELECT ${reads}`,
		values: [businessId],
		rowMode: "array",
	});
	const deletes = tables.map(({ name, key }) => `DELETE FROM ${name} WHERE ${key} = $1`);
	const inserts = tables.map(
		({ name }, index) => `INSERT INTO ${name} SELECT * FROM unnest($${index + 1}::${name}[])`,
	);
	return () =>
		inTransaction(pool, async (db) => {
			await db.query(together(deletes), [businessId]);
			await db.query(together(inserts), rows[0]);
		});
}
