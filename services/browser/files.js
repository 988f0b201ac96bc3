/** Picked files, and the photos that await upload. */
import { del, get, set } from "idb-keyval";
import { database } from "./database.js";

const JPEG = { type: "image/jpeg" };

const keyOf = (name) => `photos-v1/${name}`;
const readBytes = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

const files = {
	readBytes,

	// A browser keeps no copy of what is picked.
	emptyCache() {},

	// As bytes, since Safari's private windows refuse to store a Blob.
	keep: async (uri, name) => set(keyOf(name), await readBytes(uri), database),

	async uriOf(name) {
		const bytes = await get(keyOf(name), database);
		return bytes ? URL.createObjectURL(new Blob([bytes], JPEG)) : null;
	},

	remove: (name) => del(keyOf(name), database),

	formPart: async (uri, name) => new File([await readBytes(uri)], name, JPEG),
};

export default files;
