/** The real server, with a printing mailer and a verifier that accepts the fake store's receipts. */
import cors from "cors";
import { Router } from "express";
import { pino } from "pino";
import { PLANS } from "@awning/core/team/plans.js";
import { startServer } from "../server/server.js";
import { configuredDatabase, createScratchDatabase, ensureDatabase } from "./harness/databases.js";
import { createPromptMenuReader } from "./harness/promptMenuReader.js";
import { seedDemo } from "./demo/seed.js";
import { createPrintingMailer } from "./standIns/printingMailer.js";

const verifyReceipt = async (receipt) =>
	PLANS.find(({ id }) => receipt === `dev:${id}`)?.id ?? null;

/** With `demo`, it adds the demo stall and prints its mail. Other options go to `startServer`. */
export async function startDevServer({
	databaseUrl = configuredDatabase(),
	demo = false,
	...options
}) {
	await ensureDatabase(databaseUrl);
	let isSeeded = false;
	const mailer = createPrintingMailer((text) => isSeeded && console.log(text));
	const inbox = Router().get("/dev/inbox", (request, response) => response.json(mailer.inbox));
	const server = await startServer({
		databaseUrl,
		logger: pino({ level: "error" }),
		mailer,
		menuReader: options.menuReader ?? createPromptMenuReader(),
		verifyReceipt,
		// A browser, unlike a phone, calls the server from another origin.
		before: [cors({ maxAge: 86_400 }), inbox],
		...options,
	});
	const devServer = { ...server, databaseUrl, inbox: mailer.inbox };
	if (demo) {
		await seedDemo(devServer);
		isSeeded = true;
	}
	return devServer;
}

const startOn = (database, options) =>
	startDevServer({ databaseUrl: database.url, host: "127.0.0.1", port: 0, ...options });

/** A dev server on a free loopback port and a database of its own, which `stop` drops. */
export async function startScratchServer({ template, ...options } = {}) {
	const database = await createScratchDatabase(template?.url);
	const server = await startOn(database, options);
	return { ...server, stop: () => server.stop().then(database.drop) };
}

/** A migrated database with whatever `fill(server)` adds. Scratch servers can start on copies of it. */
export async function createTemplate(fill) {
	const database = await createScratchDatabase();
	const server = await startOn(database);
	await fill?.(server);
	await server.stop();
	return database;
}
