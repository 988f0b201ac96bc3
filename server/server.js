/** Builds and starts the server from the parts that an entry point hands it. */
import { once } from "node:events";
import { createServer } from "node:http";
import { HOUR } from "@awning/core/base/days.js";
import { createApp } from "./app.js";
import { migrate } from "./db/migrate.js";
import { createPool } from "./db/pool.js";
import { canServeWebApp } from "./middlewares/webApp.js";
import { createLivePages } from "./services/customerPage/livePages.js";
import { createNudges } from "./services/sync/nudges.js";
import { pruneExpired } from "./services/prune.js";
import { createRateLimits } from "./services/rateLimits.js";

/**
 * `verifyReceipt(receipt, businessId)` resolves to the plan that a receipt paid for, or null.
 * `proxies` is how many stand in front, and `before` is middleware to run ahead of the routes.
 * `webBuild` is the folder in which to look for the browser app.
 */
export async function startServer({
	databaseUrl,
	host,
	port,
	publicUrl,
	proxies = 0,
	startingPlan,
	webBuild,
	before = [],
	logger,
	mailer,
	menuReader,
	verifyReceipt,
	now = Date.now,
}) {
	await migrate(databaseUrl, logger);
	const pool = createPool(databaseUrl, logger);
	const context = {
		pool,
		logger,
		mailer,
		menuReader,
		verifyReceipt,
		startingPlan,
		hasWebApp: canServeWebApp(webBuild, { publicUrl, logger }),
		now,
		spend: createRateLimits(pool),
		livePages: createLivePages({ pool, logger, now }),
	};
	const httpServer = createServer(
		{ keepAliveTimeout: 75_000 },
		createApp(context, { proxies, before, webBuild }),
	);
	context.nudges = createNudges(httpServer, context);
	await once(httpServer.listen(port, host), "listening");
	const url = `http://127.0.0.1:${httpServer.address().port}`;
	context.publicUrl = publicUrl ?? url;

	const prune = () => pruneExpired(context).catch((err) => logger.warn({ err }, "pruning failed"));
	const firstPrune = prune();
	const pruning = setInterval(prune, HOUR);

	async function stop() {
		clearInterval(pruning);
		context.livePages.close();
		const closing = setInterval(() => httpServer.closeIdleConnections(), 50);
		await Promise.all([context.nudges.close(), firstPrune]);
		clearInterval(closing);
		await Promise.all([menuReader.close(), pool.end()]);
	}
	return { url, context, stop };
}
