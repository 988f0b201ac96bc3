/** What the app keeps in the browser's IndexedDB. */
import { isDeepStrictEqual } from "node:util";

/** Runs in the page. Makes any changes, and resolves to every `[key, text]` that is then stored. */
const visitDatabase = ({ clear = false, pairs = [] } = {}) =>
	new Promise((resolve) => {
		const request = indexedDB.open("awning");
		request.onupgradeneeded = () => request.result.createObjectStore("values");
		request.onsuccess = () => {
			const values = request.result.transaction("values", "readwrite").objectStore("values");
			if (clear) values.clear();
			for (const [key, value] of pairs) values.put(value, key);
			const allKeys = values.getAllKeys();
			const allValues = values.getAll();
			values.transaction.oncomplete = () => {
				request.result.close();
				const stored = allKeys.result.map((key, index) => [key, allValues.result[index]]);
				resolve(stored.filter(([, value]) => typeof value === "string"));
			};
		};
	});

/** Every stored `[key, text]`, once the app has finished the writes that it has begun. */
export async function storedPairs(page) {
	let before;
	let pairs = await page.evaluate(visitDatabase);
	while (!isDeepStrictEqual(pairs, before)) {
		before = pairs;
		pairs = await page.evaluate(visitDatabase);
	}
	return pairs;
}

export const storedKeys = async (page, part) =>
	(await storedPairs(page)).map(([key]) => key).filter((key) => key.includes(part));

/** With `clear`, these replace all that was stored. */
export const store = (page, pairs, { clear } = {}) =>
	page.evaluate(visitDatabase, { pairs, clear });

/** It passes over the blank page that a tab starts on, which has no origin and may store nothing. */
export const storeBeforeStart = (context, pairs) =>
	context.addInitScript(`if (origin !== "null") (${visitDatabase})(${JSON.stringify({ pairs })});`);

/** Reloads the app once its last tap is stored. A test is quicker than any thumb. */
export async function restart(page) {
	await storedPairs(page);
	await page.reload();
}
