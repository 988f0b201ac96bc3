/** Files on the phone. Photos that await upload live outside the cache, which the system may empty. */
import { Directory, File, Paths } from "expo-file-system";
import { emptyCache } from "./cache.js";

// Callers hold names, not uris, because iOS moves the app's folder on an update.
const photoFolder = () => new Directory(Paths.document, "photos-v1");
const keptFile = (name) => new File(photoFolder(), name);

const files = {
	emptyCache,

	async keep(uri, name) {
		photoFolder().create({ idempotent: true });
		await new File(uri).copy(keptFile(name), { overwrite: true });
	},

	/** A uri that an image can show, or null if nothing is kept under that name. */
	async uriOf(name) {
		const file = keptFile(name);
		return file.exists ? file.uri : null;
	},

	async remove(name) {
		const file = keptFile(name);
		if (file.exists) file.delete();
	},

	/** What to append to a FormData to upload the photo at `uri`. */
	async formPart(uri, name) {
		return { uri, name, type: "image/jpeg" };
	},

	async readBytes(uri) {
		return new File(uri).bytes();
	},
};

export default files;
