/** The folders in the phone's cache where picked and shared files are left. */
import { Directory, Paths } from "expo-file-system";

// The first three are Expo's. A folder goes whole, as the camera leaves a copy that it doesn't report.
const FOLDERS = {
	pickedPhotos: "ImagePicker",
	shrunkPhotos: "ImageManipulator",
	documents: "DocumentPicker",
	shared: "Shared",
};

export const cacheFolder = (kind) => new Directory(Paths.cache, FOLDERS[kind]);

export function emptyCache(...kinds) {
	for (const folder of kinds.map(cacheFolder)) {
		try {
			folder.delete();
		} catch {
			// It is missing, or in use and left for next time.
		}
	}
}
