/** Pulls a page at a time, sized to the signal, and keeps the pages that came before a failure. */
import { LIMITS } from "@awning/core/base/limits.js";
import { pullPage } from "./exchange.js";
import { createPace, isSignalFault } from "./pace.js";

// Bytes of JSON, which travel at about a tenth of that.
const PAGE = { least: 16 * 1024, first: 256 * 1024, most: LIMITS.pullBytes };

const nothingPulled = (reset) => ({ changes: {}, removed: {}, reset });

function addPage({ changes, removed }, page) {
	const tableOf = (kind) => (changes[kind] ??= new Map());
	for (const [kind, ids] of Object.entries(page.removed)) {
		for (const id of ids) tableOf(kind).set(id, null);
		removed[kind] = ids.concat(removed[kind] ?? []);
	}
	for (const [kind, records] of Object.entries(page.records)) {
		for (const record of records) tableOf(kind).set(record.id, record);
	}
}

export function createPuller(http) {
	const pace = createPace(PAGE);
	let unfinished = null;

	async function nextPage(since, confirmed) {
		const askedAt = performance.now();
		try {
			const page = await pullPage(http, { since, confirmed, bytes: pace.size() });
			pace.noteAnswer(performance.now() - askedAt);
			if (!page.more) pace.startOver();
			return page;
		} catch (error) {
			if (isSignalFault(error)) pace.noteFailure();
			throw error;
		}
	}

	return {
		/**
		 * Resolves to all the pages since `cursor` so far, as one set of changes. Only the whole is
		 * consistent: while there is `more`, call it again.
		 */
		async pullNext(cursor, confirmed) {
			const page = await nextPage(unfinished?.cursor ?? cursor, confirmed);
			const { changes, removed, reset } = (!page.reset && unfinished) || nothingPulled(page.reset);
			const pulled = { ...page, changes, removed, reset };
			addPage(pulled, page);
			unfinished = page.more ? pulled : null;
			return pulled;
		},
	};
}
