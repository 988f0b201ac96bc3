/** A production-mode web build of the dev entry, served on loopback for tests and benchmarks. */
import { execFile } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import express from "express";
import { webAppPolicy } from "../../server/middlewares/webApp.js";

const DEV_FOLDER = fileURLToPath(new URL("..", import.meta.url));

// As in production, but each test's server has its own port, and zod compiles as it does on a phone.
const policy = webAppPolicy({
	connections: ["http://127.0.0.1:*", "ws://127.0.0.1:*"],
	scripts: ["'unsafe-eval'"],
});

/** Builds and serves the app, unless `APP_URL` says where this checkout's is running already. */
export async function serveWebBuild(folder = DEV_FOLDER) {
	if (process.env.APP_URL && folder === DEV_FOLDER) return { url: process.env.APP_URL, stop() {} };
	await promisify(execFile)("npx", ["expo", "export", "--platform", "web"], { cwd: folder });
	const root = join(folder, "dist");
	const server = express()
		.use(policy, express.static(root))
		.get("/app{/*screen}", (request, response) => response.sendFile("index.html", { root }))
		.listen(0, "127.0.0.1");
	await once(server, "listening");
	return { url: `http://127.0.0.1:${server.address().port}`, stop: () => void server.close() };
}
