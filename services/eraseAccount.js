/** Erases what a sign-out would keep, once nobody can return for it: the outbox, carts and photos. */
import { Image } from "expo-image";
import storage from "./storage.js";
import { accountPrefix, userPrefix } from "./sync/accountPrefix.js";
import { erasePhotoFiles } from "./sync/photoQueue.js";

/** `deleted` is "account", or "business" for a user who may still have work for another. */
export async function eraseAccount({ files }, account, deleted) {
	const prefix = deleted === "account" ? userPrefix(account) : accountPrefix(account);
	const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
	try {
		await erasePhotoFiles(files, keys);
	} finally {
		if (keys.length > 0) await storage.multiRemove(keys);
	}
	await Image.clearDiskCache();
}
