/** Reads a photo of a menu into draft items, one photo at a time, away from the server's process. */
import { constants } from "node:os";
import { LIMITS, megabytes } from "@awning/core/base/limits.js";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { findModelFiles } from "./modelFiles.js";
import { startWorker } from "./workerProcess.js";

export default function createMenuReader({
	modelFolder,
	queueLength = 6,
	timeLimitMs = 45_000,
	idleMs = 120_000,
	priority = constants.priority.PRIORITY_BELOW_NORMAL,
} = {}) {
	const modelFiles = findModelFiles(modelFolder);
	let worker = null;
	let idleTimer = null;
	let queue = Promise.resolve();
	let queued = 0;
	let closed = false;

	async function scan(image) {
		if (closed) throw new Error("The menu reader is closed.");
		clearTimeout(idleTimer);
		if (!worker?.isRunning()) worker = startWorker({ modelFiles, priority });
		try {
			return { items: await worker.read(image, timeLimitMs) };
		} finally {
			idleTimer = setTimeout(worker.stop, idleMs).unref();
		}
	}

	return {
		async read(image) {
			if (image.length > LIMITS.imageBytes) {
				throw new Refusal(
					"limit",
					phrase("scan.photoTooLarge", { most: megabytes(LIMITS.imageBytes) }),
				);
			}
			if (queued >= queueLength) {
				throw new Refusal("busy", phrase("scan.busy"));
			}
			queued += 1;
			const result = queue.then(() => scan(image)).finally(() => (queued -= 1));
			// The failure is the caller's to handle; the next photo only waits for its turn.
			queue = result.catch(() => {});
			return result;
		},

		async close() {
			closed = true;
			await worker?.stop();
			await queue;
			clearTimeout(idleTimer);
		},
	};
}
