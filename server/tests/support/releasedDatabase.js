/** The database that 1.0.0 wrote, and the records that 1.0.0 read from it. */
import { readFileSync } from "node:fs";
import pg from "pg";
import { createScratchDatabase } from "../../../dev/harness/databases.js";
import { startDevServer } from "../../../dev/server.js";

const fixture = (name) =>
	readFileSync(new URL(`../../../app/tests/fixtures/${name}`, import.meta.url), "utf8");

const AFTER_ITS_LAST_SALE = Date.parse("2027-01-03T12:00:00Z");

export const RELEASED_RECORDS = JSON.parse(fixture("database1.json"));

/** A server that has just migrated a copy of it, with any `moreRows`, which `stop` drops. */
export async function startOnReleasedDatabase(moreRows = "") {
	const database = await createScratchDatabase();
	const client = new pg.Client(database.url);
	await client.connect();
	await client.query(fixture("database1.sql") + moreRows).finally(() => client.end());
	const startedAt = Date.now();
	const server = await startDevServer({
		databaseUrl: database.url,
		host: "127.0.0.1",
		port: 0,
		now: () => AFTER_ITS_LAST_SALE + Date.now() - startedAt,
	});
	return { ...server, stop: () => server.stop().then(database.drop) };
}
