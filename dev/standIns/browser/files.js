/** Kept photos, in the Cache API so that they outlast a reload. */
const openCache = () => caches.open("awning-photos-v1");
const keyOf = (name) => `/photos/${encodeURIComponent(name)}`;
const blobAt = async (uri) => (await fetch(uri)).blob();

const files = {
	// A browser keeps no copy of what is picked.
	emptyCache() {},

	async keep(uri, name) {
		const cache = await openCache();
		await cache.put(keyOf(name), new Response(await blobAt(uri)));
	},

	async uriOf(name) {
		const cache = await openCache();
		const kept = await cache.match(keyOf(name));
		return kept ? URL.createObjectURL(await kept.blob()) : null;
	},

	async remove(name) {
		const cache = await openCache();
		await cache.delete(keyOf(name));
	},

	async formPart(uri, name) {
		return new File([await blobAt(uri)], name, { type: "image/jpeg" });
	},

	async readBytes(uri) {
		const blob = await blobAt(uri);
		return new Uint8Array(await blob.arrayBuffer());
	},
};

export default files;
