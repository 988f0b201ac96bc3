/** Creates databases at `DATABASE_URL` for development, tests and benchmarks. */
import { randomBytes } from "node:crypto";
import pg from "pg";
import { readSettings } from "../../server/settings.js";

const nameOf = (url) => decodeURIComponent(new URL(url).pathname.slice(1));
const sibling = (url, name) => Object.assign(new URL(url), { pathname: `/${name}` }).href;

export const configuredDatabase = () => readSettings("DATABASE_URL").DATABASE_URL;

async function administer(url, work) {
	const client = new pg.Client({
		connectionString: sibling(url, "postgres"),
		connectionTimeoutMillis: 5000,
	});
	await client.connect().catch((error) => {
		throw new Error(`Can't reach PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
	});
	try {
		await work(client, pg.escapeIdentifier(nameOf(url)));
	} finally {
		await client.end();
	}
}

export const ensureDatabase = (url, template = "template0") =>
	administer(url, async (client, name) => {
		const found = await client.query("SELECT FROM pg_database WHERE datname = $1", [nameOf(url)]);
		if (found.rowCount === 0)
			await client.query(
				`CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(template)}`,
			);
	});

/** A database of its own, beside the configured one: empty, or a copy of the one at `copyOf`. */
export async function createScratchDatabase(copyOf) {
	const url = sibling(configuredDatabase(), `awning_scratch_${randomBytes(6).toString("hex")}`);
	await ensureDatabase(url, copyOf && nameOf(copyOf));
	return {
		url,
		drop: () =>
			administer(url, (client, name) => client.query(`DROP DATABASE ${name} WITH (FORCE)`)),
	};
}
