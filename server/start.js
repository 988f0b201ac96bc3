/** The production server: real email, the real menu reader, and no store whose receipts it trusts. */
import { join } from "node:path";
import { pino } from "pino";
import { startServer } from "./server.js";
import { createSmtpMailer } from "./services/accounts/mail.js";
import createMenuReader from "./services/menuScan/index.js";
import { readSettings } from "./settings.js";

try {
	const settings = readSettings();
	const logger = pino({ level: settings.LOG_LEVEL });
	const server = await startServer({
		databaseUrl: settings.DATABASE_URL,
		host: settings.HOST,
		port: settings.PORT,
		publicUrl: settings.PUBLIC_URL,
		proxies: settings.PROXIES,
		startingPlan: settings.STARTING_PLAN,
		webBuild: join(import.meta.dirname, "../web/dist"),
		logger,
		mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
		menuReader: createMenuReader({ modelFolder: settings.MENU_MODEL_FOLDER }),
		verifyReceipt: async () => null,
	});
	for (const signal of ["SIGINT", "SIGTERM"]) {
		process.once(signal, async () => {
			await server.stop();
			logger.info("stopped");
		});
	}
	logger.info({ url: server.url }, "listening");
} catch (error) {
	console.error(`Awning can't start:\n${error.message || error.code}`);
	process.exit(1);
}
