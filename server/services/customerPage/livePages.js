/** The customers' pages that are in use at this process. */
import pLimit from "p-limit";
import { Refusal } from "@awning/core/base/refusal.js";
import { phrase } from "@awning/core/language/messages.js";
import { LivePage } from "./livePage.js";
import { findPage, readPage, readPagePhoto } from "./readPage.js";

/** Pages are read this often with no nudge too: a day turns, a stall goes quiet, a nudge is lost. */
export const HEARTBEAT = 20_000;

// Strangers get only this many of the pool's connections, so a crowd can't hold up a sale.
const QUERIES_AT_ONCE = 3;
const MOST_WAITING = 1000;

export function createLivePages({ pool, logger, now }) {
	const pages = new Map();
	const inTurn = pLimit(QUERIES_AT_ONCE);

	async function query(read, ...inputs) {
		if (inTurn.pendingCount >= MOST_WAITING) {
			throw new Refusal("busy", phrase("customerPage.busyAdvice"));
		}
		return inTurn(read, pool, ...inputs);
	}

	// A page that can't be kept current is cut off, so that it says so and tries again.
	const refresh = (page) =>
		page.noteChange().catch((error) => {
			logger.warn({ reason: error.message }, "a customer page can't be read");
			for (const watcher of page.watchers) watcher.end();
		});

	const heartbeat = setInterval(() => {
		for (const [key, page] of pages) {
			if (page.watchers.size === 0) pages.delete(key);
			for (const watcher of page.watchers) watcher.beat();
			refresh(page);
		}
	}, HEARTBEAT).unref();

	return {
		/** The `LivePage` that a link's key names, if any. */
		async find(key) {
			const address = pages.has(key) ? null : await query(findPage, key);
			if (address && !pages.has(key)) {
				pages.set(key, new LivePage(address, (last) => query(readPage, address, now(), last)));
			}
			return pages.get(key);
		},

		readPhoto: (page, photoId) => query(readPagePhoto, page.address, photoId),

		noteChange(businessId) {
			for (const page of pages.values()) if (page.address.businessId === businessId) refresh(page);
		},

		close() {
			clearInterval(heartbeat);
			for (const page of pages.values()) for (const watcher of page.watchers) watcher.end();
		},
	};
}
