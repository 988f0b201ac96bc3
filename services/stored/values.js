/** Small values, each under its own key and marked with its format. */
import { formatOf, migrate } from "./formats.js";

export const pack = (name, value) => JSON.stringify({ format: formatOf(name), ...value });

/** Null when the text is missing or damaged. */
export function parseOrNull(text) {
	try {
		return JSON.parse(text);
	} catch {
		return null;
	}
}

/** Each key's `{ key, value, size }`. The value is null if it is damaged. */
export async function readValues(storage, name, keys) {
	const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
	return pairs.map(([key, text]) => {
		const { format, ...value } = parseOrNull(text) ?? {};
		return { key, value: format ? migrate(name, value, format) : null, size: text?.length };
	});
}

export async function removeKeys(storage, keys) {
	if (keys.length > 0) await storage.multiRemove(keys);
}
