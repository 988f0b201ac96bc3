/** The app stores a change before it shows it, and a test is quick enough to look in between. */
import { expect } from "@playwright/test";

/** Runs in the page, before the app does. */
export function watchWrites() {
	const unfinished = [];
	const { transaction } = IDBDatabase.prototype;
	IDBDatabase.prototype.transaction = function (...details) {
		const begun = transaction.apply(this, details);
		unfinished.push(
			new Promise((resolve) => {
				for (const end of ["complete", "abort"]) begun.addEventListener(end, resolve);
			}),
		);
		return begun;
	};
	globalThis.finishWrites = async () => {
		while (unfinished.length > 0) {
			await Promise.all(unfinished.splice(0));
			// By the next task, the app has shown what it stored, or has begun another write.
			await globalThis.scheduler.postTask(() => {});
		}
	};
}

/** Resolves once a watched page has stored and shown what was done so far, even across a reload. */
export const untilStored = (page) =>
	expect(() => page.evaluate(() => globalThis.finishWrites?.())).toPass({ timeout: 15_000 });
