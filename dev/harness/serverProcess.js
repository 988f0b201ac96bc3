/** Runs the production entry point as a process of its own, on a free loopback port. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { tmpdir } from "node:os";
import { fileURLToPath } from "node:url";

const ENTRY = fileURLToPath(new URL("../../server/start.js", import.meta.url));

/** Resolves once it listens, or rejects with what it printed. `output()` is its log so far. */
export async function startServerProcess(settings) {
	const env = {
		PORT: 0,
		SMTP_URL: "smtp://127.0.0.1:1",
		MAIL_FROM: "Awning <hello@example.com>",
		PUBLIC_URL: "https://api.example.com",
		...settings,
	};
	// Away from the project's folder, it finds no `.env` to add to these settings.
	const child = spawn(process.execPath, [ENTRY], { env, cwd: tmpdir() });
	const closed = once(child, "close");
	let output = "";
	const url = await new Promise((resolve, reject) => {
		let listening;
		for (const stream of [child.stdout, child.stderr]) {
			stream.on("data", (text) => {
				output += text;
				listening ??= /"url":"([^"]+)"/.exec(output);
				if (listening) resolve(listening[1]);
			});
		}
		closed.then(() => reject(new Error(output)));
	});
	return {
		url,
		output: () => output,
		/** Resolves to the exit code. */
		async stop(signal = "SIGTERM") {
			child.kill(signal);
			return (await closed)[0];
		},
	};
}
