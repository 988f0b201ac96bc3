/** Takes or chooses a photo, and shrinks it for upload. */
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { t } from "@awning/core/language/messages.js";

const FOR_UPLOAD = { longSide: 1600, quality: 0.8 };
const PICKER_OPTIONS = { mediaTypes: ["images"] };

function cameraDenied() {
	const message = t("device.cameraDenied");
	return Object.assign(new Error(message), { code: "camera-denied" });
}

async function openCamera() {
	const { granted } = await ImagePicker.requestCameraPermissionsAsync();
	if (!granted) throw cameraDenied();
	try {
		return await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
	} catch (error) {
		// Before Android 10, opening the camera also asks for storage, which can be refused too.
		throw error.code === "ERR_USER_REJECTED_PERMISSIONS" ? cameraDenied() : error;
	}
}

/** The picker's result from before Android killed the app, which the picker gives only once. */
let interrupted = null;

const SOURCES = {
	camera: openCamera,
	library: () => ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS),
	interrupted: () => interrupted,
};

async function shrink(uri, { longSide, quality, ...saving }) {
	// The manipulator would decode at full size, and 50 megapixels take 200 MB.
	const decoded = await Image.loadAsync({ uri }, { maxWidth: longSide, maxHeight: longSide });
	const context = ImageManipulator.manipulate(decoded);
	let image;
	try {
		// A browser decodes at full size all the same.
		const { width, height } = decoded;
		if (Math.max(width, height) > longSide) {
			context.resize(width >= height ? { width: longSide } : { height: longSide });
		}
		image = await context.renderAsync();
		return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, ...saving });
	} finally {
		for (const bitmap of [context, decoded, image]) bitmap?.release();
	}
}

const photos = {
	/** Whether a photo was taken or chosen as the app was killed. It waits until the next pick. */
	async hasInterrupted() {
		const pending = await ImagePicker.getPendingResultAsync().catch(() => null);
		if (pending?.assets) interrupted = pending;
		return interrupted !== null;
	},

	/**
	 * `source` is "camera", "library" or "interrupted". Gives a JPEG's `{ uri }`, with its `base64` if
	 * the format asks for that, or null if cancelled.
	 */
	async pick(source, format = FOR_UPLOAD) {
		const picking = SOURCES[source]();
		interrupted = null;
		const result = await picking;
		if (!result?.assets) return null;
		const { uri, base64 } = await shrink(result.assets[0].uri, format);
		return { uri, base64 };
	},
};

export default photos;
