/** Starts and talks to the OCR worker: a process, so native code can be cut short or crash alone. */
import { fork } from "node:child_process";
import { refusalFrom } from "@awning/core/base/refusal.js";

export function startWorker(settings) {
	const child = fork(new URL("./worker.js", import.meta.url), [JSON.stringify(settings)], {
		serialization: "advanced",
		execArgv: [],
		env: { ...process.env, ORT_DISABLE_TELEMETRY: "1" },
		stdio: ["ignore", "ignore", "inherit", "ipc"],
	});
	let running = true;
	let job = null;

	const ended = new Promise((resolve) => {
		child.once("exit", (code, signal) => resolve(signal ?? `exit code ${code}`));
		child.on("error", (error) => resolve(error.message));
	}).then((reason) => {
		job?.reject(new Error(`The menu reader's worker stopped (${reason}).`));
		stop();
	});

	function stop() {
		running = false;
		child.kill("SIGKILL");
		return ended;
	}

	child.on("message", ({ items, refusal, failure }) => {
		if (items) return job?.resolve(items);
		if (refusal) return job?.reject(refusalFrom(refusal));
		job?.reject(new Error(`The menu reader failed: ${failure.message}`, { cause: failure }));
		stop();
	});

	async function read(image, timeLimitMs) {
		const timer = setTimeout(() => {
			job.reject(new Error(`Reading the menu took more than ${timeLimitMs} ms.`));
			stop();
		}, timeLimitMs);
		try {
			return await new Promise((resolve, reject) => {
				job = { resolve, reject };
				child.send(image);
			});
		} finally {
			job = null;
			clearTimeout(timer);
		}
	}

	return { read, stop, isRunning: () => running };
}
