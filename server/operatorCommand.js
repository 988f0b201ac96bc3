/** What the operator's commands share. They work on the database, beside any running server. */
import { pino } from "pino";
import { createPool } from "./db/pool.js";
import { readSettings } from "./settings.js";

/** Calls `work(context)`, and prints why if it fails. */
export async function runOperatorCommand(work) {
	let pool;
	try {
		pool = createPool(readSettings("DATABASE_URL").DATABASE_URL, pino());
		// No phone is connected to this process. Each sees the change at its next sync.
		await work({ pool, nudges: { send() {} } });
	} catch (error) {
		console.error(error.message || error.code);
		process.exitCode = 1;
	} finally {
		await pool?.end();
	}
}

/** The `{ businessId, name, email }` of the business that an address owns, or else of every one. */
export async function findBusinesses({ pool }, ownerEmail) {
	const { rows } = await pool.query(
		`SELECT b.id AS "businessId", b.name, m.email FROM members m JOIN businesses b ON b.id = m.business_id
		WHERE m.role = 'owner' AND ($1::text IS NULL OR m.email = lower($1)) ORDER BY b.created_at`,
		[ownerEmail],
	);
	if (ownerEmail !== undefined && rows.length === 0)
		throw new Error(`${ownerEmail} owns no business.`);
	return rows;
}
