/** Stands in for AsyncStorage. As on iOS, a write of several keys can stop part-way. */
export function createMemoryStorage() {
	const values = new Map();
	let used = 0;

	function write(key, value) {
		storage.beforeWrite?.(key, value);
		const growth = (value?.length ?? 0) - (values.get(key)?.length ?? 0);
		if (growth > 0 && used + growth > storage.capacity) throw new Error("database or disk is full");
		used += growth;
		if (value === undefined) values.delete(key);
		else values.set(key, value);
	}

	const storage = {
		values,
		used: () => used,
		/** In characters. */
		capacity: Infinity,
		/** Called before each write or removal, and may throw to stop it. */
		beforeWrite: null,
		getAllKeys: async () => [...values.keys()],
		getItem: async (key) => values.get(key) ?? null,
		multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
		setItem: async (key, value) => write(key, value),
		multiSet: async (pairs) => pairs.forEach(([key, value]) => write(key, value)),
		removeItem: async (key) => write(key),
		multiRemove: async (keys) => keys.forEach((key) => write(key)),
	};
	return storage;
}
