/** The HTTP API, and the browser app if it has been built. */
import compression from "compression";
import express from "express";
import helmet from "helmet";
import { pinoHttp } from "pino-http";
import { createGuards } from "./middlewares/authenticate.js";
import { notFound, sendError } from "./middlewares/errors.js";
import { checkProtocol } from "./middlewares/protocol.js";
import { serveWebApp } from "./middlewares/webApp.js";
import routes from "./routes/index.js";

// Headers, queries and a failed row's values can hold tokens and codes, so none is logged.
const serializers = {
	req: ({ method, url }) => ({ method, path: url.split("?")[0] }),
	res: ({ statusCode }) => ({ status: statusCode }),
	err: ({ type, message, stack, code }) => ({ type, message, stack, code }),
};

function customLogLevel(request, { statusCode }) {
	if (statusCode === 500) return "error";
	return statusCode > 500 ? "warn" : "info";
}

export function createApp(context, { proxies, before, webBuild }) {
	const guards = createGuards(context);
	const app = express()
		.set("trust proxy", proxies)
		.set("etag", false)
		.use(pinoHttp({ logger: context.logger, serializers, customLogLevel }), helmet(), ...before)
		.use((request, response, next) => {
			response.set("Cache-Control", "no-store");
			next();
		})
		.use(compression({ threshold: "2kb" }))
		.use(checkProtocol)
		.use(routes.map((group) => group(context, guards)));
	if (context.hasWebApp) app.use(serveWebApp(webBuild));
	return app.use(notFound, sendError);
}
