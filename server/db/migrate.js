/** Brings the database's schema up to date. Processes that start together take turns. */
import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";

export const migrate = (databaseUrl, logger) =>
	runner({
		databaseUrl,
		dir: fileURLToPath(new URL("../migrations", import.meta.url)),
		direction: "up",
		migrationsTable: "migrations",
		advisoryLockMode: "wait",
		log: (message) => logger.debug(message),
	});
