/** The camera, photo library and image decoders, which leave files in the cache as Expo's do. */
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

// What a cheap Android phone has the memory to decode.
const MOST_PIXELS = 25e6;

export function leaveInCache(...path) {
	const file = new File(Paths.cache, ...path);
	file.create({ overwrite: true, intermediates: true });
	return file;
}

function bitmap(width, height) {
	if (width * height > MOST_PIXELS) throw new Error("OutOfMemoryError");
	async function saveAsync({ format }) {
		const name = `${Math.round(width)}x${Math.round(height)}.${format}`;
		return { uri: leaveInCache("ImageManipulator", name).uri };
	}
	return { width, height, saveAsync, release() {} };
}

/** Has both pickers offer a photo of this size, and gives their result. A saved file is named by its size. */
export function offerPhoto(width, height) {
	const picked = { canceled: false, assets: [{ uri: leaveInCache("ImagePicker", "a.heic").uri }] };
	const scaled = (scale) => bitmap(width * scale, height * scale);
	ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
	ImagePicker.launchCameraAsync.mockResolvedValue(picked);
	ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked);
	jest
		.spyOn(Image, "loadAsync")
		.mockImplementation(async (_source, { maxWidth = width, maxHeight = height } = {}) =>
			scaled(Math.min(1, maxWidth / width, maxHeight / height)),
		);
	ImageManipulator.manipulate.mockImplementation((source) => ({
		renderAsync: async () => (typeof source === "string" ? scaled(1) : source),
		release() {},
	}));
	return picked;
}
